import {act, screen, waitFor} from '@testing-library/react-native';

import {buildQueueItem} from '../../../test/builders';
import {
  errorResponse,
  type FakeApi,
  networkFailure,
  timeoutFailure,
} from '../../../test/fakes/FakeApi';
import {pressButton} from '../../../test/interactions';
import {renderBrowse} from '../../../test/renderBrowse';

/** Leaves the sheet on a failed request for Saltwater. Later requests are accepted. */
async function failRequest(failure: () => unknown = timeoutFailure) {
  const context = await renderBrowse({
    live: {mode: 'paid'},
    creditBalance: 1,
    routes: {'POST /queue': failure},
  });
  await pressButton(/^Queue Saltwater/);
  await pressButton('Confirm');
  await screen.findByRole('button', {name: 'Try again'});
  context.api.on('POST /queue', context.acceptRequest);
  return context;
}

async function closeSheet(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Dismiss'})).toBeNull(),
  );
}

async function confirmAndWaitUntilQueued(buttonName = 'Confirm') {
  await pressButton(buttonName);
  await screen.findByText('You’re in the queue');
}

function countRequestsAndKeys(api: FakeApi) {
  const keys = api
    .getRequests('POST /queue')
    .map(({headers}) => headers['idempotency-key']);
  return {requestCount: keys.length, keyCount: new Set(keys).size};
}

test('sends a UUID as the idempotency key', async () => {
  const {api} = await failRequest();

  expect(api.getRequests('POST /queue')[0]?.headers['idempotency-key']).toMatch(
    /^[0-9a-f-]{36}$/,
  );
});

test('explains a timeout', async () => {
  await failRequest();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That took too longTry again. You won’t be charged twice.',
  );
});

test.each([
  ['a timeout', timeoutFailure],
  ['a network failure', networkFailure],
  ['a 503', () => errorResponse(503, 'unavailable')],
])('retries with the same key after %s', async (_name, failure) => {
  const {api} = await failRequest(failure);

  await confirmAndWaitUntilQueued('Try again');

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 2, keyCount: 1});
});

test('keeps the key when the sheet is closed and opened again', async () => {
  const {api} = await failRequest();
  await closeSheet('Cancel');

  await pressButton(/^Queue Saltwater/);
  await confirmAndWaitUntilQueued();

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 2, keyCount: 1});
});

test('uses another key for another track', async () => {
  const {api} = await failRequest();
  await closeSheet('Cancel');

  await pressButton(/^Queue Neon Orchard/);
  await confirmAndWaitUntilQueued();

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 2, keyCount: 2});
});

test('uses a new key after an accepted request', async () => {
  const {api} = await failRequest();
  await confirmAndWaitUntilQueued('Try again');
  await closeSheet('Done');

  await pressButton(/^Queue Saltwater/);
  await confirmAndWaitUntilQueued();

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 3, keyCount: 2});
});

test('uses a new key after a refusal', async () => {
  const {api} = await failRequest(() =>
    errorResponse(422, 'idempotency_key_reused'),
  );

  await pressButton('Try again');
  await confirmAndWaitUntilQueued();

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 2, keyCount: 2});
});

test('repeats the original cost after the mode changed', async () => {
  const {api, changeVenue} = await failRequest();
  await changeVenue({mode: 'free'});

  await confirmAndWaitUntilQueued('Try again');

  expect(api.getRequests('POST /queue')[1]?.body).toMatchObject({
    expectedCredits: 1,
  });
});

test('offers the repeat when the unanswered request spent the last credit', async () => {
  const {server, socketServer} = await failRequest();
  await closeSheet('Cancel');
  server.me = {...server.me, creditBalance: 0};
  act(() => socketServer.emit({type: 'balance', creditBalance: 0}));
  await screen.findByRole('button', {name: 'Balance: 0 credits'});

  await pressButton(/^Queue Saltwater/);

  expect(
    await screen.findByText('Your last try got no answer'),
  ).toBeOnTheScreen();
});

test('says that a repeated request has already played', async () => {
  const {api} = await failRequest();
  api.on('POST /queue', buildQueueItem({status: 'played'}));

  await pressButton('Try again');

  expect(await screen.findByText('This one already played')).toBeOnTheScreen();
});

test('gives the reason and the refund of a repeated request that was rejected', async () => {
  const {api} = await failRequest();
  api.on(
    'POST /queue',
    buildQueueItem({
      status: 'rejected',
      rejectReason: 'Skipped by staff',
      refunded: true,
    }),
  );

  await pressButton('Try again');

  expect(
    await screen.findByText('Reason: Skipped by staff. Your credit is back.'),
  ).toBeOnTheScreen();
});

test('queues a played track again with a new key', async () => {
  const {api, acceptRequest} = await failRequest();
  api.on('POST /queue', buildQueueItem({status: 'played'}));
  await pressButton('Try again');
  await pressButton('Queue it again');
  api.on('POST /queue', acceptRequest);

  await confirmAndWaitUntilQueued();

  expect(countRequestsAndKeys(api)).toEqual({requestCount: 3, keyCount: 2});
});

import {screen} from '@testing-library/react-native';

import {buildRequestRecord} from '../../../test/builders';
import {pressButton} from '../../../test/interactions';
import {
  advanceTime,
  buildMeAfterCheckIn,
  installServerClock,
  rejectRequest,
  renderLive,
} from '../../../test/live';

const REFUND_TEXT = '1 credit refunded';
const request = buildRequestRecord({creditsSpent: 1});

installServerClock();

async function renderPendingRequest() {
  const context = await renderLive({requests: [request]});

  async function rejectPendingRequest() {
    const item = rejectRequest(request, 'Too loud');
    context.server.requests = [item];
    await context.emit({type: 'requestUpdated', item});
  }

  return {...context, rejectPendingRequest};
}

function queryRefund() {
  return screen.queryByText(REFUND_TEXT, {includeHiddenElements: true});
}

test('shows no announcement under an open sheet', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await pressButton('Check out');

  await rejectPendingRequest();

  expect(queryRefund()).toBeNull();
});

test('shows an announcement that arrived under a sheet once the sheet closes', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await pressButton('Check out');
  await rejectPendingRequest();
  await advanceTime(20_000);

  await pressButton('Stay checked in');

  expect(queryRefund()).toBeOnTheScreen();
});

test('shows an announcement again after a sheet has interrupted it', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await rejectPendingRequest();
  await pressButton('Check out');
  await advanceTime(20_000);

  await pressButton('Stay checked in');

  expect(queryRefund()).toBeOnTheScreen();
});

test('shows an announcement once the open sheet is unmounted', async () => {
  const {closeSocket, rejectPendingRequest, server} =
    await renderPendingRequest();
  await pressButton('Check out');
  await rejectPendingRequest();
  await advanceTime(20_000);

  server.me = buildMeAfterCheckIn('checked_out');
  await closeSocket(4403);

  expect(await screen.findByText(REFUND_TEXT)).toBeOnTheScreen();
});

import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildPage,
  buildPurchase,
  buildRequestRecord,
  buildTrack,
} from '../../../test/builders';
import {
  errorResponse,
  type FakeRequest,
  pendingResponse,
  timeoutFailure,
} from '../../../test/fakes/FakeApi';
import {renderApp} from '../../../test/renderApp';

const REQUESTS_ROUTE = 'GET /me/requests';

function buildRequest(title: string) {
  return buildRequestRecord({id: title, track: buildTrack({title})});
}

function createPagedHandler(secondPage: unknown) {
  return ({query}: FakeRequest) =>
    query.cursor === 'cursor-1'
      ? secondPage
      : buildPage([buildRequest('First')], 'cursor-1');
}

async function scrollToSecondPage(secondPage: unknown) {
  const context = await renderApp({
    route: 'RequestHistory',
    routes: {[REQUESTS_ROUTE]: createPagedHandler(secondPage)},
  });
  fireEvent(await screen.findByTestId('history-list'), 'endReached');
  await act(async () => {});
  return context;
}

test('See all shows the requests that Profile leaves out', async () => {
  const requests = ['One', 'Two', 'Three', 'Four'].map(buildRequest);
  await renderApp({
    route: 'Profile',
    routes: {[REQUESTS_ROUTE]: buildPage(requests)},
  });
  await screen.findByText('Three');
  expect(screen.queryByText('Four')).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'See all requests'}));

  expect(await screen.findByText('Four')).toBeOnTheScreen();
});

test('See all opens the purchase history', async () => {
  await renderApp({
    route: 'Profile',
    routes: {'GET /me/purchases': buildPage([buildPurchase()])},
  });

  fireEvent.press(
    await screen.findByRole('button', {name: 'See all purchases'}),
  );

  expect(await screen.findByText('Purchase history')).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  await scrollToSecondPage(buildPage([buildRequest('Second')]));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('shows a skeleton while the next page loads', async () => {
  await scrollToSecondPage(pendingResponse());

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('retries a next page that failed', async () => {
  const {api} = await scrollToSecondPage(timeoutFailure());
  await screen.findByText('Couldn’t load more');
  api.on(
    REQUESTS_ROUTE,
    createPagedHandler(buildPage([buildRequest('Second')])),
  );

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('retries a first page that failed', async () => {
  const {api} = await renderApp({
    route: 'RequestHistory',
    routes: {[REQUESTS_ROUTE]: errorResponse(500, 'internal_error')},
  });
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.on(REQUESTS_ROUTE, buildPage([buildRequest('First')]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('explains an empty history', async () => {
  await renderApp({route: 'PurchaseHistory'});

  expect(await screen.findByText('No purchases yet')).toBeOnTheScreen();
});

import {act, waitFor} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {buildPurchase} from '../../../test/builders';
import {errorResponse, timeoutFailure} from '../../../test/fakes/FakeApi';
import {FakeBilling} from '../../../test/fakes/FakeBilling';
import {FakePurchaseServer} from '../../../test/fakes/FakePurchaseServer';
import {createTestStore, renderApp, restartApp} from '../../../test/renderApp';
import {signedOut} from '../auth/sessionSlice';
import {selectDeliveredCredits, selectDeliveries} from './deliveriesSlice';
import {deliverUnfinishedPurchases} from './delivery';

let billing: FakeBilling;
let server: FakePurchaseServer;

beforeEach(() => {
  billing = new FakeBilling();
  server = new FakePurchaseServer();
});

function getOptions() {
  return {routes: server.routes, services: {billing}};
}

async function setUpUnfinishedTransaction() {
  const transaction = billing.addTransaction('credits_5');
  const {api, store} = await createTestStore(getOptions());
  const deliverPurchases = (options?: {includeRefused: boolean}) =>
    store.dispatch(deliverUnfinishedPurchases(options));
  return {api, deliverPurchases, store, transaction};
}

describe('deliverUnfinishedPurchases', () => {
  test('sends the pack, the provider and the receipt', async () => {
    const {api, deliverPurchases} = await setUpUnfinishedTransaction();

    await deliverPurchases();

    expect(api.getRequests('POST /purchases').map(({body}) => body)).toEqual([
      {packId: 'credits_5', billingProvider: 'fake', receipt: 'receipt-1'},
    ]);
  });

  test('finishes a credited transaction', async () => {
    const {deliverPurchases} = await setUpUnfinishedTransaction();

    expect(await deliverPurchases()).toMatchObject({creditedCount: 1});
    expect(billing.unfinishedTransactions).toEqual([]);
  });

  test.each([
    ['a timeout', timeoutFailure()],
    ['an unavailable store', errorResponse(503, 'store_unavailable')],
    ['a pending payment', errorResponse(409, 'receipt_pending')],
    ['a rate limit', errorResponse(429, 'rate_limited')],
  ])('leaves the transaction unfinished after %s', async (_name, failure) => {
    const {deliverPurchases, transaction} = await setUpUnfinishedTransaction();
    server.failure = () => failure;

    expect(await deliverPurchases()).toMatchObject({undeliveredCount: 1});
    expect(billing.unfinishedTransactions).toEqual([transaction]);
  });

  test.each([
    ['revoked', errorResponse(422, 'receipt_revoked')],
    ['refunded', buildPurchase({status: 'refunded'})],
    ['already redeemed', errorResponse(409, 'receipt_already_redeemed')],
  ])('finishes a transaction that is %s', async (_name, response) => {
    const {deliverPurchases} = await setUpUnfinishedTransaction();
    server.failure = () => response;

    expect(await deliverPurchases()).toMatchObject({creditedCount: 0});
    expect(billing.unfinishedTransactions).toEqual([]);
  });

  test('leaves the transaction of another patron unfinished', async () => {
    const {deliverPurchases, transaction} = await setUpUnfinishedTransaction();
    server.failure = () => errorResponse(409, 'receipt_patron_mismatch');

    await deliverPurchases();

    expect(billing.unfinishedTransactions).toEqual([transaction]);
  });

  test('stops resending a refused receipt', async () => {
    const {api, deliverPurchases} = await setUpUnfinishedTransaction();
    server.failure = () => errorResponse(422, 'receipt_invalid');

    await deliverPurchases();
    await deliverPurchases();

    expect(api.getRequests('POST /purchases')).toHaveLength(1);
  });

  test('resends a refused receipt with includeRefused', async () => {
    const {deliverPurchases} = await setUpUnfinishedTransaction();
    server.failure = () => errorResponse(422, 'receipt_invalid');
    await deliverPurchases();
    server.failure = null;

    await deliverPurchases({includeRefused: true});

    expect(server.getBalance()).toBe(5);
  });

  test('resends a timed-out receipt that the store no longer lists', async () => {
    const {deliverPurchases} = await setUpUnfinishedTransaction();
    server.failure = timeoutFailure;
    await deliverPurchases();
    server.failure = null;
    billing.unfinishedTransactions = [];

    expect(await deliverPurchases()).toMatchObject({creditedCount: 1});
  });

  test('counts the credits once when finishing fails and the receipt is resent', async () => {
    const {deliverPurchases, store} = await setUpUnfinishedTransaction();
    jest.spyOn(billing, 'finish').mockRejectedValueOnce(new Error('Failed'));

    await deliverPurchases();
    await deliverPurchases();

    expect(selectDeliveredCredits(store.getState())).toBe(5);
  });

  test('records nothing for a patron who signs out during the request', async () => {
    const {deliverPurchases, store} = await setUpUnfinishedTransaction();
    server.failure = () => {
      store.dispatch(signedOut({reason: 'logged_out'}));
      return timeoutFailure();
    };

    await deliverPurchases();

    expect(selectDeliveries(store.getState())).toEqual({});
  });
});

describe('the signed-in app', () => {
  test('credits once after stopping between the payment and its receipt', async () => {
    await renderApp(getOptions());
    await billing.purchase('credits_5', 'patron-1');

    await restartApp(getOptions());
    await waitFor(() => expect(billing.unfinishedTransactions).toEqual([]));
    await restartApp(getOptions());

    expect([server.getBalance(), server.purchasesByReceipt.size]).toEqual([
      5, 1,
    ]);
  });

  test('delivers on return to the foreground', async () => {
    await renderApp(getOptions());
    await act(async () => setAppState('background'));
    billing.addTransaction('credits_5');

    await act(async () => setAppState('active'));

    await waitFor(() => expect(server.getBalance()).toBe(5));
  });

  test('delivers on reconnect', async () => {
    billing.addTransaction('credits_5');
    const {services} = await renderApp({...getOptions(), isOffline: true});

    await act(async () => services.connectivity.setOnline(true));

    await waitFor(() => expect(server.getBalance()).toBe(5));
  });

  test('delivers a purchase that the store approves later', async () => {
    await renderApp(getOptions());

    await act(async () => billing.approvePendingPurchase('credits_12'));

    await waitFor(() => expect(server.getBalance()).toBe(12));
  });
});

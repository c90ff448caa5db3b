import {Platform} from 'react-native';

import type {NativeTransaction} from '../../../modules/store-billing';
import type {Billing} from '../billing';
import {createNativeBilling} from './billing';

const PAID: NativeTransaction = {
  id: 'transaction-1',
  productId: 'credits_5',
  receipt: 'receipt-1',
  isPending: false,
};
const PENDING = {...PAID, id: 'transaction-2', isPending: true};
const TRANSACTION = {
  id: 'transaction-1',
  packId: 'credits_5',
  receipt: 'receipt-1',
};

function setUpBilling() {
  const subscription = {remove: jest.fn()};
  const nativeModule = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getUnfinishedTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn().mockReturnValue(subscription),
  };
  const billing = createNativeBilling(nativeModule);
  return {billing, nativeModule, subscription};
}

test('names the store of the platform as its provider', () => {
  expect(setUpBilling().billing.provider).toBe(
    Platform.select({ios: 'app_store', android: 'play_store'}),
  );
});

test('lists products as packs with the price of the storefront', async () => {
  const {billing, nativeModule} = setUpBilling();
  const price = {displayPrice: '3,49 €', price: 3.49, currency: 'EUR'};
  nativeModule.getProducts.mockResolvedValue([{id: 'credits_5', ...price}]);

  expect(await billing.listPacks(['credits_5'])).toEqual([
    {packId: 'credits_5', ...price},
  ]);
});

test('passes the patron id to the store', async () => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.purchase.mockResolvedValue({status: 'cancelled'});

  await billing.purchase('credits_5', 'patron-1');

  expect(nativeModule.purchase).toHaveBeenCalledWith('credits_5', 'patron-1');
});

test.each([
  [
    'a paid transaction',
    {status: 'completed', transaction: PAID},
    {status: 'purchased', transaction: TRANSACTION},
  ],
  [
    'an unpaid Google Play purchase',
    {status: 'completed', transaction: PENDING},
    {status: 'pending'},
  ],
  ['an Ask to Buy request', {status: 'pending'}, {status: 'pending'}],
  ['a cancellation', {status: 'cancelled'}, {status: 'cancelled'}],
])('converts %s', async (_name, nativeResult, expectedResult) => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.purchase.mockResolvedValue(nativeResult);

  expect(await billing.purchase('credits_5', 'patron-1')).toEqual(
    expectedResult,
  );
});

test('resumes the unfinished transaction of a pack that is already owned', async () => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.purchase.mockResolvedValue({status: 'already_owned'});
  nativeModule.getUnfinishedTransactions.mockResolvedValue([
    {...PAID, id: 'other', productId: 'credits_30'},
    PAID,
  ]);

  expect(await billing.purchase('credits_5', 'patron-1')).toEqual({
    status: 'purchased',
    transaction: TRANSACTION,
  });
});

test('rejects when an owned pack has no unfinished transaction', async () => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.purchase.mockResolvedValue({status: 'already_owned'});
  nativeModule.getUnfinishedTransactions.mockResolvedValue([]);

  await expect(billing.purchase('credits_5', 'patron-1')).rejects.toThrow(
    'credits_5 is owned but has no unfinished transaction.',
  );
});

test('restores paid transactions only', async () => {
  const {billing, nativeModule} = setUpBilling();
  nativeModule.getUnfinishedTransactions.mockResolvedValue([PENDING, PAID]);

  expect(await billing.restore()).toEqual([TRANSACTION]);
});

test('finishes a transaction by its id', async () => {
  const {billing, nativeModule} = setUpBilling();

  await billing.finish(TRANSACTION);

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith('transaction-1');
});

test('unsubscribing removes the native listener', () => {
  const {billing, subscription} = setUpBilling();

  billing.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

describe('when the store never answers', () => {
  test.each([
    ['listPacks', (billing: Billing) => billing.listPacks(['credits_5'])],
    ['restore', (billing: Billing) => billing.restore()],
    ['finish', (billing: Billing) => billing.finish(TRANSACTION)],
  ])('%s rejects after 10 s', async (_name, callStore) => {
    const {billing, nativeModule} = setUpBilling();
    nativeModule.getProducts.mockReturnValue(new Promise(() => {}));
    nativeModule.getUnfinishedTransactions.mockReturnValue(
      new Promise(() => {}),
    );
    nativeModule.finishTransaction.mockReturnValue(new Promise(() => {}));

    const result = callStore(billing);
    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('within 10000 ms');
  });
});

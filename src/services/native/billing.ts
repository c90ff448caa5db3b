import {Platform} from 'react-native';

import {
  getStoreBillingModule,
  type NativeTransaction,
  type StoreBillingModule,
} from '../../../modules/store-billing';
import type {Billing, PurchaseResult, StoreTransaction} from '../billing';

/** Applies to every call but `purchase`, which waits for the patron. */
const STORE_TIMEOUT_MS = 10_000;

export function createNativeBilling(
  nativeModule: StoreBillingModule = getStoreBillingModule(),
): Billing {
  function listTransactions(): Promise<NativeTransaction[]> {
    return applyTimeout(nativeModule.getUnfinishedTransactions());
  }

  /** Google Play refuses to sell a pack again until its last purchase is consumed. */
  async function resumePurchase(packId: string): Promise<PurchaseResult> {
    const transactions = await listTransactions();
    const transaction = transactions.find(item => item.productId === packId);
    if (!transaction) {
      throw new Error(`${packId} is owned but has no unfinished transaction.`);
    }
    return convertToPurchaseResult(transaction);
  }

  return {
    provider: Platform.OS === 'ios' ? 'app_store' : 'play_store',

    async listPacks(packIds) {
      const products = await applyTimeout(nativeModule.getProducts(packIds));
      return products.map(({id, ...price}) => ({packId: id, ...price}));
    },

    async purchase(packId, patronId) {
      const result = await nativeModule.purchase(packId, patronId);
      switch (result.status) {
        case 'completed':
          return convertToPurchaseResult(result.transaction);
        case 'already_owned':
          return resumePurchase(packId);
        default:
          return {status: result.status};
      }
    },

    async restore() {
      const transactions = await listTransactions();
      return transactions
        .filter(transaction => !transaction.isPending)
        .map(convertToStoreTransaction);
    },

    finish: transaction =>
      applyTimeout(nativeModule.finishTransaction(transaction.id)),

    subscribe(listener) {
      const subscription = nativeModule.addListener(
        'onTransactionsUpdated',
        listener,
      );
      return () => subscription.remove();
    },
  };
}

function applyTimeout<Result>(storeCall: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `The store did not answer within ${STORE_TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new Error(message)), STORE_TIMEOUT_MS);
  });
  return Promise.race([storeCall, timeout]).finally(() => clearTimeout(timer));
}

function convertToPurchaseResult(
  transaction: NativeTransaction,
): PurchaseResult {
  return transaction.isPending
    ? {status: 'pending'}
    : {
        status: 'purchased',
        transaction: convertToStoreTransaction(transaction),
      };
}

function convertToStoreTransaction({
  id,
  productId,
  receipt,
}: NativeTransaction): StoreTransaction {
  return {id, packId: productId, receipt};
}

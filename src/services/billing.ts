/** A credit pack as priced by the patron's storefront. */
export type StorePack = {
  packId: string;
  displayPrice: string;
  /** In major units of `currency`. */
  price: number;
  currency: string;
};

/** A paid transaction. The store keeps it, across restarts, until it is finished. */
export type StoreTransaction = {id: string; packId: string; receipt: string};

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'pending' | 'cancelled'};

/** The app store's billing. Each asynchronous method rejects when the store reports an error. */
export interface Billing {
  /** The `billingProvider` that verifies this store's receipts on the server. */
  readonly provider: string;
  /** Omits a pack that the store does not sell. */
  listPacks(packIds: string[]): Promise<StorePack[]>;
  /** Opens the payment sheet. The store records `patronId` in the transaction. */
  purchase(packId: string, patronId: string): Promise<PurchaseResult>;
  /** Lists the unfinished transactions. Never prompts the patron. */
  restore(): Promise<StoreTransaction[]>;
  finish(transaction: StoreTransaction): Promise<void>;
  /** Reports a transaction that arrives outside `purchase`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

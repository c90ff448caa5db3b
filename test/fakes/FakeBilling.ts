import type {
  Billing,
  PurchaseResult,
  StorePack,
  StoreTransaction,
} from '../../src/services/billing';

export class FakeBilling implements Billing {
  readonly provider = 'fake';
  /** What `purchase` does. `unanswered` leaves the payment sheet open. */
  outcome: 'success' | 'cancel' | 'failure' | 'pending' | 'unanswered' =
    'success';
  isAvailable = true;
  packs: StorePack[] = [
    {packId: 'credits_5', displayPrice: '£2.99', price: 2.99, currency: 'GBP'},
    {packId: 'credits_12', displayPrice: '£5.99', price: 5.99, currency: 'GBP'},
    {
      packId: 'credits_30',
      displayPrice: '£12.99',
      price: 12.99,
      currency: 'GBP',
    },
  ];
  unfinishedTransactions: StoreTransaction[] = [];
  readonly purchaseCalls: {packId: string; patronId: string}[] = [];
  private transactionCount = 0;
  private readonly listeners = new Set<() => void>();

  async listPacks(packIds: string[]) {
    this.requireAvailability();
    return this.packs.filter(pack => packIds.includes(pack.packId));
  }

  async purchase(packId: string, patronId: string): Promise<PurchaseResult> {
    this.purchaseCalls.push({packId, patronId});
    switch (this.outcome) {
      case 'success':
        return {status: 'purchased', transaction: this.addTransaction(packId)};
      case 'cancel':
        return {status: 'cancelled'};
      case 'pending':
        return {status: 'pending'};
      case 'unanswered':
        return new Promise(() => {});
      case 'failure':
        throw new Error('The payment was declined.');
    }
  }

  async restore() {
    this.requireAvailability();
    return this.unfinishedTransactions;
  }

  async finish({id}: StoreTransaction) {
    this.requireAvailability();
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      transaction => transaction.id !== id,
    );
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Records a paid transaction without notifying the app. */
  addTransaction(packId: string): StoreTransaction {
    this.transactionCount += 1;
    const transaction = {
      id: `transaction-${this.transactionCount}`,
      packId,
      receipt: `receipt-${this.transactionCount}`,
    };
    this.unfinishedTransactions = [...this.unfinishedTransactions, transaction];
    return transaction;
  }

  approvePendingPurchase(packId: string) {
    this.addTransaction(packId);
    this.listeners.forEach(listener => listener());
  }

  private requireAvailability() {
    if (!this.isAvailable) {
      throw new Error('The store is unavailable.');
    }
  }
}

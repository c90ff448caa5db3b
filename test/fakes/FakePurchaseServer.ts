import type {Purchase, PurchaseRequest} from '../../src/api/types';
import {buildMe, buildPurchase} from '../builders';
import type {FakeRequest, Routes} from './FakeApi';

/** Credits each receipt once, as the server does, and reports the balance in `GET /me`. */
export class FakePurchaseServer {
  readonly purchasesByReceipt = new Map<string, Purchase>();
  /** When set, `POST /purchases` answers with its result and credits nothing. */
  failure: (() => unknown) | null = null;

  readonly routes: Routes = {
    'GET /me': () => buildMe({creditBalance: this.getBalance()}),
    'POST /purchases': (request: FakeRequest) =>
      this.failure
        ? this.failure()
        : this.redeemReceipt(request.body as PurchaseRequest),
  };

  getBalance() {
    return [...this.purchasesByReceipt.values()].reduce(
      (sum, purchase) => sum + purchase.credits,
      0,
    );
  }

  redeemReceipt({packId, receipt}: {packId: string; receipt: string}) {
    const credits = Number(packId.replace('credits_', ''));
    const purchase = buildPurchase({id: receipt, packId, credits});
    this.purchasesByReceipt.set(receipt, purchase);
    return purchase;
  }
}

import type {
  Billing,
  PurchaseResult,
  StorePack,
  StoreTransaction,
} from '../../../src/services/billing';
import {previewSettings} from '../settings';

export type PaymentOutcome = 'approved' | 'declined' | 'pending' | 'cancelled';

export type PaymentRequest = {
  product: Product;
  respond(outcome: PaymentOutcome): void;
};

type Product = StorePack & {credits: number};

const STORAGE_KEY = 'jukepin-preview-transactions';
const APPROVAL_DELAY_MS = 10_000;

const PRODUCTS: Product[] = [
  {credits: 5, price: 2.99},
  {credits: 12, price: 5.99},
  {credits: 30, price: 12.99},
].map(({credits, price}) => ({
  packId: `credits_${credits}`,
  credits,
  displayPrice: `£${price}`,
  price,
  currency: 'GBP',
}));

const transactionListeners = new Set<() => void>();
let showPaymentSheet: ((request: PaymentRequest) => void) | undefined;

export function registerPaymentSheet(show: (request: PaymentRequest) => void) {
  showPaymentSheet = show;
}

/** A store whose receipts the development backend's `dev` verifier accepts. */
export const previewBilling: Billing = {
  provider: 'dev',

  async listPacks(packIds) {
    requireAvailability();
    return PRODUCTS.filter(product => packIds.includes(product.packId));
  },

  async purchase(packId): Promise<PurchaseResult> {
    requireAvailability();
    switch (await requestPayment(packId)) {
      case 'approved':
        return {status: 'purchased', transaction: addTransaction(packId)};
      case 'pending':
        setTimeout(() => approvePurchase(packId), APPROVAL_DELAY_MS);
        return {status: 'pending'};
      case 'cancelled':
        return {status: 'cancelled'};
      case 'declined':
        throw new Error('The test card was declined.');
    }
  },

  async restore() {
    requireAvailability();
    return readTransactions();
  },

  async finish({id}) {
    writeTransactions(readTransactions().filter(item => item.id !== id));
  },

  subscribe(listener) {
    transactionListeners.add(listener);
    return () => void transactionListeners.delete(listener);
  },
};

function requireAvailability(): void {
  if (!previewSettings.get().isStoreAvailable) {
    throw new Error('The preview setting isStoreAvailable is false.');
  }
}

function requestPayment(packId: string): Promise<PaymentOutcome> {
  return new Promise(respond => {
    const product = PRODUCTS.find(item => item.packId === packId);
    if (!product || !showPaymentSheet) {
      throw new Error(`No product ${packId}, or PaymentSheet is not mounted.`);
    }
    showPaymentSheet({product, respond});
  });
}

function approvePurchase(packId: string): void {
  addTransaction(packId);
  transactionListeners.forEach(listener => listener());
}

function addTransaction(packId: string): StoreTransaction {
  const id = crypto.randomUUID();
  const transaction = {id, packId, receipt: id};
  writeTransactions([...readTransactions(), transaction]);
  return transaction;
}

/** Unfinished transactions survive a reload, as they survive a restart on a phone. */
function readTransactions(): StoreTransaction[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writeTransactions(transactions: StoreTransaction[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(transactions));
}

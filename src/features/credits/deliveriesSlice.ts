import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {StoreTransaction} from '../../services/billing';

/** The server's error codes for a receipt that resending will not get credited. */
export const REFUSAL_CODES = [
  'receipt_already_redeemed',
  'receipt_invalid',
  'receipt_patron_mismatch',
  'receipt_product_unknown',
  'receipt_revoked',
  'receipt_sandbox',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The outcome of sending a transaction's receipt to the server. */
export type Delivery =
  | {status: 'credited'; credits: number}
  | {status: 'refused'; code: RefusalCode}
  | {status: 'undelivered'; transaction: StoreTransaction};

type DeliveriesByTransactionId = Record<string, Delivery>;

export const deliveriesSlice = createSlice({
  name: 'deliveries',
  initialState: {} as DeliveriesByTransactionId,
  reducers: {
    deliveryEnded(
      deliveries,
      action: PayloadAction<{transactionId: string; delivery: Delivery}>,
    ) {
      const {transactionId, delivery} = action.payload;
      // A failed resend does not replace the server's earlier answer.
      if (delivery.status !== 'undelivered' || !deliveries[transactionId]) {
        deliveries[transactionId] = delivery;
      }
    },
  },
  selectors: {
    selectDeliveries: deliveries => deliveries,
    selectUndeliveredPackId: deliveries =>
      Object.values(deliveries).find(
        delivery => delivery.status === 'undelivered',
      )?.transaction.packId,
    selectDeliveredCredits: deliveries =>
      Object.values(deliveries).reduce(
        (sum, delivery) =>
          sum + (delivery.status === 'credited' ? delivery.credits : 0),
        0,
      ),
  },
});

export const {deliveryEnded} = deliveriesSlice.actions;
export const {
  selectDeliveredCredits,
  selectDeliveries,
  selectUndeliveredPackId,
} = deliveriesSlice.selectors;

import {isApiError} from '../../api/errors';
import type {StoreTransaction} from '../../services/billing';
import type {AppThunk} from '../../store';
import {selectToken} from '../auth/sessionSlice';
import {creditsApi} from './creditsApi';
import {
  type Delivery,
  deliveryEnded,
  REFUSAL_CODES,
  selectDeliveries,
} from './deliveriesSlice';

type DeliverySummary = {
  deliveries: Delivery[];
  /** Both counts omit transactions that were credited before. */
  creditedCount: number;
  undeliveredCount: number;
  isStoreAvailable: boolean;
};

/** Sends a receipt to the server, then finishes its transaction if nothing is owed. Never rejects. */
export function deliverTransaction(
  transaction: StoreTransaction,
): AppThunk<Promise<Delivery>> {
  return async (dispatch, getState, {billing, crashReporter}) => {
    const token = selectToken(getState());
    const delivery = await dispatch(sendReceipt(transaction));

    // After a sign-out, the Redux state belongs to the next patron.
    if (token !== null && token === selectToken(getState())) {
      dispatch(deliveryEnded({transactionId: transaction.id, delivery}));
    }
    if (isSettled(delivery)) {
      // A transaction that stays unfinished is sent again, and is not credited again.
      await billing
        .finish(transaction)
        .catch(error => crashReporter.recordError(error, 'billing'));
    }
    return delivery;
  };
}

/** Delivers every paid transaction that is unfinished or undelivered. Never rejects. */
export function deliverUnfinishedPurchases({
  includeRefused = false,
} = {}): AppThunk<Promise<DeliverySummary>> {
  return async (dispatch, getState, {billing}) => {
    const unfinishedTransactions = await billing.restore().catch(() => null);
    const knownDeliveries = selectDeliveries(getState());

    // Google Play stops listing a purchase once the server has consumed it, which
    // can happen although the response to its receipt was lost.
    const transactionsById = new Map(
      [
        ...Object.values(knownDeliveries).flatMap(delivery =>
          delivery.status === 'undelivered' ? [delivery.transaction] : [],
        ),
        ...(unfinishedTransactions ?? []),
      ].map(transaction => [transaction.id, transaction]),
    );
    const transactions = [...transactionsById.values()].filter(
      ({id}) => includeRefused || knownDeliveries[id]?.status !== 'refused',
    );
    const deliveries = await Promise.all(
      transactions.map(transaction =>
        dispatch(deliverTransaction(transaction)),
      ),
    );

    // A credited transaction is sent again only because the store failed to finish it.
    const newStatuses = transactions.flatMap(({id}, index) =>
      knownDeliveries[id]?.status === 'credited'
        ? []
        : [deliveries[index]?.status],
    );
    const countDeliveries = (status: Delivery['status']) =>
      newStatuses.filter(newStatus => newStatus === status).length;
    return {
      deliveries,
      creditedCount: countDeliveries('credited'),
      undeliveredCount: countDeliveries('undelivered'),
      isStoreAvailable: unfinishedTransactions !== null,
    };
  };
}

function sendReceipt(
  transaction: StoreTransaction,
): AppThunk<Promise<Delivery>> {
  return async (dispatch, _getState, {billing}) => {
    const {packId, receipt} = transaction;
    const {data: purchase, error} = await dispatch(
      creditsApi.endpoints.createPurchase.initiate(
        {packId, billingProvider: billing.provider, receipt},
        {track: false},
      ),
    );
    if (purchase) {
      return purchase.status === 'refunded'
        ? {status: 'refused', code: 'receipt_revoked'}
        : {status: 'credited', credits: purchase.credits};
    }
    const code = REFUSAL_CODES.find(
      refusalCode => isApiError(error) && error.code === refusalCode,
    );
    return code
      ? {status: 'refused', code}
      : {status: 'undelivered', transaction};
  };
}

/**
 * Finishing discards the proof of payment. So any other refused transaction stays
 * with the store, where its own patron or a corrected server can still redeem it.
 */
function isSettled(delivery: Delivery): boolean {
  return delivery.status === 'refused'
    ? ['receipt_already_redeemed', 'receipt_revoked'].includes(delivery.code)
    : delivery.status === 'credited';
}

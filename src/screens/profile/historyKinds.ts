import type {ComponentType} from 'react';

import type {Purchase, RequestRecord} from '../../api/types';
import type {IconName} from '../../components';
import {PurchaseRow} from './PurchaseRow';
import {RequestRow} from './RequestRow';

/** What differs between the two histories, on Profile and on their own screens. */
export type HistoryKind<Item> = {
  keyPrefix: 'profile.requests' | 'profile.purchases';
  emptyIcon: IconName;
  /** The number of rows that Profile shows. */
  recentRowCount: number;
  Row: ComponentType<{item: Item; now: number}>;
};

export const requestHistoryKind: HistoryKind<RequestRecord> = {
  keyPrefix: 'profile.requests',
  emptyIcon: 'playlist-music',
  recentRowCount: 3,
  Row: RequestRow,
};

export const purchaseHistoryKind: HistoryKind<Purchase> = {
  keyPrefix: 'profile.purchases',
  emptyIcon: 'receipt-text-outline',
  recentRowCount: 1,
  Row: PurchaseRow,
};

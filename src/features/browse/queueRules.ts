import type {LiveSnapshot} from '../../api/types';
import {findOwnRequest} from '../live/snapshotQueries';

const REFUSAL_CODES = [
  'already_queued',
  'idempotency_key_reused',
  'insufficient_credits',
  'not_checked_in',
  'price_changed',
  'track_unavailable',
  'venue_offline',
] as const;

/** An answer of `POST /queue` that proves that no request was created. */
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export function isRefusalCode(code: string): code is RefusalCode {
  return REFUSAL_CODES.some(refusalCode => refusalCode === code);
}

export function getRequestCredits(mode: LiveSnapshot['mode']): number {
  return mode === 'paid' ? 1 : 0;
}

/** A free venue allows one pending or playing request per patron. */
export function isFreeLimitReached(snapshot: LiveSnapshot): boolean {
  return snapshot.mode === 'free' && findOwnRequest(snapshot) !== null;
}

import type {LiveSnapshot} from '../../api/types';
import {getQueuedTrackIds} from '../live/snapshotQueries';
import {estimateRequest, type WaitEstimate} from '../live/waitEstimates';
import type {QueueAttempt} from './queueAttemptsSlice';
import {
  getRequestCredits,
  isFreeLimitReached,
  type RefusalCode,
} from './queueRules';
import type {QueueOutcome} from './submitRequest';

export type QueueReview = {
  kind: 'review';
  credits: number;
  /** Null when free, and for a repeat, which may already have been debited. */
  balanceAfter: number | null;
  estimate: WaitEstimate;
  /** Set when the track would start after this closing time. */
  missedClosesAt: string | null;
  isDuplicate: boolean;
  isRepeat: boolean;
};

export type QueueStep = QueueReview | QueueOutcome;

type ReviewInput = {
  trackId: string;
  /** The cost at the moment that the patron opened the review. */
  shownCredits: number;
  /** Undefined without a check-in at the venue. */
  snapshot: LiveSnapshot | undefined;
  isVenueOffline: boolean;
  balance: number;
  attempt: QueueAttempt | undefined;
  serverTimeMs: number;
};

function predictRefusal(
  snapshot: LiveSnapshot,
  {shownCredits, balance}: ReviewInput,
): RefusalCode | null {
  if (getRequestCredits(snapshot.mode) !== shownCredits) {
    return 'price_changed';
  }
  if (isFreeLimitReached(snapshot)) {
    return 'already_queued';
  }
  return balance < shownCredits ? 'insufficient_credits' : null;
}

/** What the sheet shows before sending: the terms, or the refusal to expect. */
export function reviewRequest(input: ReviewInput): QueueStep {
  const {trackId, shownCredits, snapshot, balance, attempt} = input;
  if (input.isVenueOffline) {
    return {kind: 'refused', code: 'venue_offline', shownCredits};
  }
  if (!snapshot) {
    return {kind: 'refused', code: 'not_checked_in', shownCredits};
  }

  // An unanswered attempt may itself be what used the credit or the free request.
  const isRepeat = attempt !== undefined;
  const code = isRepeat ? null : predictRefusal(snapshot, input);
  if (code) {
    return {kind: 'refused', code, shownCredits};
  }

  const credits = attempt?.expectedCredits ?? shownCredits;
  const estimate = estimateRequest(snapshot, input.serverTimeMs);
  return {
    kind: 'review',
    credits,
    balanceAfter: credits > 0 && !isRepeat ? balance - credits : null,
    estimate,
    missedClosesAt: estimate.startsAfterClosing ? snapshot.closesAt : null,
    isDuplicate: !isRepeat && getQueuedTrackIds(snapshot).has(trackId),
    isRepeat,
  };
}

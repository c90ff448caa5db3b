import {useState} from 'react';

import {triggerHaptic} from '../../components';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useServerTime} from '../live/useServerTime';
import {estimateQueuedItem, type WaitEstimate} from '../live/waitEstimates';
import {type RequestTarget, selectAttempt} from './queueAttemptsSlice';
import {type QueueStep, reviewRequest} from './queueReview';
import {getRequestCredits} from './queueRules';
import {type QueueOutcome, submitRequest} from './submitRequest';
import {useVenueSession} from './useVenueSession';

export type QueueRequest = {
  step: QueueStep;
  isSending: boolean;
  /** The accepted request's wait, once it is in Up Next. */
  acceptedEstimate: WaitEstimate | null;
  confirmRequest: () => Promise<void>;
  /** Returns to the review, at the venue's current price. */
  restartReview: () => void;
};

export function isQueued(step: QueueStep): boolean {
  return (
    step.kind === 'accepted' &&
    (step.item.status === 'pending' || step.item.status === 'playing')
  );
}

/** Takes one track from the review of its terms to the server's answer. */
export function useQueueRequest(target: RequestTarget): QueueRequest {
  const dispatch = useAppDispatch();
  const {snapshot, endReason, balance} = useVenueSession(target.venueId);
  const attempt = useAppSelector(state => selectAttempt(state, target));
  const serverTimeMs = useServerTime();

  const currentCredits = getRequestCredits(snapshot?.mode ?? 'free');
  const [shownCredits, setShownCredits] = useState(currentCredits);
  const [outcome, setOutcome] = useState<QueueOutcome | null>(null);
  // The request's own events can precede its response, and must not alter the sheet.
  const [sendingStep, setSendingStep] = useState<QueueStep | null>(null);

  const step =
    sendingStep ??
    outcome ??
    reviewRequest({
      trackId: target.trackId,
      shownCredits,
      snapshot,
      isVenueOffline: endReason === 'venue_offline',
      balance,
      attempt,
      serverTimeMs,
    });

  async function confirmRequest(): Promise<void> {
    setSendingStep(step);
    const nextOutcome = await dispatch(submitRequest(target, shownCredits));
    setOutcome(nextOutcome);
    setSendingStep(null);
    triggerHaptic(isQueued(nextOutcome) ? 'success' : 'error');
  }

  function restartReview(): void {
    setShownCredits(currentCredits);
    setOutcome(null);
  }

  return {
    step,
    isSending: sendingStep !== null,
    acceptedEstimate:
      step.kind === 'accepted' && snapshot
        ? estimateQueuedItem(snapshot, step.item.id, serverTimeMs)
        : null,
    confirmRequest,
    restartReview,
  };
}

import {getRandomBytes} from 'expo-crypto';
import {v4 as createUuid} from 'uuid';

import {isApiError} from '../../api/errors';
import type {QueueItem} from '../../api/types';
import type {AppThunk} from '../../store';
import {requestAccepted} from '../live/liveActions';
import {browseApi} from './browseApi';
import {
  attemptAnswered,
  attemptStarted,
  type RequestTarget,
  selectAttempt,
} from './queueAttemptsSlice';
import {isRefusalCode, type RefusalCode} from './queueRules';

export type QueueOutcome =
  | {kind: 'accepted'; item: QueueItem}
  | {kind: 'refused'; code: RefusalCode; shownCredits: number}
  | {kind: 'unanswered'; error: unknown; shownCredits: number};

/** Sends a request, or repeats the unanswered one for `target` with its key. */
export function submitRequest(
  target: RequestTarget,
  shownCredits: number,
): AppThunk<Promise<QueueOutcome>> {
  return async (dispatch, getState) => {
    const attempt = selectAttempt(getState(), target) ?? {
      // Hermes has no global crypto for uuid to read.
      idempotencyKey: createUuid({random: getRandomBytes(16)}),
      expectedCredits: shownCredits,
    };
    dispatch(attemptStarted({target, attempt}));

    const {data: item, error} = await dispatch(
      browseApi.endpoints.createRequest.initiate(
        {...target, ...attempt},
        {track: false},
      ),
    );

    if (item) {
      dispatch(attemptAnswered(target));
      dispatch(requestAccepted(item));
      return {kind: 'accepted', item};
    }
    if (isApiError(error) && isRefusalCode(error.code)) {
      dispatch(attemptAnswered(target));
      return {
        kind: 'refused',
        code: error.code,
        shownCredits: attempt.expectedCredits,
      };
    }
    return {kind: 'unanswered', error, shownCredits: attempt.expectedCredits};
  };
}

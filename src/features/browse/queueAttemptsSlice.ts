import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type RequestTarget = {venueId: string; trackId: string};

/** The server refuses a key that is repeated with another `expectedCredits`. */
export type QueueAttempt = {idempotencyKey: string; expectedCredits: number};

function getAttemptId({venueId, trackId}: RequestTarget): string {
  return `${venueId}/${trackId}`;
}

/** Requests that were sent and have no answer yet. They outlive the sheet. */
export const queueAttemptsSlice = createSlice({
  name: 'queueAttempts',
  initialState: {} as Record<string, QueueAttempt>,
  reducers: {
    attemptStarted(
      attempts,
      action: PayloadAction<{target: RequestTarget; attempt: QueueAttempt}>,
    ) {
      attempts[getAttemptId(action.payload.target)] = action.payload.attempt;
    },
    attemptAnswered(attempts, action: PayloadAction<RequestTarget>) {
      delete attempts[getAttemptId(action.payload)];
    },
  },
  selectors: {
    selectAttempt: (
      attempts,
      target: RequestTarget,
    ): QueueAttempt | undefined => attempts[getAttemptId(target)],
  },
});

export const {attemptAnswered, attemptStarted} = queueAttemptsSlice.actions;
export const {selectAttempt} = queueAttemptsSlice.selectors;

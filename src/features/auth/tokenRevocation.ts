import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';

import {sendRequest} from '../../api/request';
import type {Services} from '../../services';
import {connectivityChanged, foregroundChanged} from '../../store/deviceSlice';
import {
  selectToken,
  type SessionState,
  signedIn,
  signedOut,
} from './sessionSlice';

const isRetryTrigger = isAnyOf(
  connectivityChanged,
  foregroundChanged,
  signedIn,
);

/**
 * Revokes the token after a log-out, which clears the phone without waiting for the server.
 * An unanswered revocation is retried from memory alone, so the next patron cannot recover
 * the token. Retries end at the next sign-in, because revoking also ends the account's
 * current check-in.
 */
export function createRevocationMiddleware(services: Services) {
  /** Resolves with whether the server answered. */
  async function revokeToken(token: string | null): Promise<boolean> {
    const {error} = await sendRequest(
      {url: '/auth/logout', method: 'POST'},
      {endpoint: 'logOut', services, token},
    );
    return !error || error.status === 401;
  }

  const listener = createListenerMiddleware<{session: SessionState}>();
  listener.startListening({
    actionCreator: signedOut,
    async effect({payload}, {getOriginalState, getState, take}) {
      if (payload.reason !== 'logged_out') {
        return;
      }
      const token = selectToken(getOriginalState());
      while (!(await revokeToken(token)) && selectToken(getState()) === null) {
        await take(isRetryTrigger);
      }
    },
  });
  return listener.middleware;
}

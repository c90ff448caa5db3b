import {sendRequest} from '../../api/request';
import type {TokenResponse} from '../../api/types';
import type {AppThunk} from '../../store';
import {deriveCodeChallenge, generateSecret} from './pkce';
import {
  authorizationRequested,
  redirectAccepted,
  selectPendingSignIn,
  signedIn,
} from './sessionSlice';
import {
  browserClosed,
  type HostedPage,
  selectIsSigningIn,
  signInFailed,
  signInStarted,
} from './signInSlice';

/** Opens a hosted page and completes the sign-in with its redirect. */
export function startSignIn(page: HostedPage): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiUrl, authBrowser, crashReporter}) => {
    if (selectIsSigningIn(getState())) {
      return;
    }
    dispatch(signInStarted(page));

    try {
      const state = generateSecret();
      const codeVerifier = generateSecret();
      // Both are persisted, because Android may end the process while the browser is open.
      dispatch(authorizationRequested({state, codeVerifier}));

      const query = new URLSearchParams({
        redirect_uri: authBrowser.redirectUri,
        state,
        code_challenge: await deriveCodeChallenge(codeVerifier),
      });
      const redirectUrl = await authBrowser.openAuthSession(
        `${apiUrl}/auth/${page}?${query}`,
      );
      if (redirectUrl !== null) {
        await dispatch(completeSignIn(redirectUrl));
      }
      dispatch(browserClosed());
    } catch (error) {
      crashReporter.recordError(error, 'sign-in');
      dispatch(signInFailed(null));
    }
  };
}

/**
 * Exchanges the code in `url` for a session token. Ignores any URL but the redirect of the
 * pending sign-in, and ignores that one too when it arrives a second time.
 */
export function completeSignIn(url: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const pendingSignIn = selectPendingSignIn(getState());
    if (
      pendingSignIn === null ||
      !url.startsWith(`${services.authBrowser.redirectUri}?`)
    ) {
      return;
    }
    const {searchParams} = new URL(url);
    const code = searchParams.get('code');
    if (code === null || searchParams.get('state') !== pendingSignIn.state) {
      return;
    }

    dispatch(redirectAccepted());
    const result = await sendRequest(
      {
        url: '/auth/token',
        method: 'POST',
        data: {code, codeVerifier: pendingSignIn.codeVerifier},
      },
      {endpoint: 'exchangeCode', services, token: null},
    );
    dispatch(
      result.error
        ? signInFailed(result.error)
        : signedIn(result.data as TokenResponse),
    );
  };
}

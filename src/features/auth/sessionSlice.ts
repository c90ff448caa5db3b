import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The PKCE secrets of a sign-in whose hosted page has been opened. */
export type PendingSignIn = {state: string; codeVerifier: string};

export type SignOutReason = 'logged_out' | 'expired' | 'deleted';

export type SessionState = {
  token: string | null;
  pendingSignIn: PendingSignIn | null;
};

const initialState: SessionState = {token: null, pendingSignIn: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    authorizationRequested(session, action: PayloadAction<PendingSignIn>) {
      session.pendingSignIn = action.payload;
    },
    redirectAccepted(session) {
      session.pendingSignIn = null;
    },
    signedIn: (_session, action: PayloadAction<{token: string}>) => ({
      token: action.payload.token,
      pendingSignIn: null,
    }),
    /** The root reducer also resets every other slice on this action. */
    signedOut: (_session, _action: PayloadAction<{reason: SignOutReason}>) =>
      initialState,
  },
  selectors: {
    selectToken: session => session.token,
    selectIsSignedIn: session => session.token !== null,
    selectPendingSignIn: session => session.pendingSignIn,
  },
});

export const {authorizationRequested, redirectAccepted, signedIn, signedOut} =
  sessionSlice.actions;
export const {selectIsSignedIn, selectPendingSignIn, selectToken} =
  sessionSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../../api/errors';
import {
  redirectAccepted,
  signedIn,
  signedOut,
  type SignOutReason,
} from './sessionSlice';

export type HostedPage = 'register' | 'sign-in';

export type SignInState =
  | {status: 'idle'}
  | {status: 'authorizing'; page: HostedPage}
  | {status: 'exchanging'}
  | {status: 'cancelled'}
  /** `error` is null when the failure came before any request. */
  | {status: 'failed'; error: ApiError | null}
  | {status: 'signed_out'; reason: SignOutReason};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState: {status: 'idle'} as SignInState,
  reducers: {
    signInStarted: (_state, action: PayloadAction<HostedPage>) => ({
      status: 'authorizing' as const,
      page: action.payload,
    }),
    // Android can report the browser as closed after it has delivered the redirect.
    browserClosed: state =>
      state.status === 'authorizing' ? {status: 'cancelled' as const} : state,
    signInFailed: (_state, action: PayloadAction<ApiError | null>) => ({
      status: 'failed' as const,
      error: action.payload,
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(redirectAccepted, () => ({status: 'exchanging' as const}))
      .addCase(signedIn, () => ({status: 'idle' as const}))
      .addCase(signedOut, (_state, action) => ({
        status: 'signed_out' as const,
        reason: action.payload.reason,
      }));
  },
  selectors: {
    selectSignIn: state => state,
    selectIsSigningIn: ({status}) =>
      status === 'authorizing' || status === 'exchanging',
  },
});

export const {browserClosed, signInFailed, signInStarted} = signInSlice.actions;
export const {selectIsSigningIn, selectSignIn} = signInSlice.selectors;

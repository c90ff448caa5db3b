import {useEffect} from 'react';

import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {completeSignIn} from './signInThunks';

/** Completes a sign-in whose redirect arrives as a deep link, as it does after process death. */
export function useSignInLinks(): void {
  const {authBrowser} = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () => authBrowser.subscribeToLinks(url => dispatch(completeSignIn(url))),
    [authBrowser, dispatch],
  );
}

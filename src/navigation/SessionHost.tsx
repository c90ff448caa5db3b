import {useGetMeQuery} from '../features/profile/profileApi';

/** Mounted above the navigator for as long as a patron is signed in. */
export function SessionHost() {
  // The subscription keeps the profile cached, and the refetch replaces a restored copy.
  useGetMeQuery(undefined, {refetchOnMountOrArgChange: true});

  return null;
}

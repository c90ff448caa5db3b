import {useDeliverPurchases} from '../features/credits/useDeliverPurchases';
import {useLiveSync} from '../features/live/useLiveSync';
import {useGetMeQuery} from '../features/profile/profileApi';
import {AnnouncementHost} from '../screens/live/AnnouncementHost';

/** Mounted above the navigator for as long as a patron is signed in. */
export function SessionHost() {
  // The subscription keeps the profile cached, and the refetch replaces a restored copy.
  useGetMeQuery(undefined, {refetchOnMountOrArgChange: true});
  useLiveSync();
  useDeliverPurchases();

  return <AnnouncementHost />;
}

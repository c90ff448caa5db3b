import type {LiveSnapshot} from '../../api/types';
import {useLive} from '../live/useLive';
import {useGetMeQuery} from '../profile/profileApi';

export type VenueSession = {
  /** Undefined while loading, and unless the patron is checked in at the venue. */
  snapshot: LiveSnapshot | undefined;
  /** Why the patron can no longer queue at the venue, if so. */
  endReason: 'venue_offline' | 'not_checked_in' | null;
  balance: number;
};

/** The patron's standing at `venueId`. */
export function useVenueSession(venueId: string): VenueSession {
  const {data: me} = useGetMeQuery();
  const {checkIn, snapshot} = useLive();
  const balance = me?.creditBalance ?? 0;

  if (checkIn?.venueId === venueId) {
    return snapshot?.online === false
      ? {snapshot: undefined, endReason: 'venue_offline', balance}
      : {snapshot, endReason: null, balance};
  }
  if (!me) {
    return {snapshot: undefined, endReason: null, balance};
  }
  const wasEndedByVenue =
    me.lastCheckIn?.venueId === venueId &&
    me.lastCheckIn.endReason === 'venue_offline';
  return {
    snapshot: undefined,
    endReason: wasEndedByVenue ? 'venue_offline' : 'not_checked_in',
    balance,
  };
}

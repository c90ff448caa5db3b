import type {RequestRecord} from '../../api/types';

const VENUE_OFFLINE_REASON = 'venue offline';

export type RequestAnnouncement = {
  id: string;
  kind: 'playing' | 'played' | 'rejected';
  /** Several when they changed while the phone was locked. */
  requests: [RequestRecord, ...RequestRecord[]];
};

export type VenueAnnouncement = {
  id: string;
  kind: 'venueOffline' | 'checkInExpired';
  venueId: string;
  venueName: string;
};

export type Announcement = RequestAnnouncement | VenueAnnouncement;

export type OpenStatus = 'pending' | 'playing';

export function createVenueAnnouncement(
  kind: VenueAnnouncement['kind'],
  {venueId, venueName}: {venueId: string; venueName: string},
): VenueAnnouncement {
  // /me and /me/requests both report a venue going offline; the shared id merges them.
  return {id: `${kind}:${venueId}`, kind, venueId, venueName};
}

export function isOfflineRejection(request: RequestRecord): boolean {
  return (
    request.status === 'rejected' &&
    request.rejectReason === VENUE_OFFLINE_REASON
  );
}

export function sumRefundedCredits(requests: RequestRecord[]): number {
  return requests
    .filter(request => request.refunded)
    .reduce((total, request) => total + request.creditsSpent, 0);
}

/** Lists the requests whose change from `openStatuses` is news to the patron. */
export function findChangedRequests(
  openStatuses: Record<string, OpenStatus>,
  requests: RequestRecord[],
): RequestRecord[] {
  return requests.filter(({id, status}) => {
    const previousStatus = openStatuses[id];
    return (
      (previousStatus === 'pending' && status !== 'pending') ||
      (previousStatus === 'playing' && status === 'rejected')
    );
  });
}

/** Creates one announcement for each kind of change, the most urgent first. */
export function createRequestAnnouncements(
  changedRequests: RequestRecord[],
): Announcement[] {
  const announcements: Announcement[] = [];
  for (const kind of ['playing', 'rejected', 'played'] as const) {
    const [first, ...others] = changedRequests.filter(
      request => request.status === kind && !isOfflineRejection(request),
    );
    if (first) {
      const id = `${kind}:${first.id}`;
      announcements.push({id, kind, requests: [first, ...others]});
    }
  }
  return [
    ...announcements,
    ...changedRequests
      .filter(isOfflineRejection)
      .map(request => createVenueAnnouncement('venueOffline', request)),
  ];
}

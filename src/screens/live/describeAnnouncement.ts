import type {TFunction} from 'i18next';

import type {RequestRecord} from '../../api/types';
import {
  type Announcement,
  type RequestAnnouncement,
  sumRefundedCredits,
} from '../../features/live/announcements';
import {truncateName} from './truncateName';

type AnnouncementText = {
  title: string;
  message: string;
  refund?: string;
};

function describeRefund(
  t: TFunction,
  requests: RequestRecord[],
): string | undefined {
  const count = sumRefundedCredits(requests);
  return count > 0 ? t('live.refunded', {count}) : undefined;
}

function describeRejection(
  t: TFunction,
  {requests}: RequestAnnouncement,
): AnnouncementText {
  const reasons = new Set(
    requests.flatMap(({rejectReason}) => rejectReason || []),
  );
  return {
    title: t('live.announcements.rejectedTitle', {
      count: requests.length,
      title: truncateName(requests[0].track.title),
    }),
    message:
      reasons.size > 0
        ? t('live.announcements.reason', {reason: [...reasons].join('; ')})
        : t('live.announcements.noReason'),
    refund: describeRefund(t, requests),
  };
}

function describePlayback(
  t: TFunction,
  {kind, requests}: RequestAnnouncement,
): AnnouncementText {
  return {
    title:
      kind === 'playing'
        ? t('live.announcements.playingTitle')
        : t('live.announcements.playedTitle', {count: requests.length}),
    message: t('live.announcements.trackAtVenue', {
      title: requests.map(({track}) => truncateName(track.title)).join(', '),
      venueName: requests[0].venueName,
    }),
  };
}

/** `offlineRejections` are the requests that the announcement's venue cancelled by going offline. */
export function describeAnnouncement(
  t: TFunction,
  announcement: Announcement,
  offlineRejections: RequestRecord[],
): AnnouncementText {
  switch (announcement.kind) {
    case 'playing':
    case 'played':
      return describePlayback(t, announcement);
    case 'rejected':
      return describeRejection(t, announcement);
    case 'venueOffline':
      return {
        title: t('live.venueOffline.title', {
          venueName: truncateName(announcement.venueName),
        }),
        message:
          offlineRejections.length > 0
            ? t('live.venueOffline.cancelled', {
                count: offlineRejections.length,
              })
            : t('live.venueOffline.message'),
        refund: describeRefund(t, offlineRejections),
      };
    case 'checkInExpired':
      return {
        title: t('live.checkInExpired.title'),
        message: t('live.checkInExpired.message', {
          venueName: truncateName(announcement.venueName),
        }),
      };
  }
}

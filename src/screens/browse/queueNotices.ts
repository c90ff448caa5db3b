import type {TFunction} from 'i18next';

import {isApiError} from '../../api/errors';
import type {QueueItem} from '../../api/types';
import {type BannerProps, CREDIT_ICON, type IconName} from '../../components';
import type {QueueReview} from '../../features/browse/queueReview';
import type {RefusalCode} from '../../features/browse/queueRules';
import type {QueueRequest} from '../../features/browse/useQueueRequest';
import type {WaitEstimate} from '../../features/live/waitEstimates';
import {formatApproximateWait, formatClockTime} from '../../utils/format';

export type Notice = Pick<BannerProps, 'tone' | 'icon' | 'title' | 'message'>;

const refusalIcons: Record<RefusalCode, IconName> = {
  already_queued: 'playlist-check',
  idempotency_key_reused: 'alert-circle',
  insufficient_credits: CREDIT_ICON,
  not_checked_in: 'map-marker-off',
  price_changed: 'tag-outline',
  track_unavailable: 'music-note-off',
  venue_offline: 'speaker-off',
};

/** The wait and the position in Up Next, as interpolation values. */
export function describeEstimate(
  {waitSec, position}: WaitEstimate,
  t: TFunction,
) {
  return {
    wait: formatApproximateWait(waitSec),
    position: t('browse.sheet.position', {count: position, ordinal: true}),
  };
}

function describeRetry(credits: number, t: TFunction): string {
  return t(credits > 0 ? 'browse.notice.retryPaid' : 'browse.notice.retryFree');
}

function describeReview(review: QueueReview, t: TFunction): Notice[] {
  const notices: Notice[] = [];
  if (review.isRepeat) {
    notices.push({
      tone: 'warning',
      icon: 'timer-alert-outline',
      title: t('browse.notice.repeatTitle'),
      message: describeRetry(review.credits, t),
    });
  }
  if (review.missedClosesAt) {
    notices.push({
      tone: 'warning',
      icon: 'clock-alert-outline',
      title: t('browse.notice.closingTitle'),
      message: t('browse.notice.closingMessage', {
        time: formatClockTime(review.missedClosesAt),
      }),
    });
  }
  if (review.isDuplicate) {
    notices.push({
      tone: 'info',
      icon: 'playlist-check',
      title: t('browse.notice.duplicateTitle'),
      message: t('browse.notice.duplicateMessage'),
    });
  }
  return notices;
}

function describeItem(
  item: QueueItem,
  estimate: WaitEstimate | null,
  t: TFunction,
): Notice {
  switch (item.status) {
    case 'pending':
      return {
        tone: 'success',
        title: t('browse.notice.queuedTitle'),
        message: estimate
          ? t('browse.notice.queuedEstimate', describeEstimate(estimate, t))
          : t('browse.notice.queuedMessage'),
      };
    case 'playing':
      return {
        tone: 'success',
        title: t('browse.notice.playingTitle'),
        message: t('browse.notice.playingMessage'),
      };
    case 'played':
      return {
        tone: 'info',
        icon: 'history',
        title: t('browse.notice.playedTitle'),
        message: t('browse.notice.playedMessage'),
      };
    case 'rejected':
      return {
        tone: 'danger',
        title: t('browse.notice.rejectedTitle'),
        message: [
          item.rejectReason &&
            t('browse.notice.rejectedReason', {
              reason: item.rejectReason.replace(/[.!]+$/, ''),
            }),
          item.refunded && t('browse.notice.refunded'),
        ]
          .filter(Boolean)
          .join(' '),
      };
  }
}

function describeRefusal(
  code: RefusalCode,
  shownCredits: number,
  t: TFunction,
): Notice {
  const heading = {
    icon: refusalIcons[code],
    title: t(`browse.refusal.${code}.title`),
  };
  if (code === 'price_changed') {
    const message = t(
      shownCredits > 0 ? 'browse.notice.nowFree' : 'browse.notice.nowPaid',
    );
    return {...heading, tone: 'warning', message};
  }
  return {
    ...heading,
    tone: 'danger',
    message: t(`browse.refusal.${code}.message`),
  };
}

function describeFailure(
  error: unknown,
  shownCredits: number,
  t: TFunction,
): Notice {
  const notice = {
    tone: 'danger',
    message: describeRetry(shownCredits, t),
  } as const;
  const kind = isApiError(error) ? error.kind : null;
  if (kind === 'timeout') {
    return {
      ...notice,
      icon: 'timer-alert-outline',
      title: t('browse.notice.timeoutTitle'),
    };
  }
  if (kind === 'network') {
    return {
      ...notice,
      icon: 'cloud-off-outline',
      title: t('browse.notice.networkTitle'),
    };
  }
  return {...notice, title: t('browse.notice.failedTitle')};
}

/** The warnings of a review, or the one notice that states an outcome. */
export function listNotices(
  {step, acceptedEstimate}: QueueRequest,
  t: TFunction,
): Notice[] {
  switch (step.kind) {
    case 'review':
      return describeReview(step, t);
    case 'accepted':
      return [describeItem(step.item, acceptedEstimate, t)];
    case 'refused':
      return [describeRefusal(step.code, step.shownCredits, t)];
    case 'unanswered':
      return [describeFailure(step.error, step.shownCredits, t)];
  }
}

import {useTranslation} from 'react-i18next';

import {Button} from '../../components';
import type {RefusalCode} from '../../features/browse/queueRules';
import {
  isQueued,
  type QueueRequest,
} from '../../features/browse/useQueueRequest';
import type {SheetExit} from '../../features/browse/useTrackSelection';

type Props = {
  request: QueueRequest;
  isOffline: boolean;
  onExit: (exit: SheetExit) => void;
};

type SheetAction = {label: string; onPress: () => void; disabled?: boolean};

/** The way forward from each step of the sheet, and the way out. */
export function QueueActions({request, isOffline, onExit}: Props) {
  const {t} = useTranslation();
  const {step, isSending, confirmRequest, restartReview} = request;

  function createExit(label: string, exit: SheetExit): SheetAction {
    return {label, onPress: () => onExit(exit)};
  }

  const cancel = createExit(t('common.cancel'), 'browse');
  const close = createExit(t('common.close'), 'browse');
  const seeUpNext = createExit(t('browse.sheet.seeUpNext'), 'live');

  function selectRefusalActions(
    code: RefusalCode,
  ): [SheetAction, SheetAction?] {
    switch (code) {
      case 'already_queued':
        return [seeUpNext, close];
      case 'idempotency_key_reused':
        return [{label: t('common.retry'), onPress: restartReview}, cancel];
      case 'insufficient_credits':
        return [createExit(t('browse.noCredits.action'), 'buyCredits'), cancel];
      case 'price_changed':
        return [
          {label: t('browse.sheet.reviewPrice'), onPress: restartReview},
          cancel,
        ];
      case 'track_unavailable':
        return [createExit(t('browse.sheet.pickAnother'), 'browse')];
      case 'not_checked_in':
      case 'venue_offline':
        return [createExit(t('browse.backToLive'), 'live')];
    }
  }

  function selectActions(): [SheetAction, SheetAction?] {
    switch (step.kind) {
      case 'review':
        return [
          {
            label: t('browse.sheet.confirm'),
            onPress: confirmRequest,
            disabled: isOffline,
          },
          cancel,
        ];
      case 'unanswered':
        return [
          {
            label: t('common.retry'),
            onPress: confirmRequest,
            disabled: isOffline,
          },
          cancel,
        ];
      case 'refused':
        return selectRefusalActions(step.code);
      case 'accepted':
        return isQueued(step)
          ? [createExit(t('browse.sheet.done'), 'browse'), seeUpNext]
          : [
              {label: t('browse.sheet.queueAgain'), onPress: restartReview},
              close,
            ];
    }
  }

  const [primary, secondary] = selectActions();
  return (
    <>
      <Button
        {...primary}
        label={isSending ? t('browse.sheet.sending') : primary.label}
        loading={isSending}
      />
      {secondary && (
        <Button {...secondary} variant="ghost" disabled={isSending} />
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';

import type {LiveSnapshot} from '../../api/types';
import {ConfirmSheet} from '../../components';
import {listOwnRequests} from '../../features/live/snapshotQueries';
import type {CheckOut} from '../../features/live/useCheckOut';
import {getErrorMessage} from '../../i18n';
import {truncateName} from './truncateName';

type Props = {
  checkOut: CheckOut;
  venueName: string;
  snapshot: LiveSnapshot | undefined;
};

export function CheckOutSheet({checkOut, venueName, snapshot}: Props) {
  const {t} = useTranslation();
  const pendingCount = snapshot
    ? listOwnRequests(snapshot).filter(({status}) => status === 'pending')
        .length
    : 0;

  return (
    <ConfirmSheet
      visible={checkOut.isConfirming}
      icon="logout"
      title={t('live.checkOut.title', {venueName: truncateName(venueName)})}
      message={
        pendingCount > 0
          ? t('live.checkOut.pendingMessage', {count: pendingCount})
          : t('live.checkOut.message')
      }
      confirmLabel={t('live.checkOut.action')}
      cancelLabel={t('live.checkOut.cancel')}
      loading={checkOut.isLoading}
      errorMessage={
        checkOut.error ? getErrorMessage(checkOut.error) : undefined
      }
      onConfirm={checkOut.confirm}
      onDismiss={checkOut.cancel}
    />
  );
}

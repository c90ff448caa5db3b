import {useTranslation} from 'react-i18next';

import {AnnouncedBanner} from '../../components';
import type {SignInState} from '../../features/auth/signInSlice';
import {getErrorMessage} from '../../i18n';

type Props = {signIn: SignInState; isOffline: boolean; onRetry: () => void};

/** Explains why the patron is on Welcome, when there is a reason. */
export function SignInNotice({signIn, isOffline, onRetry}: Props) {
  const {t} = useTranslation();

  if (isOffline) {
    return (
      <AnnouncedBanner
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.offlineTitle')}
        message={t('auth.offlineMessage')}
      />
    );
  }
  if (signIn.status === 'failed') {
    return (
      <AnnouncedBanner
        tone="danger"
        title={t('auth.failedTitle')}
        message={
          signIn.error ? getErrorMessage(signIn.error) : t('auth.browserFailed')
        }
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  if (signIn.status === 'cancelled') {
    return (
      <AnnouncedBanner
        tone="info"
        title={t('auth.cancelledTitle')}
        message={t('auth.cancelledMessage')}
      />
    );
  }
  if (signIn.status === 'signed_out' && signIn.reason === 'expired') {
    return (
      <AnnouncedBanner
        tone="warning"
        icon="lock-clock"
        title={t('auth.expiredTitle')}
        message={t('auth.expiredMessage')}
      />
    );
  }
  if (signIn.status === 'signed_out' && signIn.reason === 'deleted') {
    return (
      <AnnouncedBanner
        tone="success"
        title={t('auth.deletedTitle')}
        message={t('auth.deletedMessage')}
      />
    );
  }
  return null;
}

import {useTranslation} from 'react-i18next';

import {
  AnnouncedBanner,
  Banner,
  ConfirmSheet,
  CREDIT_ICON,
} from '../../components';
import {useAccountDeletion} from '../../features/profile/useAccountDeletion';
import {getErrorMessage} from '../../i18n';

type Props = {
  visible: boolean;
  /** Undefined when the profile did not load. */
  creditBalance: number | undefined;
  onDismiss: () => void;
};

export function DeleteAccountSheet({visible, creditBalance, onDismiss}: Props) {
  const {t} = useTranslation();
  const {deletion, confirmDeletion, resetDeletion} = useAccountDeletion();
  const isDeleting = deletion.status === 'deleting';
  const isPurchaseUndelivered = deletion.status === 'purchase_undelivered';
  const confirmKey = isPurchaseUndelivered ? 'confirmLoss' : 'confirm';

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      icon="trash-can-outline"
      title={t('profile.deletion.title')}
      message={t('profile.deletion.message')}
      confirmLabel={t(
        `profile.deletion.${isDeleting ? 'deleting' : confirmKey}`,
      )}
      cancelLabel={t('profile.deletion.cancel')}
      loading={isDeleting}
      errorMessage={
        deletion.status === 'failed'
          ? getErrorMessage(deletion.error)
          : undefined
      }
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
      onClosed={resetDeletion}>
      {creditBalance !== 0 && (
        <Banner
          tone="warning"
          icon={CREDIT_ICON}
          title={
            creditBalance === undefined
              ? t('profile.deletion.creditsLostUnknown')
              : t('profile.deletion.creditsLost', {count: creditBalance})
          }
        />
      )}
      {deletion.status === 'balance_changed' && (
        <AnnouncedBanner
          tone="info"
          title={t('profile.deletion.purchaseCredited')}
        />
      )}
      {isPurchaseUndelivered && (
        <AnnouncedBanner
          tone="danger"
          title={t('profile.deletion.undeliveredTitle')}
          message={t('profile.deletion.undeliveredMessage')}
        />
      )}
    </ConfirmSheet>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AnnouncedBanner, type BannerProps} from '../../components';
import type {Checkout} from '../../features/credits/useCheckout';
import {spacing} from '../../theme';

const APPEARANCES = {
  cancelled: {tone: 'info'},
  failed: {tone: 'danger', icon: 'credit-card-off-outline'},
  nothingToRestore: {tone: 'success'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  pendingApproval: {tone: 'info', icon: 'clock-outline'},
  restoreFailed: {tone: 'danger'},
  storeUnavailable: {tone: 'warning', icon: 'store-off-outline'},
  undelivered: {tone: 'warning', icon: 'shield-check'},
  undeliveredOffline: {tone: 'warning', icon: 'cloud-off-outline'},
} as const satisfies Record<string, Pick<BannerProps, 'tone' | 'icon'>>;

type NoticeName = keyof typeof APPEARANCES;

type Props = {
  checkout: Checkout;
  isOffline: boolean;
  isStoreUnavailable: boolean;
};

export function CheckoutNotice(props: Props) {
  const {t} = useTranslation();
  const {checkout, isOffline} = props;

  if (checkout.status === 'refused' && !isOffline) {
    return (
      <AnnouncedBanner
        tone="danger"
        title={t('credits.refusals.title')}
        message={t(`credits.refusals.${checkout.code}`)}
        style={styles.banner}
      />
    );
  }

  const name = findNoticeName(props);
  return (
    name && (
      <AnnouncedBanner
        {...APPEARANCES[name]}
        title={t(`credits.notices.${name}.title`)}
        message={t(`credits.notices.${name}.message`)}
        style={styles.banner}
      />
    )
  );
}

function findNoticeName({
  checkout: {status},
  isOffline,
  isStoreUnavailable,
}: Props): NoticeName | null {
  if (isOffline) {
    return status === 'undelivered' ? 'undeliveredOffline' : 'offline';
  }
  if (status in APPEARANCES) {
    return status as NoticeName;
  }
  return isStoreUnavailable ? 'storeUnavailable' : null;
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.sm},
});

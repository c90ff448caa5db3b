import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {Banner} from './Banner';
import {EmptyState} from './EmptyState';

type OfflineBannerProps = {message: string; style?: StyleProp<ViewStyle>};

/** Shown beside content that stays on screen without a connection. */
export function OfflineBanner({message, style}: OfflineBannerProps) {
  const {t} = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
      style={style}
    />
  );
}

/** Shown in place of content that cannot load without a connection. */
export function OfflineState({message}: {message: string}) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner} from '../../components';
import {selectLastContactMs} from '../../features/live/selectors';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {formatClockTime} from '../../utils/format';

export function StaleBanner() {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const lastContactMs = useAppSelector(selectLastContactMs);

  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'sync'}
      title={t(
        isOffline ? 'common.offlineTitle' : 'live.stale.reconnectingTitle',
      )}
      message={t('live.stale.message', {time: formatClockTime(lastContactMs)})}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.screen, marginBottom: spacing.sm},
});

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../components';
import {selectLastContactMs} from '../../features/live/selectors';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {createThemedStyles, radii, spacing} from '../../theme';
import {formatClockTime} from '../../utils/format';

export function StaleBanner() {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const lastContactMs = useAppSelector(selectLastContactMs);

  return (
    <View style={styles.backdrop}>
      <Banner
        tone="warning"
        icon={isOffline ? 'cloud-off-outline' : 'sync'}
        title={t(
          isOffline ? 'common.offlineTitle' : 'live.stale.reconnectingTitle',
        )}
        message={t('live.stale.message', {
          time: formatClockTime(lastContactMs),
        })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // A banner's tint is translucent, and the screen's tint must not show through it.
  backdrop: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));

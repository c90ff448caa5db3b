import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState, ErrorState, IconButton, Screen} from '../../components';
import {useCurrentTime} from '../../features/discover/useCurrentTime';
import {useVenue} from '../../features/venue/useVenue';
import type {RootStackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CheckInFooter} from './CheckInFooter';
import {ModeCard} from './ModeCard';
import {VenueHero} from './VenueHero';
import {VenueSchedule} from './VenueSchedule';
import {VenueSkeleton} from './VenueSkeleton';

export function VenueScreen({
  navigation,
  route,
}: RootStackScreenProps<'Venue'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentTime();
  const {venue, detail, isNotFound, isOffline, error, retry} = useVenue(
    route.params.venueId,
  );
  const goBack = () => navigation.goBack();

  function renderContent() {
    if (venue) {
      return (
        <ScrollView>
          <VenueHero venue={venue} />
          <View style={styles.details}>
            <ModeCard mode={venue.mode} />
            <VenueSchedule
              detail={detail}
              isUnreachable={isOffline || error !== undefined}
              nowMs={nowMs}
            />
          </View>
        </ScrollView>
      );
    }
    if (isNotFound) {
      return (
        <EmptyState
          title={t('venue.notFoundTitle')}
          action={{label: t('venue.notFoundAction'), onPress: goBack}}
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.offlineTitle')}
          message={t('venue.deviceOfflineMessage')}
        />
      );
    }
    return error ? (
      <ErrorState title={t('venue.errorTitle')} error={error} onRetry={retry} />
    ) : (
      <VenueSkeleton />
    );
  }

  return (
    <Screen
      edges={['bottom']}
      footer={
        venue && (
          <CheckInFooter
            venue={venue}
            isDeviceOffline={isOffline}
            nowMs={nowMs}
          />
        )
      }>
      {renderContent()}
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('common.back')}
        onPress={goBack}
        style={[styles.backButton, {top: insets.top + spacing.sm}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  backButton: {position: 'absolute', start: spacing.screen},
});

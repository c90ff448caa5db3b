import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';

import {EmptyState, ErrorState, OfflineState, Screen} from '../../components';
import {useCurrentTime} from '../../features/discover/useCurrentTime';
import {useVenue} from '../../features/venue/useVenue';
import type {RootStackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CheckInFooter} from './CheckInFooter';
import {ModeCard} from './ModeCard';
import {VenueHero} from './VenueHero';
import {VenueSchedule} from './VenueSchedule';
import {VenueSkeleton} from './VenueSkeleton';
import {VenueTopBar} from './VenueTopBar';

export function VenueScreen({
  navigation,
  route,
}: RootStackScreenProps<'Venue'>) {
  const {t} = useTranslation();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const nowMs = useCurrentTime();
  const {venue, detail, isNotFound, isOffline, error, retry} = useVenue(
    route.params.venueId,
  );
  const goBack = () => navigation.goBack();

  function renderContent() {
    if (venue) {
      return (
        <Animated.ScrollView
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{nativeEvent: {contentOffset: {y: scrollOffset}}}],
            {useNativeDriver: true},
          )}>
          <VenueHero venue={venue} />
          <View style={styles.details}>
            <ModeCard mode={venue.mode} />
            <VenueSchedule
              detail={detail}
              isOffline={isOffline}
              hasFailed={error !== undefined}
              onRetry={retry}
              nowMs={nowMs}
            />
          </View>
        </Animated.ScrollView>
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
      return <OfflineState message={t('venue.deviceOfflineMessage')} />;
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
      <VenueTopBar
        title={venue?.name}
        scrollOffset={scrollOffset}
        onBack={goBack}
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
});

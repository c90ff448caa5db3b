import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Venue} from '../../../api/types';
import {Button, IconButton, useReducedMotion} from '../../../components';
import type {Discover} from '../../../features/discover/useDiscover';
import {useVenueMap} from '../../../features/discover/useVenueMap';
import {CHECK_IN_RADIUS_M} from '../../../features/venue/proximity';
import type {MapViewComponent} from '../../../services/map';
import {spacing, useTheme, withAlpha} from '../../../theme';
import {DiscoverNotices} from '../DiscoverNotices';
import type {EmptyStateContent} from '../useEmptyState';
import {createMapMarkers} from './createMapMarkers';
import {LoadingCard, MessageCard, PinCard, VenueChoiceCard} from './MapCards';

const CAMERA_ANIMATION_MS = 500;
/** As many as fit above the keyboard; the list shows the rest. */
const MAX_MATCH_COUNT = 3;

export type MapContentProps = {
  discover: Discover;
  emptyState: EmptyStateContent | null;
  MapView: MapViewComponent;
  onOpenVenue: (venue: Venue) => void;
  onShowList: () => void;
  onLoadError: () => void;
};

export function MapContent({
  discover,
  emptyState,
  MapView,
  onOpenVenue,
  onShowList,
  onLoadError,
}: MapContentProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const isReducedMotion = useReducedMotion();
  const map = useVenueMap(discover);
  const [cardHeight, setCardHeight] = useState(0);
  const {homeArea, position, search, summaryContext, venues} = discover;

  function renderVenuelessCard() {
    return emptyState ? <MessageCard {...emptyState} /> : <LoadingCard />;
  }

  // At the top, where the keyboard cannot cover it.
  function renderSearchCard() {
    if (venues.length === 0) {
      return renderVenuelessCard();
    }
    return (
      <VenueChoiceCard
        title={t('discover.map.matches', {count: venues.length})}
        action={
          venues.length > MAX_MATCH_COUNT
            ? {label: t('common.seeAll'), onPress: onShowList}
            : undefined
        }
        venues={venues.slice(0, MAX_MATCH_COUNT)}
        context={summaryContext}
        onSelect={venue => {
          Keyboard.dismiss();
          map.focusVenue(venue);
        }}
      />
    );
  }

  function renderBottomCard() {
    if (map.selectedVenue) {
      return (
        <PinCard
          venue={map.selectedVenue}
          context={summaryContext}
          onOpen={onOpenVenue}
        />
      );
    }
    if (map.selectedVenues.length > 0) {
      return (
        <VenueChoiceCard
          title={t('discover.map.sharedSpot', {
            count: map.selectedVenues.length,
          })}
          venues={map.selectedVenues}
          context={summaryContext}
          onSelect={onOpenVenue}
        />
      );
    }
    const {nearestHiddenVenue} = map;
    if (nearestHiddenVenue) {
      return (
        <Button
          size="small"
          icon="map-marker-radius"
          label={t('discover.map.showNearest')}
          onPress={() => map.focusVenue(nearestHiddenVenue)}
          style={styles.nearestButton}
        />
      );
    }
    return venues.length === 0 && !search.query ? renderVenuelessCard() : null;
  }

  return (
    <View style={styles.container}>
      <MapView
        cameraTarget={map.cameraTarget}
        cameraAnimationMs={isReducedMotion ? 0 : CAMERA_ANIMATION_MS}
        colorScheme={isDark ? 'dark' : 'light'}
        markers={createMapMarkers(map, position)}
        circle={
          position && {
            center: position,
            radiusM: CHECK_IN_RADIUS_M,
            color: colors.pinOnline,
          }
        }
        bottomInset={cardHeight}
        onCameraIdle={map.handleCameraIdle}
        onPress={() => {
          Keyboard.dismiss();
          map.clearSelection();
        }}
        onLoadError={onLoadError}
      />
      <LinearGradient
        colors={[colors.background, withAlpha(colors.background, 0)]}
        style={styles.fade}
      />
      <View style={styles.overlay}>
        <View style={styles.top}>
          {map.isSearchCardOpen ? (
            renderSearchCard()
          ) : (
            <DiscoverNotices discover={discover} />
          )}
        </View>
        {homeArea.kind !== 'anywhere' && (
          <IconButton
            icon="crosshairs-gps"
            accessibilityLabel={t('discover.map.recenter')}
            onPress={discover.returnHome}
            style={styles.recenter}
          />
        )}
        <View
          style={styles.bottom}
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
          {!map.isSearchCardOpen && renderBottomCard()}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 36,
    pointerEvents: 'none',
  },
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  top: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  recenter: {
    alignSelf: 'flex-end',
    marginEnd: spacing.lg,
    marginBottom: spacing.md,
  },
  nearestButton: {alignSelf: 'center'},
  bottom: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});

import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {Place} from '../../api/types';
import {
  EmptyState,
  ErrorState,
  Icon,
  type IconName,
  OfflineState,
  PressableScale,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components';
import {selectLastPlace} from '../../features/discover/discoverSlice';
import type {PlaceSearch} from '../../features/discover/usePlaceSearch';
import {useAppSelector} from '../../store/hooks';
import {createThemedStyles, getTint, radii, spacing} from '../../theme';

const BADGE_SIZE = 40;
const SKELETON_WIDTHS = [150, 110, 170] as const;

type RowProps = {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
};

function ResultRow({icon, title, detail, onPress}: RowProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.badge}>
        <Icon name={icon} color="accentText" />
      </View>
      <View style={styles.text}>
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </PressableScale>
  );
}

function ResultsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton
            width={BADGE_SIZE}
            height={BADGE_SIZE}
            radius={radii.pill}
          />
          <Skeleton width={width} height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

type Props = {
  search: PlaceSearch;
  onSelectPlace: (place: Place) => void;
  /** Omitted while the patron's position is unknown. */
  onSelectNearMe?: () => void;
};

export function PlaceResults({search, onSelectPlace, onSelectNearMe}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lastPlace = useAppSelector(selectLastPlace);
  const {places, query, status} = search;

  if (status === 'offline') {
    return <OfflineState message={t('discover.places.offlineMessage')} />;
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('discover.places.errorTitle')}
        error={search.error}
        onRetry={search.retry}
      />
    );
  }
  if (status === 'ready' && places.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('discover.places.noMatchTitle', {query})}
        message={t('discover.places.noMatchMessage')}
      />
    );
  }

  const renderPlace = (place: Place, icon: IconName) => (
    <ResultRow
      key={`${place.name},${place.lat},${place.lng}`}
      icon={icon}
      title={place.name}
      detail={[place.region, place.countryCode].filter(Boolean).join(', ')}
      onPress={() => onSelectPlace(place)}
    />
  );

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {status === 'idle' ? (
        <>
          {onSelectNearMe && (
            <ResultRow
              icon="near-me"
              title={t('discover.places.nearMe')}
              detail={t('discover.places.nearMeDetail')}
              onPress={onSelectNearMe}
            />
          )}
          {lastPlace && <SectionHeader title={t('discover.places.recent')} />}
          {lastPlace && renderPlace(lastPlace, 'history')}
          <View style={styles.hint}>
            <Icon name="city-variant-outline" size={44} color="textMuted" />
            <Text color="textSecondary" align="center">
              {t('discover.places.hint')}
            </Text>
          </View>
        </>
      ) : (
        <>
          <SectionHeader title={t('discover.places.suggestions')} />
          {places.map(place => renderPlace(place, 'map-marker-outline'))}
          {places.length === 0 && <ResultsSkeleton />}
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingHorizontal: spacing.screen, paddingBottom: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.pinOnline).backgroundColor,
  },
  text: {flex: 1},
  hint: {alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxxl},
}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import type {Venue} from '../../../api/types';
import {Mark, PressableScale, Text} from '../../../components';
import type {VenueGroup} from '../../../features/discover/clusters';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  useTheme,
  withAlpha,
} from '../../../theme';

const PIN_SIZES = {online: 42, offline: 34, selected: 56};

function PinGlow({size}: {size: number}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 2 2" style={styles.glow}>
      <Defs>
        <RadialGradient id="pinGlow">
          <Stop offset={0.3} stopColor={colors.pinOnline} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.pinOnline} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={1} cy={1} r={1} fill="url(#pinGlow)" />
    </Svg>
  );
}

type PinProps = {
  venue: Venue;
  isSelected: boolean;
  hasLabel: boolean;
  onPress: () => void;
};

export function VenuePin({venue, isSelected, hasLabel, onPress}: PinProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const state = venue.online ? 'online' : 'offline';
  const size = PIN_SIZES[isSelected ? 'selected' : state];
  // The glow stays inside the marker's frame, which native maps may clip.
  const frameSize = Math.max(MIN_TOUCH_TARGET, Math.round(size * 1.25));

  return (
    <PressableScale
      aria-label={t(`discover.map.${state}Pin`, {name: venue.name})}
      aria-expanded={isSelected}
      onPress={onPress}
      style={styles.marker}>
      {hasLabel && (
        <View aria-hidden style={styles.label}>
          <Text
            variant="caption"
            weight="bold"
            color={venue.online ? 'text' : 'textMuted'}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.labelText}>
            {venue.name}
          </Text>
        </View>
      )}
      <View style={[styles.pin, {width: frameSize, height: frameSize}]}>
        {venue.online && <PinGlow size={frameSize} />}
        <Mark size={size} muted={!venue.online} />
      </View>
    </PressableScale>
  );
}

type ClusterProps = {group: VenueGroup; onPress: () => void};

/** Blue if any of its venues is online. */
export function VenueCluster({group, onPress}: ClusterProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const count = group.venues.length;
  const onlineCount = group.venues.filter(venue => venue.online).length;
  const color = onlineCount > 0 ? colors.accent : colors.pinOffline;

  return (
    <PressableScale
      aria-label={t('discover.map.cluster', {count, onlineCount})}
      accessibilityHint={
        group.expansionZoom === null ? undefined : t('discover.map.zoomHint')
      }
      onPress={onPress}
      style={[styles.clusterHalo, {backgroundColor: withAlpha(color, 0.3)}]}>
      <View style={[styles.cluster, {backgroundColor: color}]}>
        <Text weight="extraBold" color="onAccent" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      </View>
    </PressableScale>
  );
}

export function PositionDot() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('discover.map.ownPosition')}
      style={styles.dot}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  marker: {alignItems: 'center'},
  label: {
    maxWidth: 116,
    marginBottom: -6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  labelText: {fontSize: 11.5, lineHeight: 15},
  pin: {alignItems: 'center', justifyContent: 'flex-end'},
  glow: {position: 'absolute'},
  clusterHalo: {padding: 4, borderRadius: radii.pill},
  cluster: {
    minWidth: MIN_TOUCH_TARGET - 8,
    height: MIN_TOUCH_TARGET - 8,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.pinOnline,
    boxShadow: `0 1px 6px ${withAlpha(colors.pinOnline, 0.6)}`,
    pointerEvents: 'none',
  },
}));

import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Venue} from '../../api/types';
import {Cover, Icon, ModeTag, Tag, Text} from '../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  withAlpha,
} from '../../theme';

const COVER_TO_WINDOW_HEIGHT_RATIO = 0.34;
/** How far the text reaches up into the faded part of the cover. */
const TEXT_OVERLAP = 44;
const LONG_NAME_LENGTH = 28;

type Props = {venue: Venue};

export function useCoverHeight(): number {
  return Math.round(
    useWindowDimensions().height * COVER_TO_WINDOW_HEIGHT_RATIO,
  );
}

/** Fills the top of the screen and fades into the dark background. */
function FadedCover({venue}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const createFadeColor = (alpha: number) =>
    withAlpha(colors.background, alpha);
  return (
    <View style={[styles.fadedCover, {height: useCoverHeight()}]}>
      <Cover id={venue.id} muted={!venue.online} />
      {/* The upper stop keeps the status bar legible on any cover. */}
      <LinearGradient
        colors={[
          createFadeColor(0.6),
          createFadeColor(0),
          createFadeColor(0.1),
          createFadeColor(0.88),
          createFadeColor(1),
        ]}
        locations={[0, 0.28, 0.48, 0.84, 1]}
        style={styles.fade}
      />
    </View>
  );
}

/** For the light theme, whose dark status bar would be lost on a dark cover. */
function FramedCover({venue}: Props) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const height = useCoverHeight() - top - TEXT_OVERLAP;
  return (
    <View style={[styles.framedCover, {height, marginTop: top}]}>
      <Cover id={venue.id} muted={!venue.online} />
    </View>
  );
}

export function VenueHero({venue}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isDark} = useTheme();

  return (
    <View>
      {isDark ? <FadedCover venue={venue} /> : <FramedCover venue={venue} />}
      <View style={styles.text}>
        <View style={styles.tags}>
          <View style={styles.tagBackdrop}>
            {venue.online ? (
              <Tag dot tone="accent" label={t('venue.online')} />
            ) : (
              <Tag label={t('venue.offline')} />
            )}
          </View>
          <View style={styles.tagBackdrop}>
            <ModeTag mode={venue.mode} muted={!venue.online} />
          </View>
        </View>
        <Text
          role="heading"
          variant={venue.name.length > LONG_NAME_LENGTH ? 'title' : 'display'}>
          {venue.name}
        </Text>
        <View style={styles.address}>
          <Icon name="map-marker" size={18} color="textSecondary" />
          <Text selectable color="textSecondary" style={styles.addressLine}>
            {venue.addressLine}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  framedCover: {
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
  },
  fadedCover: {marginBottom: -TEXT_OVERLAP},
  // One point taller than the cover, whose edge would show as a hairline.
  fade: {position: 'absolute', top: 0, left: 0, right: 0, bottom: -1},
  text: {gap: 6, paddingHorizontal: spacing.screen},
  tags: {flexDirection: 'row', gap: spacing.sm},
  address: {flexDirection: 'row', alignItems: 'center', gap: 6},
  addressLine: {flexShrink: 1},
  // A tag's tint is translucent, and the cover must not show through it.
  tagBackdrop: {borderRadius: radii.tag, backgroundColor: colors.background},
}));

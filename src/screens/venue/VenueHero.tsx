import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Venue} from '../../api/types';
import {Cover, Icon, ModeTag, Tag, Text} from '../../components';
import {spacing, useTheme, withAlpha} from '../../theme';

const COVER_TO_WINDOW_HEIGHT_RATIO = 0.34;
/** How far the text reaches up into the faded part of the cover. */
const TEXT_OVERLAP = 44;
const LONG_NAME_LENGTH = 28;

export function useCoverHeight(): number {
  return useWindowDimensions().height * COVER_TO_WINDOW_HEIGHT_RATIO;
}

export function VenueHero({venue}: {venue: Venue}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const coverHeight = useCoverHeight();
  const fade = (alpha: number) => withAlpha(colors.background, alpha);

  return (
    <View>
      <View style={[styles.cover, {height: coverHeight}]}>
        <Cover id={venue.id} muted={!venue.online} />
        {/* The upper stop keeps the status bar legible on any cover. */}
        <LinearGradient
          colors={[fade(0.6), fade(0), fade(0.1), fade(0.88), fade(1)]}
          locations={[0, 0.28, 0.48, 0.84, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.tags}>
          {venue.online ? (
            <Tag dot tone="accent" label={t('venue.online')} />
          ) : (
            <Tag label={t('venue.offline')} />
          )}
          <ModeTag mode={venue.mode} muted={!venue.online} />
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

const styles = StyleSheet.create({
  cover: {overflow: 'hidden', marginBottom: -TEXT_OVERLAP},
  text: {gap: 6, paddingHorizontal: spacing.screen},
  tags: {flexDirection: 'row', gap: spacing.sm},
  address: {flexDirection: 'row', alignItems: 'center', gap: 6},
  addressLine: {flexShrink: 1},
});

import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {resolveApiUrl} from '../api/url';
import {useServices} from '../services/context';
import {Cover, getCoverRadius} from './cover/Cover';
import {getCoverColor} from './cover/design';
import {useReducedMotion} from './useReducedMotion';

const MAX_THUMBNAIL_SIZE = 96;
const FADE_DURATION_MS = 150;

export type ArtworkSource = {
  id: string;
  artworkUrl?: string | null;
  thumbnailUrl?: string | null;
  dominantColor?: string | null;
};

type Props = {
  track: ArtworkSource;
  size: number;
  radius?: number;
};

export function getTrackColor(track: ArtworkSource): string {
  return track.dominantColor ?? getCoverColor(track.id);
}

/** The track's image over its cover, which shows while it loads or if it fails. */
export function Artwork({track, size, radius = getCoverRadius(size)}: Props) {
  const {apiUrl} = useServices();
  const isReducedMotion = useReducedMotion();
  const url =
    (size <= MAX_THUMBNAIL_SIZE && track.thumbnailUrl) || track.artworkUrl;

  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        {width: size, height: size, borderRadius: radius},
      ]}>
      <Cover id={track.id} />
      {url ? (
        <Image
          accessibilityLabel=""
          source={resolveApiUrl(apiUrl, url)}
          cachePolicy="memory-disk"
          contentFit="cover"
          recyclingKey={track.id}
          transition={isReducedMotion ? 0 : FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {overflow: 'hidden'},
});

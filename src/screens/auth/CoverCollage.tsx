import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Cover, type CoverPattern} from '../../components';
import {spacing, useTheme, withAlpha} from '../../theme';

type Tile = [pattern: CoverPattern, paletteIndex: number];

/** Arranged so that no two neighbors share a pattern or a hue. */
const TILE_ROWS: Tile[][] = [
  [
    ['triangle', 9],
    ['rings', 2],
    ['waves', 4],
    ['quarterCircles', 0],
    ['sunset', 11],
  ],
  [
    ['waves', 0],
    ['sunset', 5],
    ['rings', 1],
    ['waves', 7],
    ['triangle', 10],
  ],
  [
    ['quarterCircles', 6],
    ['triangle', 2],
    ['sunset', 4],
    ['rings', 0],
    ['waves', 8],
  ],
  [
    ['sunset', 3],
    ['quarterCircles', 5],
    ['triangle', 1],
    ['quarterCircles', 9],
    ['rings', 7],
  ],
  [
    ['rings', 10],
    ['waves', 9],
    ['sunset', 11],
    ['waves', 0],
    ['triangle', 5],
  ],
];

const TILE_TO_WINDOW_WIDTH_RATIO = 0.345;

/** Fills its parent with tilted covers that fade into the background. */
export function CoverCollage() {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const tileSize = useWindowDimensions().width * TILE_TO_WINDOW_WIDTH_RATIO;
  const transparent = withAlpha(colors.background, 0);

  return (
    <View aria-hidden style={styles.collage}>
      <View style={styles.clip}>
        <View style={[styles.grid, {top: -tileSize * 0.55}]}>
          {TILE_ROWS.map((tiles, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {tiles.map(([pattern, paletteIndex], columnIndex) => (
                <Cover
                  key={columnIndex}
                  id={`${rowIndex}-${columnIndex}`}
                  pattern={pattern}
                  paletteIndex={paletteIndex}
                  size={tileSize}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      {/* Keeps the status bar legible. */}
      <LinearGradient
        colors={[
          withAlpha(colors.background, 0.92),
          withAlpha(colors.background, 0.74),
          transparent,
        ]}
        locations={[0, 0.34, 1]}
        style={[styles.topFade, {height: insets.top * 2.4}]}
      />
      <LinearGradient
        colors={[
          transparent,
          withAlpha(colors.background, 0.6),
          colors.background,
        ]}
        // A light fade washes colors out, so it starts lower.
        locations={isDark ? [0.42, 0.76, 0.99] : [0.66, 0.86, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {flex: 1},
  // Ends inside the opaque part of the fade, where its edge cannot show as a hairline.
  clip: {flex: 1, alignItems: 'center', marginBottom: 2, overflow: 'hidden'},
  grid: {
    position: 'absolute',
    gap: spacing.md,
    transform: [{rotate: '-12deg'}],
  },
  row: {flexDirection: 'row', gap: spacing.md},
  topFade: {position: 'absolute', top: 0, left: 0, right: 0},
});

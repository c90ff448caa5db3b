import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';

import {useTheme} from '../../theme';
import {getCoverDesign, getCoverPalette} from './design';
import {MUTED_DARK_PALETTE, MUTED_LIGHT_PALETTE} from './palettes';
import {type CoverPattern, coverPatterns} from './patterns';

const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 100 0)';

type Props = {
  id: string;
  /** Without a size the cover fills its parent, cropped to the parent's shape. */
  size?: number;
  radius?: number;
  muted?: boolean;
  pattern?: CoverPattern;
  paletteIndex?: number;
};

export function getCoverRadius(size: number): number {
  return Math.min(24, Math.round(size * 0.2));
}

/** Geometric art that is the same for one `id` on every phone. */
export const Cover = memo(function Cover({
  id,
  size,
  radius = getCoverRadius(size ?? 0),
  muted = false,
  pattern,
  paletteIndex,
}: Props) {
  const {isDark} = useTheme();
  const design = getCoverDesign(id);
  const Pattern = coverPatterns[pattern ?? design.pattern];
  const mutedPalette = isDark ? MUTED_DARK_PALETTE : MUTED_LIGHT_PALETTE;
  const colorPalette =
    paletteIndex === undefined ? design.palette : getCoverPalette(paletteIndex);
  const palette = muted ? mutedPalette : colorPalette;

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        size === undefined
          ? StyleSheet.absoluteFill
          : {width: size, height: size},
        {borderRadius: radius, backgroundColor: palette.background},
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice">
        <G transform={design.isMirrored ? MIRROR_TRANSFORM : undefined}>
          <Pattern {...palette} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: {overflow: 'hidden'},
});

import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {darkColors, useTheme} from '../theme';

const VIEW_WIDTH = 38;
const VIEW_HEIGHT = 50;
const PIN_PATH =
  'M19 0C8.5 0 0 8.4 0 18.8c0 11.4 11.2 22.6 17.4 30.4a2 2 0 0 0 3.2 0C26.8 41.4 38 30.2 38 18.8 38 8.4 29.5 0 19 0Z';
const CENTER = {cx: 19, cy: 19};

type Props = {
  /** The height. The pin's tip is at the bottom center. */
  size: number;
  muted?: boolean;
};

/** A map pin holding a record: the logo, and a venue's pin on the map. */
export function Mark({size, muted = false}: Props) {
  const {colors} = useTheme();
  const recordColor = darkColors.background;

  return (
    <View aria-hidden>
      <Svg
        width={(size * VIEW_WIDTH) / VIEW_HEIGHT}
        height={size}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path
          d={PIN_PATH}
          fill={muted ? colors.pinOffline : colors.pinOnline}
        />
        <Circle {...CENTER} r={13} fill={recordColor} />
        <Circle
          {...CENTER}
          r={9.2}
          fill="none"
          stroke={colors.onAccent}
          strokeOpacity={0.3}
          strokeWidth={0.9}
        />
        <Circle {...CENTER} r={4.8} fill={colors.onAccent} />
        <Circle {...CENTER} r={1.4} fill={recordColor} />
      </Svg>
    </View>
  );
}

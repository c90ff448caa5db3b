import {useId} from 'react';
import {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import type {CoverPalette} from './palettes';

// Patterns are drawn on a 100 by 100 canvas. Shapes of one color share a path,
// so a cover costs a list row at most three native shapes.

function buildWavePath(y: number): string {
  return `M-12 ${y + 2}C6 ${y - 11} 26 ${y - 10} 48 ${y}S90 ${y + 11} 112 ${y - 2}`;
}

/** Each ring's center drifts down and left as its radius grows. */
function buildRingPath(radius: number): string {
  const left = 66 - radius * 1.3;
  const centerY = 32 + radius * 0.34;
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${left} ${centerY}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

const WAVES_PATH = [16, 26, 36, 56, 66, 76, 86].map(buildWavePath).join('');
const HIGHLIGHTED_WAVE_PATH = buildWavePath(46);
const ODD_RINGS_PATH = [7, 27, 47, 67].map(buildRingPath).join('');
const EVEN_RINGS_PATH = [17, 37, 57].map(buildRingPath).join('');
const SUNSET_STRIPES_PATH = [0, 1, 2, 3, 4]
  .map(index => `M14 ${53 + index * 5.9}h72v${1.2 + index * 0.55}H14Z`)
  .join('');

function Waves({primary, secondary}: CoverPalette) {
  return (
    <>
      <Path d={WAVES_PATH} fill="none" stroke={primary} strokeWidth={4} />
      <Path
        d={HIGHLIGHTED_WAVE_PATH}
        fill="none"
        stroke={secondary}
        strokeWidth={4}
      />
    </>
  );
}

function Sunset({background, primary, secondary}: CoverPalette) {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={secondary} />
          <Stop offset={0.85} stopColor={primary} />
        </LinearGradient>
      </Defs>
      <Circle cx={50} cy={51} r={32} fill={`url(#${gradientId})`} />
      <Path d={SUNSET_STRIPES_PATH} fill={background} />
    </>
  );
}

function Rings({primary, secondary}: CoverPalette) {
  return (
    <>
      <Path d={ODD_RINGS_PATH} fill="none" stroke={primary} strokeWidth={4.2} />
      <Path
        d={EVEN_RINGS_PATH}
        fill="none"
        stroke={secondary}
        strokeWidth={4.2}
      />
    </>
  );
}

function Triangle({primary, secondary}: CoverPalette) {
  return (
    <>
      <Path d="M50 13 98 100H2Z" fill={primary} />
      <Circle cx={50} cy={68} r={15} fill={secondary} />
    </>
  );
}

function QuarterCircles({primary, secondary}: CoverPalette) {
  return (
    <>
      <Path
        d="M0 0H50A50 50 0 0 1 0 50ZM100 100H50A50 50 0 0 1 100 50Z"
        fill={primary}
      />
      <Circle cx={50} cy={50} r={13} fill={secondary} />
    </>
  );
}

export const coverPatterns = {
  waves: Waves,
  sunset: Sunset,
  rings: Rings,
  triangle: Triangle,
  quarterCircles: QuarterCircles,
};

export type CoverPattern = keyof typeof coverPatterns;

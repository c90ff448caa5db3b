import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {darkColors, radii} from '../theme';
import {Icon} from './Icon';

/** The light theme's `credit` is a brown for text; the coin is gold in both themes. */
export const COIN_COLOR = darkColors.credit;

const COIN_GRADIENT = ['#FFD884', COIN_COLOR, '#E59E28'] as const;

export function Coin({size}: {size: number}) {
  return (
    <LinearGradient
      colors={COIN_GRADIENT}
      start={{x: 0.2, y: 0}}
      end={{x: 0.8, y: 1}}
      style={[styles.coin, {width: size, height: size}]}>
      <Icon name="star-four-points" size={size * 0.56} style={styles.star} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  coin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  star: {color: '#33240A'},
});

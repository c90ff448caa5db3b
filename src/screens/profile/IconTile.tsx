import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../components';
import {
  getToneTint,
  radii,
  type Tone,
  toneColorNames,
  useTheme,
} from '../../theme';
import {ARTWORK_SIZE} from './RequestRow';

/** Takes the place of artwork in a history row that has none. */
export function IconTile({icon, tone}: {icon: IconName; tone: Tone}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.tile, getToneTint(colors, tone)]}>
      <Icon name={icon} size={24} color={toneColorNames[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
  },
});

import {View} from 'react-native';

import {
  createThemedStyles,
  getToneTint,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../theme';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

type Props = {label: string; selected: boolean; onPress: () => void};

/** One choice in a row of mutually exclusive filters. */
export function Chip({label, selected, onPress}: Props) {
  const styles = useStyles();

  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          weight="bold"
          color={selected ? 'accentText' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: 15,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {...getToneTint(colors, 'accent'), borderColor: colors.accent},
  label: {fontSize: 14, lineHeight: 18},
}));

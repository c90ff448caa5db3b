import {View} from 'react-native';

import {createThemedStyles, MIN_TOUCH_TARGET, radii, spacing} from '../theme';
import {PressableScale} from './PressableScale';
import {TAB_ROLE} from './tabRole';
import {Text} from './Text';

type Props<Value extends string> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role={TAB_ROLE}
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="caption"
                weight="bold"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: {minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs},
  segment: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.accent},
}));

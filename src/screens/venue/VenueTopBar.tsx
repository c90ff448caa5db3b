import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, Text} from '../../components';
import {createThemedStyles, MIN_TOUCH_TARGET, spacing} from '../../theme';
import {useCoverHeight} from './VenueHero';

const FADE_DISTANCE = 40;

type Props = {
  title: string | undefined;
  scrollOffset: Animated.Value;
  onBack: () => void;
};

/** Floats over the cover, and turns solid before text scrolls under the status bar. */
export function VenueTopBar({title, scrollOffset, onBack}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const solidOffset = useCoverHeight() - paddingTop - MIN_TOUCH_TARGET;
  const opacity = scrollOffset.interpolate({
    inputRange: [solidOffset - FADE_DISTANCE, solidOffset],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.bar, {paddingTop}]}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, {opacity, paddingTop}]}>
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('common.back')}
        onPress={onBack}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingStart: spacing.screen + MIN_TOUCH_TARGET + spacing.md,
    paddingEnd: spacing.screen,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));

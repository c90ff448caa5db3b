import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createThemedStyles,
  getToneTint,
  radii,
  spacing,
  type Tone,
  toneColorNames,
  useTheme,
} from '../theme';
import {Text} from './Text';

type TagProps = {
  label: string;
  tone?: Tone;
  /** White on the accent color, whatever the tone. */
  solid?: boolean;
  dot?: boolean;
};

export function Tag({
  label,
  tone = 'neutral',
  solid = false,
  dot = false,
}: TagProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = solid ? 'onAccent' : toneColorNames[tone];
  const toneStyle =
    tone === 'neutral'
      ? styles.outlined
      : {backgroundColor: getToneTint(colors, tone).backgroundColor};

  return (
    <View style={[styles.tag, solid ? styles.solid : toneStyle]}>
      {dot && <View style={[styles.dot, {backgroundColor: colors[color]}]} />}
      <Text
        variant="overline"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

type ModeTagProps = {
  mode: 'free' | 'paid';
  muted?: boolean;
};

export function ModeTag({mode, muted = false}: ModeTagProps) {
  const {t} = useTranslation();
  const tone = mode === 'free' ? 'success' : 'credit';

  return <Tag label={t(`common.${mode}`)} tone={muted ? 'neutral' : tone} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  outlined: {
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  solid: {backgroundColor: colors.accent},
  dot: {width: 5, height: 5, borderRadius: radii.pill},
  label: {letterSpacing: 0.8},
}));

import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeightName,
  type TextVariant,
  typography,
  useTheme,
} from '../theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
  /** Gives digits one width, so that a changing number does not shift. */
  tabular?: boolean;
};

// Large type grows less than body text, as in the system's own text styles.
const maxFontScales: Record<TextVariant, number> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
  item: 2,
  body: 2,
  caption: 2,
  overline: 2,
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});

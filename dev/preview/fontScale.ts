import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** In react-native-web, Text and TextInput are `forwardRef` objects. */
type WebTextComponent = {render(props: TextProps, ref: unknown): ReactNode};

/**
 * Emulates the system's text size setting, which react-native-web lacks: it reports a
 * `fontScale` of 1 and ignores `maxFontSizeMultiplier`. Call it before the app renders.
 */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [style, scaledStyle]};
}

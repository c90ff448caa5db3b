import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {fonts, useTheme} from '../theme';

// Each weight is a font family of its own.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: {fontFamily: fonts.medium, fontWeight: 'normal'},
  medium: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
  bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
  heavy: {fontFamily: fonts.extraBold, fontWeight: 'normal'},
};

export function useNavigationTheme(): Theme {
  const {colors, isDark} = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: NAVIGATION_FONTS,
    }),
    [colors, isDark],
  );
}

import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {createThemedStyles, fonts, radii, spacing, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

/** The API refuses a longer query. */
const MAX_QUERY_LENGTH = 100;

type Props = Omit<TextInputProps, 'style' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function SearchField({
  icon = 'magnify',
  style,
  onFocus,
  ...inputProps
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentText}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <Icon
        name={icon}
        color={isFocused ? 'accentText' : 'textMuted'}
        style={styles.icon}
      />
      {inputProps.value !== '' && (
        <IconButton
          plain
          icon="close-circle"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accentText},
  // The icon overlays the input, so that a tap on it focuses the field.
  icon: {position: 'absolute', start: 13, pointerEvents: 'none'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingStart: 41,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** A header stays on screen, so it grows less than the content, as the system's bars do. */
const MAX_FONT_SCALE = 1.3;

type Props = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  backIcon?: 'chevron-left' | 'close';
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'chevron-left',
  trailing,
}: Props) {
  const {t} = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        accessibilityLabel={t(
          backIcon === 'close' ? 'common.close' : 'common.back',
        )}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  titles: {flex: 1},
});

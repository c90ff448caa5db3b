import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {
  getToneTint,
  radii,
  spacing,
  type Tone,
  toneColorNames,
  useTheme,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {type Action, TextLink} from './TextLink';

type BannerTone = 'info' | 'success' | 'warning' | 'danger';

export type BannerProps = {
  tone: BannerTone;
  title: string;
  message?: string;
  /** Truncates a message that quotes a name of any length. */
  messageLineCount?: number;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

const appearances: Record<BannerTone, {tone: Tone; icon: IconName}> = {
  info: {tone: 'accent', icon: 'information'},
  success: {tone: 'success', icon: 'check-circle'},
  warning: {tone: 'credit', icon: 'alert'},
  danger: {tone: 'danger', icon: 'alert-circle'},
};

export function Banner({
  tone,
  title,
  message,
  messageLineCount,
  icon,
  action,
  onDismiss,
  style,
}: BannerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const appearance = appearances[tone];
  const color = toneColorNames[appearance.tone];

  return (
    <View style={[styles.banner, getToneTint(colors, appearance.tone), style]}>
      <Icon name={icon ?? appearance.icon} size={22} color={color} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.text}>
          <Text weight="bold" style={styles.title}>
            {title}
          </Text>
          {message ? (
            <Text
              variant="caption"
              weight="medium"
              numberOfLines={messageLineCount}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <TextLink {...action} color={color} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          plain
          icon="close"
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  content: {flex: 1},
  text: {gap: 1},
  title: {fontSize: 14, lineHeight: 19},
  // Negative margins keep the 44-point targets from inflating the banner.
  action: {alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -11},
  dismiss: {margin: -11},
});

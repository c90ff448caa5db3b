import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getToneTint, radii, spacing, toneColorNames, useTheme} from '../theme';
import {AnnouncedBanner} from './AnnouncedBanner';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Sheet} from './Sheet';
import {Text} from './Text';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onDismiss: () => void;
  onClosed?: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  errorMessage,
  onConfirm,
  onDismiss,
  onClosed,
  children,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const tone = destructive ? 'danger' : 'accent';

  return (
    <Sheet
      visible={visible}
      dismissible={!loading}
      onDismiss={onDismiss}
      onClosed={onClosed}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="ghost"
            disabled={loading}
            onPress={onDismiss}
          />
        </>
      }>
      {icon && (
        <View style={[styles.iconCircle, getToneTint(colors, tone)]}>
          <Icon name={icon} size={28} color={toneColorNames[tone]} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
      {errorMessage ? (
        <AnnouncedBanner tone="danger" title={errorMessage} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: {gap: 6, marginBottom: spacing.xs},
});

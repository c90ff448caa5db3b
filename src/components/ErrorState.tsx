import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {getErrorMessage} from '../i18n';
import {EmptyState} from './EmptyState';

type Props = {
  error?: unknown;
  title?: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ErrorState({error, title, onRetry, style}: Props) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title ?? t('errors.loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
      style={style}
    />
  );
}

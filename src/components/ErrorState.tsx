import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../i18n';
import {EmptyState} from './EmptyState';

type Props = {
  error: unknown;
  title: string;
  onRetry: () => void;
};

export function ErrorState({error, title, onRetry}: Props) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components';
import {locationPromptDismissed} from '../../features/discover/discoverSlice';
import {requestPosition} from '../../features/discover/locationSlice';
import {useAppDispatch} from '../../store/hooks';

/** Gives the reason before the system's dialog, which iOS shows only once. */
export function LocationPrompt() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="near-me"
      title={t('discover.prompt.title')}
      message={t('discover.prompt.message')}
      action={{
        label: t('discover.prompt.allow'),
        variant: 'primary',
        onPress: () => dispatch(requestPosition()),
      }}
      secondaryAction={{
        label: t('discover.prompt.dismiss'),
        onPress: () => dispatch(locationPromptDismissed()),
      }}
    />
  );
}

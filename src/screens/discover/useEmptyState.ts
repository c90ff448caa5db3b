import {useTranslation} from 'react-i18next';

import type {Action, IconName} from '../../components';
import {getEmptyMessage} from '../../features/discover/emptyMessages';
import type {Discover} from '../../features/discover/useDiscover';

export type EmptyStateContent = {
  title: string;
  message: string;
  icon?: IconName;
  action?: Action;
};

type Handlers = {onClearSearch: () => void; onSearchArea: () => void};

/** The explanation and next step that the list and the map show without venues. */
export function useEmptyState(
  discover: Discover,
  {onClearSearch, onSearchArea}: Handlers,
): EmptyStateContent | null {
  const {t} = useTranslation();
  const emptyMessage = getEmptyMessage(discover);
  if (!emptyMessage) {
    return null;
  }

  const {kind, ...text} = emptyMessage;
  switch (kind) {
    case 'offline':
      return {...text, icon: 'cloud-off-outline'};
    case 'failed':
      return {
        ...text,
        icon: 'cloud-alert-outline',
        action: {
          label: t('common.retry'),
          onPress: discover.areaVenues.refresh,
        },
      };
    case 'noMatch':
      return {
        ...text,
        icon: 'magnify',
        action: {label: t('common.clearSearch'), onPress: onClearSearch},
      };
    case 'noVenues':
      return {
        ...text,
        action: {label: t('discover.empty.action'), onPress: onSearchArea},
      };
  }
}

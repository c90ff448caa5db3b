import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components';
import {useServices} from '../../../services/context';
import {selectIsOffline} from '../../../store/deviceSlice';
import {useAppSelector} from '../../../store/hooks';
import {MapContent, type MapContentProps} from './MapContent';

type Props = Omit<MapContentProps, 'MapView' | 'onLoadError'>;

/** The map, or the way to the list when there is no access token or no style. */
export function VenueMap(props: Props) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  // A map that failed for lack of a connection loads again when it returns.
  const isOffline = useAppSelector(selectIsOffline);
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    setHasLoadFailed(hasLoadFailed && isOffline);
  }

  if (MapView && !hasLoadFailed) {
    return (
      <MapContent
        {...props}
        MapView={MapView}
        onLoadError={() => setHasLoadFailed(true)}
      />
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title={t('discover.map.unavailableTitle')}
      message={t('discover.map.unavailableMessage')}
      action={{
        label: t('discover.map.showList'),
        variant: 'primary',
        onPress: props.onShowList,
      }}
      secondaryAction={
        hasLoadFailed
          ? {label: t('common.retry'), onPress: () => setHasLoadFailed(false)}
          : undefined
      }
    />
  );
}

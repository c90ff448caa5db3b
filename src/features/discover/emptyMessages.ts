import {getErrorMessage, i18n} from '../../i18n';
import type {Area} from './areas';
import type {Discover} from './useDiscover';

type EmptyMessage = {
  kind: 'offline' | 'failed' | 'noMatch' | 'noVenues';
  title: string;
  message: string;
};

function getNoVenuesTitle(area: Area): string {
  if (area.kind === 'place') {
    return i18n.t('discover.empty.placeTitle', {name: area.place.name});
  }
  return area.kind === 'map'
    ? i18n.t('discover.empty.areaTitle')
    : i18n.t('discover.empty.nearbyTitle');
}

/** Why Discover has no venue to show; null while it has some or is loading. */
export function getEmptyMessage({
  area,
  areaVenues,
  search,
  venues,
}: Discover): EmptyMessage | null {
  if (venues.length > 0 || search.isPending) {
    return null;
  }
  if (areaVenues.status === 'failed') {
    return areaVenues.isOffline
      ? {
          kind: 'offline',
          title: i18n.t('common.offlineTitle'),
          message: i18n.t('discover.empty.offlineMessage'),
        }
      : {
          kind: 'failed',
          title: i18n.t('discover.empty.errorTitle'),
          message: getErrorMessage(areaVenues.error),
        };
  }
  if (search.query) {
    return {
      kind: 'noMatch',
      title: i18n.t('discover.search.noMatchTitle', {query: search.query}),
      message: search.isLocalOnly
        ? i18n.t('discover.search.noCachedMatchMessage')
        : i18n.t('discover.search.noMatchMessage'),
    };
  }
  if (areaVenues.status === 'loading') {
    return null;
  }
  return {
    kind: 'noVenues',
    title: getNoVenuesTitle(area),
    message: i18n.t('discover.empty.message'),
  };
}

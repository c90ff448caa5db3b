import {isSameDay} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Button, OfflineBanner} from '../../components';
import {requestPosition} from '../../features/discover/locationSlice';
import type {Discover} from '../../features/discover/useDiscover';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {createThemedStyles, radii} from '../../theme';
import {formatClockTime, formatPastTime} from '../../utils/format';

type Props = {discover: Discover};

function StaleBanner({discover, staleSinceMs}: Props & {staleSinceMs: number}) {
  const {t} = useTranslation();
  const {isOffline, refresh} = discover.areaVenues;
  const {nowMs} = discover.summaryContext;
  const time = isSameDay(staleSinceMs, nowMs)
    ? formatClockTime(staleSinceMs)
    : formatPastTime(staleSinceMs, nowMs);

  return isOffline ? (
    <OfflineBanner message={t('discover.stale.offlineMessage', {time})} />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t('discover.stale.errorTitle')}
      message={t('discover.stale.errorMessage', {time})}
      action={{label: t('common.retry'), onPress: refresh}}
    />
  );
}

function LocationBanner({discover: {area, locationStatus}}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {location} = useServices();
  if (locationStatus === 'locating' || locationStatus === 'located') {
    return null;
  }

  const locatePatron = () => dispatch(requestPosition());
  const actions = {
    unrequested: {label: t('discover.prompt.allow'), onPress: locatePatron},
    timeout: {label: t('common.retry'), onPress: locatePatron},
    denied: {
      label: t('common.openSettings'),
      onPress: () => location.openSettings('permission'),
    },
    servicesOff: {
      label: t('common.openSettings'),
      onPress: () => location.openSettings('locationServices'),
    },
  };
  return (
    <Banner
      tone="info"
      icon="map-marker-off-outline"
      title={t(`discover.location.${locationStatus}Title`)}
      message={
        area.kind === 'place'
          ? t('discover.location.placeMessage', {name: area.place.name})
          : t('discover.location.anywhereMessage')
      }
      action={actions[locationStatus]}
    />
  );
}

function ReturnHomeButton({discover: {homeArea, returnHome}}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();

  function getLabel(): string {
    if (homeArea.kind === 'place') {
      return t('discover.area.backToPlace', {name: homeArea.place.name});
    }
    return homeArea.kind === 'device'
      ? t('discover.area.backToDevice')
      : t('discover.area.backToAnywhere');
  }

  return (
    <Button
      size="small"
      variant="secondary"
      icon="arrow-u-left-top"
      label={getLabel()}
      onPress={returnHome}
      style={styles.returnButton}
    />
  );
}

/** What makes the venues shown differ from "live, and near the patron". */
export function DiscoverNotices({discover}: Props) {
  const styles = useStyles();
  const {staleSinceMs} = discover.areaVenues;
  return (
    <View style={styles.notices}>
      <View style={styles.bannerBackdrop}>
        {staleSinceMs === null ? (
          <LocationBanner discover={discover} />
        ) : (
          <StaleBanner discover={discover} staleSinceMs={staleSinceMs} />
        )}
      </View>
      {discover.isAwayFromHome && staleSinceMs === null && (
        <ReturnHomeButton discover={discover} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  notices: {pointerEvents: 'box-none'},
  // A banner's tint is translucent, and the map must not show through it.
  bannerBackdrop: {
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  returnButton: {alignSelf: 'center'},
}));

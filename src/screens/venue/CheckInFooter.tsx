import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Venue} from '../../api/types';
import {
  Banner,
  Button,
  Icon,
  type IconName,
  OfflineBanner,
  Text,
} from '../../components';
import {
  CHECK_IN_RADIUS_M,
  formatOutOfRangeDistance,
  type Proximity,
} from '../../features/venue/proximity';
import {useCheckIn} from '../../features/venue/useCheckIn';
import {
  formatVenueStatus,
  getOfflineReason,
} from '../../features/venue/venueStatus';
import {type ColorName, spacing} from '../../theme';
import {formatDistance} from '../../utils/format';
import {CheckInProblemBanner} from './CheckInProblemBanner';

type HintProps = {icon: IconName; color: ColorName; text: string};

function Hint({icon, color, text}: HintProps) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.hintText}>
        {text}
      </Text>
    </View>
  );
}

function ProximityHint({proximity}: {proximity: Proximity | null}) {
  const {t} = useTranslation();
  const radius = formatDistance(CHECK_IN_RADIUS_M);

  if (proximity?.kind === 'inRange') {
    const distance = formatDistance(proximity.distanceM);
    const text = t('venue.checkIn.inRange', {distance});
    return <Hint icon="check-circle" color="success" text={text} />;
  }
  const text =
    proximity?.kind === 'tooFar'
      ? t('venue.checkIn.outOfRange', {
          distance: formatOutOfRangeDistance(proximity.distanceM),
          radius,
        })
      : t('venue.checkIn.unknownRange', {radius});
  return <Hint icon="walk" color="textSecondary" text={text} />;
}

type Props = {venue: Venue; isDeviceOffline: boolean; nowMs: number};

export function CheckInFooter({venue, isDeviceOffline, nowMs}: Props) {
  const {t} = useTranslation();
  const controls = useCheckIn(venue);
  // Enlarged text or a long name must not push the button off the screen.
  const maxStatusHeight = useWindowDimensions().height * 0.4;
  const {otherVenueName, phase, problem} = controls;

  if (controls.isCheckedInHere && venue.online && phase === 'idle') {
    return (
      <>
        <Hint
          icon="check-circle"
          color="success"
          text={t('venue.checkIn.here')}
        />
        <Button
          label={t('venue.checkIn.openLive')}
          onPress={controls.openLive}
        />
      </>
    );
  }

  function renderStatus() {
    if (isDeviceOffline) {
      return (
        <OfflineBanner message={t('venue.checkIn.deviceOfflineMessage')} />
      );
    }
    if (!venue.online) {
      const reason = getOfflineReason(venue, nowMs);
      const isTemporary = reason === 'temporarilyOffline';
      return (
        <Banner
          tone={isTemporary ? 'warning' : 'info'}
          icon={isTemporary ? 'speaker-off' : 'clock-outline'}
          title={formatVenueStatus(venue, nowMs)}
          message={t(`venue.offlineMessage.${reason}`)}
        />
      );
    }
    if (problem) {
      return <CheckInProblemBanner problem={problem} venueName={venue.name} />;
    }
    return (
      <>
        {otherVenueName !== undefined && (
          <Banner
            tone="info"
            icon="swap-horizontal"
            title={t('venue.checkIn.elsewhereTitle', {name: otherVenueName})}
            message={t('venue.checkIn.elsewhereMessage')}
          />
        )}
        <ProximityHint proximity={controls.proximity} />
      </>
    );
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={{maxHeight: maxStatusHeight}}
        contentContainerStyle={styles.status}>
        {renderStatus()}
      </ScrollView>
      <Button
        label={t(`venue.checkIn.${phase === 'idle' ? 'action' : phase}`)}
        loading={phase !== 'idle'}
        disabled={isDeviceOffline || !venue.online}
        onPress={controls.checkIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {gap: spacing.sm},
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 2,
  },
  hintText: {flexShrink: 1},
});

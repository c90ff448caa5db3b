import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import type {CheckInProblem} from '../../features/venue/checkIn';
import {
  CHECK_IN_RADIUS_M,
  formatOutOfRangeDistance,
} from '../../features/venue/proximity';
import {getErrorMessage} from '../../i18n';
import {useServices} from '../../services/context';
import {formatDistance} from '../../utils/format';

type Props = {problem: CheckInProblem; venueName: string};

export function CheckInProblemBanner({problem, venueName}: Props) {
  const {t} = useTranslation();
  const {location} = useServices();

  if (problem.kind === 'tooFar') {
    return (
      <Banner
        tone="danger"
        icon="map-marker-distance"
        title={t('venue.problem.tooFarTitle', {
          distance: formatOutOfRangeDistance(problem.distanceM),
        })}
        message={t('venue.problem.tooFarMessage', {
          radius: formatDistance(CHECK_IN_RADIUS_M),
          name: venueName,
        })}
      />
    );
  }
  if (problem.kind === 'request') {
    return (
      <Banner
        tone="danger"
        title={t('venue.problem.requestTitle')}
        message={getErrorMessage(problem.error)}
      />
    );
  }

  const {kind} = problem;
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () =>
      location.openSettings(
        kind === 'servicesOff' ? 'locationServices' : 'permission',
      ),
  };
  return (
    <Banner
      tone="danger"
      icon={
        kind === 'denied' || kind === 'servicesOff'
          ? 'map-marker-off-outline'
          : 'crosshairs-question'
      }
      title={t(`venue.problem.${kind}Title`)}
      message={t(`venue.problem.${kind}Message`)}
      action={kind === 'timeout' ? undefined : settingsAction}
    />
  );
}

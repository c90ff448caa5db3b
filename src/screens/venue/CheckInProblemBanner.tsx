import {useTranslation} from 'react-i18next';

import {AnnouncedBanner, type IconName} from '../../components';
import type {CheckInProblem} from '../../features/venue/checkIn';
import {describeProblem} from '../../features/venue/problemMessages';
import {useServices} from '../../services/context';
import type {SettingsPage} from '../../services/location';

const PRESENTATIONS: Record<
  CheckInProblem['kind'],
  {icon: IconName; settingsPage?: SettingsPage}
> = {
  denied: {icon: 'map-marker-off-outline', settingsPage: 'permission'},
  servicesOff: {
    icon: 'map-marker-off-outline',
    settingsPage: 'locationServices',
  },
  approximate: {icon: 'crosshairs-question', settingsPage: 'permission'},
  timeout: {icon: 'crosshairs-question'},
  tooFar: {icon: 'map-marker-distance'},
  request: {icon: 'alert-circle'},
};

type Props = {problem: CheckInProblem; venueName: string};

export function CheckInProblemBanner({problem, venueName}: Props) {
  const {t} = useTranslation();
  const {location} = useServices();
  const {icon, settingsPage} = PRESENTATIONS[problem.kind];
  const {title, message} = describeProblem(problem, venueName);

  return (
    <AnnouncedBanner
      tone="danger"
      icon={icon}
      title={title}
      message={message}
      action={
        settingsPage && {
          label: t('common.openSettings'),
          onPress: () => location.openSettings(settingsPage),
        }
      }
    />
  );
}

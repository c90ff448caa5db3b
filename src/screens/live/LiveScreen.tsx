import {useTranslation} from 'react-i18next';

import {EmptyState, Screen} from '../../components';
import {selectCheckInEnd} from '../../features/live/activitySlice';
import {createVenueAnnouncement} from '../../features/live/announcements';
import {selectConnectionStatus} from '../../features/live/connectionSlice';
import {useLive} from '../../features/live/useLive';
import type {TabScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {CheckedInView} from './CheckedInView';
import {CheckInEndedView} from './CheckInEndedView';

export function LiveScreen({navigation}: TabScreenProps<'Live'>) {
  const {t} = useTranslation();
  const {checkIn, snapshot} = useLive();
  const checkInEnd = useAppSelector(selectCheckInEnd);
  const isSnapshotConfirmed = useAppSelector(
    state => selectConnectionStatus(state) !== 'connecting',
  );

  // The snapshot reports the venue offline before /me reports the end of the check-in.
  if (checkIn && isSnapshotConfirmed && snapshot?.online === false) {
    return (
      <CheckInEndedView
        end={createVenueAnnouncement('venueOffline', checkIn)}
      />
    );
  }
  if (checkIn) {
    return <CheckedInView key={checkIn.id} checkIn={checkIn} />;
  }
  if (checkInEnd) {
    return <CheckInEndedView end={checkInEnd} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="album"
        title={t('live.notCheckedIn.title')}
        message={t('live.notCheckedIn.message')}
        action={{
          label: t('live.notCheckedIn.action'),
          variant: 'primary',
          onPress: () => navigation.navigate('Discover'),
        }}
      />
    </Screen>
  );
}

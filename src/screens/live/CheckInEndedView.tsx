import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, Screen} from '../../components';
import {
  announcementDismissed,
  checkInEndDismissed,
  selectAnnouncements,
} from '../../features/live/activitySlice';
import type {VenueAnnouncement} from '../../features/live/announcements';
import {useOfflineRejections} from '../../features/live/useOfflineRejections';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {CancelledRequests} from './CancelledRequests';
import {truncateName} from './truncateName';

export function CheckInEndedView({end}: {end: VenueAnnouncement}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {id, kind, venueId} = end;
  const venueName = truncateName(end.venueName);
  const rejections = useOfflineRejections(venueId);
  const isExpired = kind === 'checkInExpired';
  const isFocused = useIsFocused();
  const hasBanner = useAppSelector(state =>
    selectAnnouncements(state).some(announcement => announcement.id === id),
  );

  // This view says the same as the banner.
  useEffect(() => {
    if (isFocused && hasBanner) {
      dispatch(announcementDismissed(id));
    }
  }, [dispatch, hasBanner, id, isFocused]);

  function findVenue(): void {
    navigation.navigate('Tabs', {screen: 'Discover'});
    dispatch(checkInEndDismissed());
  }

  return (
    <Screen
      footer={
        <>
          {isExpired && (
            <Button
              label={t('live.checkInExpired.action')}
              onPress={() => navigation.navigate('Venue', {venueId})}
            />
          )}
          <Button
            label={t('live.findAnotherVenue')}
            variant={isExpired ? 'ghost' : 'primary'}
            onPress={findVenue}
          />
        </>
      }>
      <EmptyState
        icon={isExpired ? 'timer-sand-complete' : undefined}
        title={t(`live.${kind}.title`, {venueName})}
        message={t(`live.${kind}.message`, {venueName})}>
        {rejections.length > 0 && <CancelledRequests requests={rejections} />}
      </EmptyState>
    </Screen>
  );
}

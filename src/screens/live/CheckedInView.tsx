import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {CheckIn} from '../../api/types';
import {
  Button,
  ErrorState,
  getCoverColor,
  getTrackColor,
  OfflineState,
  Screen,
} from '../../components';
import {useCheckOut} from '../../features/live/useCheckOut';
import {useLive} from '../../features/live/useLive';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {brightenColor} from './brightenColor';
import {CheckOutSheet} from './CheckOutSheet';
import {LiveHeader} from './LiveHeader';
import {LiveSkeleton} from './LiveSkeleton';
import {OwnWaitHint} from './OwnWaitHint';
import {StaleBanner} from './StaleBanner';
import {UpNextList} from './UpNextList';

export function CheckedInView({checkIn}: {checkIn: CheckIn}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {snapshot, isStale} = useLive();
  const checkOut = useCheckOut();
  const {venueId, venueName} = checkIn;
  const track = snapshot?.nowPlaying?.track;

  return (
    <Screen
      tint={brightenColor(
        track ? getTrackColor(track) : getCoverColor(venueId),
      )}
      footer={
        snapshot && (
          <>
            {!isStale && <OwnWaitHint snapshot={snapshot} />}
            <Button
              label={t('live.browse')}
              icon="playlist-plus"
              onPress={() => navigation.navigate('Browse', {venueId})}
            />
          </>
        )
      }>
      <LiveHeader
        checkIn={checkIn}
        mode={snapshot?.mode}
        onCheckOut={checkOut.start}
      />
      {snapshot && isStale && <StaleBanner />}
      {snapshot ? (
        <UpNextList venueId={venueId} snapshot={snapshot} isStale={isStale} />
      ) : (
        <MissingSnapshot />
      )}
      <CheckOutSheet
        checkOut={checkOut}
        venueName={venueName}
        snapshot={snapshot}
      />
    </Screen>
  );
}

function MissingSnapshot() {
  const {t} = useTranslation();
  const {isError, error, refetch} = useLive();
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return <OfflineState message={t('live.stale.noSnapshotMessage')} />;
  }
  return isError ? (
    <ErrorState
      title={t('live.loadFailedTitle')}
      error={error}
      onRetry={refetch}
    />
  ) : (
    <LiveSkeleton />
  );
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CreditBadge, ModeTag, ScreenHeader} from '../../components';
import type {TrackList} from '../../features/browse/useTrackList';
import type {VenueSession} from '../../features/browse/useVenueSession';
import {formatClockTime, formatCount} from '../../utils/format';

type Props = {venueId: string; session: VenueSession; list: TrackList};

export function BrowseHeader({
  venueId,
  session: {snapshot, balance},
  list,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const playlist = snapshot?.activePlaylist;

  const details: string[] = [];
  if (playlist && list.totalCount !== undefined) {
    const count = formatCount(list.totalCount);
    details.push(
      t(list.isFiltered ? 'browse.matchCount' : 'browse.trackCount', {
        count: list.totalCount,
        formattedCount: list.isTotalCountCapped
          ? t('browse.cappedCount', {formattedCount: count})
          : count,
      }),
    );
  }
  if (playlist?.endsAt) {
    details.push(t('browse.until', {time: formatClockTime(playlist.endsAt)}));
  }

  return (
    <ScreenHeader
      title={playlist?.name ?? t('browse.title')}
      subtitle={details.join(' · ')}
      onBack={navigation.goBack}
      trailing={
        snapshot?.mode === 'paid' ? (
          <CreditBadge
            balance={balance}
            onPress={() => navigation.navigate('BuyCredits', {venueId})}
          />
        ) : (
          snapshot && <ModeTag mode="free" />
        )
      }
    />
  );
}

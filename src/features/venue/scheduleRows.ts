import type {VenueDetail} from '../../api/types';
import {i18n} from '../../i18n';
import {formatSlotTime} from '../../utils/format';

export type ScheduleRow = {
  id: string;
  time: string;
  playlistName: string;
  isPlaying: boolean;
};

/** The slots that have not ended, after the playlist on air if it is unscheduled. */
export function createScheduleRows(
  venue: VenueDetail,
  nowMs: number,
): ScheduleRow[] {
  const playingName = venue.online ? venue.activePlaylistName : null;
  const rows = venue.upcomingSlots
    .filter(slot => Date.parse(slot.endsAt) > nowMs)
    .map(slot => ({
      id: slot.startsAt,
      time: formatSlotTime(slot, nowMs, venue.timeZone),
      playlistName: slot.playlistName,
      isPlaying:
        Date.parse(slot.startsAt) <= nowMs && slot.playlistName === playingName,
    }));

  if (!playingName || rows.some(row => row.isPlaying)) {
    return rows;
  }
  const time = i18n.t('venue.schedule.now');
  return [
    {id: 'now', time, playlistName: playingName, isPlaying: true},
    ...rows,
  ];
}

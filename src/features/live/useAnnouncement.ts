import {useCallback, useEffect} from 'react';

import {useIsSheetOpen} from '../../components';
import {selectIsForeground} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {announcementDismissed, selectAnnouncements} from './activitySlice';
import type {Announcement} from './announcements';

const DISPLAY_DURATIONS_MS: Record<Announcement['kind'], number> = {
  playing: 6_000,
  played: 6_000,
  rejected: 10_000,
  venueOffline: 10_000,
  checkInExpired: 10_000,
};

/**
 * Returns the announcement to show now, and dismisses it after its display duration. That
 * duration starts again after time in the background or under a sheet.
 */
export function useAnnouncement(): {
  announcement: Announcement | undefined;
  dismissAnnouncement: () => void;
} {
  const dispatch = useAppDispatch();
  const isSheetOpen = useIsSheetOpen();
  const announcement = useAppSelector(state =>
    selectIsForeground(state) ? selectAnnouncements(state)[0] : undefined,
  );

  const dismissAnnouncement = useCallback(() => {
    if (announcement) {
      dispatch(announcementDismissed(announcement.id));
    }
  }, [announcement, dispatch]);

  useEffect(() => {
    if (announcement && !isSheetOpen) {
      const timer = setTimeout(
        dismissAnnouncement,
        DISPLAY_DURATIONS_MS[announcement.kind],
      );
      return () => clearTimeout(timer);
    }
  }, [announcement, dismissAnnouncement, isSheetOpen]);

  return {announcement, dismissAnnouncement};
}

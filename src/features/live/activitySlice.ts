import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Me, RequestRecord} from '../../api/types';
import {profileApi} from '../profile/profileApi';
import {
  type Announcement,
  createRequestAnnouncements,
  createVenueAnnouncement,
  findChangedRequests,
  isOfflineRejection,
  type OpenStatus,
  type VenueAnnouncement,
} from './announcements';
import {liveApi} from './liveApi';

/**
 * What the patron last saw, compared with each answer of /me and /me/requests. It is persisted,
 * so one comparison covers live changes, a locked phone and a restart.
 */
type ActivityState = {
  checkIn: Me['checkIn'];
  /** The statuses of unfinished requests, by request id. */
  openStatuses: Record<string, OpenStatus>;
  /** Why the last check-in ended, unless the patron ended it. */
  checkInEnd: VenueAnnouncement | null;
  /** Requests cancelled by a venue going offline since the last check-in began. */
  offlineRejections: RequestRecord[];
  /** Not yet dismissed, oldest first. */
  announcements: Announcement[];
};

const initialState: ActivityState = {
  checkIn: null,
  openStatuses: {},
  checkInEnd: null,
  offlineRejections: [],
  announcements: [],
};

function addAnnouncement(
  state: ActivityState,
  announcement: Announcement,
): void {
  if (!state.announcements.some(({id}) => id === announcement.id)) {
    state.announcements.push(announcement);
  }
}

function removeAnnouncement(
  state: ActivityState,
  id: string | undefined,
): void {
  state.announcements = state.announcements.filter(other => other.id !== id);
}

function compareCheckIn(
  state: ActivityState,
  {checkIn, lastCheckIn}: Me,
): void {
  const previousCheckIn = state.checkIn;
  if (previousCheckIn?.id === checkIn?.id) {
    return;
  }
  state.checkIn = checkIn;

  if (checkIn) {
    removeAnnouncement(state, state.checkInEnd?.id);
    state.checkInEnd = null;
    state.offlineRejections = [];
    return;
  }

  const reason = lastCheckIn?.endReason;
  if (
    previousCheckIn &&
    previousCheckIn.venueId === lastCheckIn?.venueId &&
    (reason === 'venue_offline' || reason === 'expired')
  ) {
    const kind = reason === 'expired' ? 'checkInExpired' : 'venueOffline';
    state.checkInEnd = createVenueAnnouncement(kind, previousCheckIn);
    addAnnouncement(state, state.checkInEnd);
  }
}

function compareRequests(
  state: ActivityState,
  requests: RequestRecord[],
): void {
  const changedRequests = findChangedRequests(state.openStatuses, requests);
  state.offlineRejections.push(...changedRequests.filter(isOfflineRejection));

  for (const {id, status} of requests) {
    if (status === 'pending' || status === 'playing') {
      state.openStatuses[id] = status;
    } else if (id in state.openStatuses) {
      delete state.openStatuses[id];
      removeAnnouncement(state, `playing:${id}`);
    }
  }
  for (const announcement of createRequestAnnouncements(changedRequests)) {
    addAnnouncement(state, announcement);
  }
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    requestOpened(state, action: PayloadAction<string>) {
      state.openStatuses[action.payload] = 'pending';
    },
    announcementDismissed(state, action: PayloadAction<string>) {
      removeAnnouncement(state, action.payload);
    },
    checkInEndDismissed(state) {
      state.checkInEnd = null;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(profileApi.endpoints.getMe.matchFulfilled, (state, action) =>
        compareCheckIn(state, action.payload),
      )
      .addMatcher(
        liveApi.endpoints.getRecentRequests.matchFulfilled,
        (state, action) => compareRequests(state, action.payload.items),
      );
  },
  selectors: {
    selectAnnouncements: state => state.announcements,
    selectCheckInEnd: state => state.checkInEnd,
    selectHasOpenRequests: state => Object.keys(state.openStatuses).length > 0,
    selectOfflineRejections: state => state.offlineRejections,
  },
});

export const {announcementDismissed, checkInEndDismissed, requestOpened} =
  activitySlice.actions;
export const {
  selectAnnouncements,
  selectCheckInEnd,
  selectHasOpenRequests,
  selectOfflineRejections,
} = activitySlice.selectors;

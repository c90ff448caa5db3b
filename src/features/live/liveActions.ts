import type {QueueItem} from '../../api/types';
import type {AppThunk} from '../../store';
import {requestOpened} from './activitySlice';
import {liveApi} from './liveApi';

/** Venue events name no owner, so the cached snapshot is told which items are the patron's. */
export function markOwnRequest({id, venueId}: QueueItem): AppThunk {
  return dispatch => {
    dispatch(
      liveApi.util.updateQueryData('getLive', venueId, ({ownRequestIds}) => {
        if (!ownRequestIds.includes(id)) {
          ownRequestIds.push(id);
        }
      }),
    );
  };
}

/** Records the answer to POST /queue. */
export function requestAccepted(item: QueueItem): AppThunk {
  return dispatch => {
    if (item.status === 'pending') {
      dispatch(requestOpened(item.id));
    }
    dispatch(markOwnRequest(item));
    dispatch(liveApi.util.invalidateTags(['Live', 'Me', 'Requests']));
  };
}

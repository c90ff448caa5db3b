import type {QueueItem} from '../../api/types';
import type {AppThunk} from '../../store';
import {requestOpened} from './activitySlice';
import {liveApi} from './liveApi';

/** Records the answer to POST /queue. Venue events name no owner, so this marks the item as own. */
export function requestAccepted({id, status, venueId}: QueueItem): AppThunk {
  return dispatch => {
    if (status === 'pending') {
      dispatch(requestOpened(id));
    }
    dispatch(
      liveApi.util.updateQueryData('getLive', venueId, snapshot => {
        snapshot.ownRequestIds.push(id);
      }),
    );
    dispatch(liveApi.util.invalidateTags(['Live', 'Me', 'Requests']));
  };
}

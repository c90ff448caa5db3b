import type {RequestRecord} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {selectOfflineRejections} from './activitySlice';

/** Returns the patron's requests that were cancelled when `venueId` went offline. */
export function useOfflineRejections(venueId: string | null): RequestRecord[] {
  return useAppSelector(selectOfflineRejections).filter(
    request => request.venueId === venueId,
  );
}

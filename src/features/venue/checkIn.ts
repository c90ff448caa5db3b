import {isApiError} from '../../api/errors';
import type {Venue} from '../../api/types';
import type {DevicePosition, LocationFailure} from '../../services/location';
import type {AppThunk} from '../../store';
import {positionRead} from '../discover/locationSlice';
import {updateCachedCheckIn} from '../profile/profileApi';
import {getProximity, readFreshPosition} from './proximity';
import {venueApi} from './venueApi';

export type CheckInProblem =
  | {kind: LocationFailure | 'approximate'}
  | {kind: 'tooFar'; distanceM: number; position: DevicePosition}
  | {kind: 'request'; error: unknown};

type LocateResult =
  | {position: DevicePosition; problem?: undefined}
  | {position?: undefined; problem: CheckInProblem};

/** Resolves with a position only if it is in range, so no other is ever sent. */
export function locateAtVenue(venue: Venue): AppThunk<Promise<LocateResult>> {
  return async (dispatch, _getState, {location}) => {
    await location.requestPermission();
    const result = await readFreshPosition(location);
    dispatch(positionRead(result));
    if (!result.position) {
      return {problem: {kind: result.failure}};
    }

    const {position} = result;
    const {kind, distanceM} = getProximity(position, venue);
    if (kind === 'inRange') {
      return {position};
    }
    return {problem: kind === 'tooFar' ? {kind, distanceM, position} : {kind}};
  };
}

/** Resolves with null once the patron is checked in. */
export function sendCheckIn(
  venueId: string,
  position: DevicePosition,
): AppThunk<Promise<CheckInProblem | null>> {
  return async dispatch => {
    const {lat, lng} = position;
    const {data: checkIn, error} = await dispatch(
      // Untracked, so that the store keeps no copy of the coordinates.
      venueApi.endpoints.checkIn.initiate({venueId, lat, lng}, {track: false}),
    );
    if (checkIn) {
      dispatch(updateCachedCheckIn(checkIn));
      return null;
    }
    const distanceM = isApiError(error) ? error.details?.distanceM : undefined;
    return typeof distanceM === 'number'
      ? {kind: 'tooFar', distanceM, position}
      : {kind: 'request', error};
  };
}

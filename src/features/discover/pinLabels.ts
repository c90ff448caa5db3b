import {calculateDistanceM, calculateMetersPerPoint} from '../../utils/geo';
import type {VenueGroup} from './clusters';

/** The space that a pin and the label above it need, in points from the pin's tip. */
const CLEARANCE_WIDTH_PT = 96;
const CLEARANCE_HEIGHT_PT = 84;

/** Whether a label above the pin of `group` would cover no other marker or label. */
export function hasRoomForLabel(
  group: VenueGroup,
  groups: VenueGroup[],
  zoom: number,
): boolean {
  const {lat, lng} = group.coordinates;
  const metersPerPoint = calculateMetersPerPoint(lat, zoom);
  const measureOffsetPt = (target: {lat: number; lng: number}) =>
    calculateDistanceM({lat, lng}, target) / metersPerPoint;

  return !groups.some(
    ({id, coordinates}) =>
      id !== group.id &&
      coordinates.lat >= lat &&
      measureOffsetPt({lat: coordinates.lat, lng}) < CLEARANCE_HEIGHT_PT &&
      measureOffsetPt({lat, lng: coordinates.lng}) < CLEARANCE_WIDTH_PT,
  );
}

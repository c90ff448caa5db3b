import type {
  DevicePosition,
  LocationService,
  PositionResult,
} from '../../services/location';
import {formatDistance} from '../../utils/format';
import {calculateDistanceM, type Coordinates} from '../../utils/geo';

export const CHECK_IN_RADIUS_M = 300;
/** Indoor fixes stay well below this; an approximate permission far exceeds it. */
const MAX_ACCURACY_M = 500;
const POSITION_TIMEOUT_MS = 6_000;

export type Proximity = {
  kind: 'inRange' | 'tooFar' | 'approximate';
  distanceM: number;
};

export function getProximity(
  position: DevicePosition,
  venue: Coordinates,
): Proximity {
  const distanceM = calculateDistanceM(position, venue);
  const mayBeInRange = distanceM - position.accuracyM <= CHECK_IN_RADIUS_M;
  if (position.accuracyM > MAX_ACCURACY_M && mayBeInRange) {
    return {kind: 'approximate', distanceM};
  }
  return {
    kind: distanceM <= CHECK_IN_RADIUS_M ? 'inRange' : 'tooFar',
    distanceM,
  };
}

/** Falls back to low accuracy, because satellites are often out of reach indoors. */
export async function readFreshPosition(
  location: LocationService,
): Promise<PositionResult> {
  const options = {timeoutMs: POSITION_TIMEOUT_MS, maximumAgeMs: 0};
  const result = await location.getPosition({...options, highAccuracy: true});
  if (result.position || result.failure === 'denied') {
    return result;
  }
  return location.getPosition({...options, highAccuracy: false});
}

/** Rounds up, so that a refusal at 302 m does not say "300 m away". */
export function formatOutOfRangeDistance(distanceM: number): string {
  return formatDistance(Math.max(distanceM, CHECK_IN_RADIUS_M + 10));
}

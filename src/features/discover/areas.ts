import type {Place} from '../../api/types';
import type {MapCamera} from '../../services/map';
import {
  calculateDistanceM,
  roundCoordinates,
  type Coordinates,
} from '../../utils/geo';
import type {VenueQuery} from './discoverApi';

const DEFAULT_RADIUS_M = 25_000;
/** Smaller, so that a town's list is not filled by the next city. */
const PLACE_RADIUS_M = 15_000;
const MAX_RADIUS_M = 500_000;
/** A reply holds only the nearest venues, so it is reloaded well inside its radius. */
const RELOAD_DISTANCE_M = 2_000;
const DEVICE_ZOOM = 14.1;
const PLACE_ZOOM = 12.5;

type Bounds = MapCamera & {radiusM: number};

/** The part of the world whose venues Discover shows. */
export type Area =
  | ({kind: 'device' | 'map'} & Bounds)
  | ({kind: 'place'; place: Place} & Bounds)
  | {kind: 'anywhere'};

export function createPlaceArea(place: Place): Area {
  return {
    kind: 'place',
    place,
    center: {lat: place.lat, lng: place.lng},
    zoom: PLACE_ZOOM,
    radiusM: PLACE_RADIUS_M,
  };
}

/** The area shown until the patron chooses another. */
export function getHomeArea(
  position: Coordinates | null,
  lastPlace: Place | null,
): Area {
  if (position) {
    return {
      kind: 'device',
      center: {lat: position.lat, lng: position.lng},
      zoom: DEVICE_ZOOM,
      radiusM: DEFAULT_RADIUS_M,
    };
  }
  return lastPlace ? createPlaceArea(lastPlace) : {kind: 'anywhere'};
}

export function createMapArea(camera: MapCamera, visibleRadiusM: number): Area {
  const radiusM = Math.max(DEFAULT_RADIUS_M, visibleRadiusM * 1.5);
  return {
    kind: 'map',
    ...camera,
    radiusM: Math.round(Math.min(MAX_RADIUS_M, radiusM)),
  };
}

/** Whether the venues loaded for `area` also serve a map showing this view. */
export function coversView(
  area: Area,
  center: Coordinates,
  visibleRadiusM: number,
): boolean {
  if (area.kind === 'anywhere') {
    return false;
  }
  const distanceM = calculateDistanceM(area.center, center);
  return (
    distanceM <= RELOAD_DISTANCE_M && distanceM + visibleRadiusM <= area.radiusM
  );
}

export function isInArea(area: Area, coordinates: Coordinates): boolean {
  return (
    area.kind === 'anywhere' ||
    calculateDistanceM(area.center, coordinates) <= area.radiusM
  );
}

export function createVenueQuery(area: Area): VenueQuery {
  return area.kind === 'anywhere'
    ? {}
    : {...roundCoordinates(area.center), radiusM: area.radiusM};
}

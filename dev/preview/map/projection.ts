import {
  calculateWorldSize,
  wrapLongitude,
  type Coordinates,
} from '../../../src/utils/geo';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapCamera,
} from '../../../src/services/map';

export type Point = {x: number; y: number};

/** Web Mercator: both axes run from 0 to 1, from the north-west corner. */
function project({lat, lng}: Coordinates): Point {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {x: lng / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI)};
}

function unproject({x, y}: Point): Coordinates {
  const northing = (0.5 - Math.min(1, Math.max(0, y))) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}

/** Screen offset of `coordinates` from the camera's center, in points. */
export function getScreenOffset(
  camera: MapCamera,
  coordinates: Coordinates,
): Point {
  const center = project(camera.center);
  const point = project(coordinates);
  const worldSize = calculateWorldSize(camera.zoom);
  const deltaX = point.x - center.x;
  return {
    // The shorter way around the antimeridian.
    x: (deltaX - Math.round(deltaX)) * worldSize,
    y: (point.y - center.y) * worldSize,
  };
}

/** Moves the center by `offset` screen points. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const {x, y} = project(camera.center);
  const worldSize = calculateWorldSize(camera.zoom);
  return {
    center: unproject({
      x: x + offset.x / worldSize,
      y: y + offset.y / worldSize,
    }),
    zoom: camera.zoom,
  };
}

/** Zooms so that the location at screen offset `focus` stays where it is. */
export function zoomCamera(
  camera: MapCamera,
  zoomDelta: number,
  focus: Point,
): MapCamera {
  const zoom = Math.min(
    MAX_MAP_ZOOM,
    Math.max(MIN_MAP_ZOOM, camera.zoom + zoomDelta),
  );
  const {center} = panCamera(camera, focus);
  return panCamera({center, zoom}, {x: -focus.x, y: -focus.y});
}

export function interpolateCamera(
  from: MapCamera,
  to: MapCamera,
  progress: number,
): MapCamera {
  const {x, y} = getScreenOffset(from, to.center);
  return {
    center: panCamera(from, {x: x * progress, y: y * progress}).center,
    zoom: from.zoom + (to.zoom - from.zoom) * progress,
  };
}

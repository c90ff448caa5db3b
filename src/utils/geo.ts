export type Coordinates = {lat: number; lng: number};

const EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Haversine distance. Must agree with the server's check-in calculation. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the value past 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function findNearest<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item | undefined {
  const distancesM = items.map(item => calculateDistanceM(origin, item));
  return items[distancesM.indexOf(Math.min(...distancesM))];
}

/** Maps any longitude into [-180, 180]; a panned map reports values beyond it. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Keeps 3 decimals (about 110 m), so that queries omit the exact position. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}

/** A closed ring that approximates a circle of up to a few kilometers. */
export function createCircleRing(
  center: Coordinates,
  radiusM: number,
  vertexCount = 64,
): Coordinates[] {
  const latRadius = toDegrees(radiusM / EARTH_RADIUS_M);
  const lngRadius = latRadius / Math.cos(toRadians(center.lat));
  return Array.from({length: vertexCount + 1}, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return {
      lat: center.lat + latRadius * Math.sin(angle),
      lng: center.lng + lngRadius * Math.cos(angle),
    };
  });
}

/** Side of the Web Mercator world in points, with Mapbox's 512-point tiles. */
export function calculateWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function calculateMetersPerPoint(lat: number, zoom: number): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return parallelLengthM / calculateWorldSize(zoom);
}

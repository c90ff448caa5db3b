import Supercluster from 'supercluster';

import type {Venue} from '../../api/types';
import {MAX_MAP_ZOOM, type MapCamera} from '../../services/map';
import {calculateDistanceM, type Coordinates} from '../../utils/geo';

/** One touch target, so that no pin hides another. */
const CLUSTER_RADIUS_PT = 44;
/** Mapbox advises at most about 100 view annotations. */
const MAX_MARKER_COUNT = 80;

export type VenueGroup = {
  /** Stable while the group keeps its venues. */
  id: string;
  coordinates: Coordinates;
  /** One venue for a pin, several for a cluster. */
  venues: Venue[];
  /** The zoom at which a cluster splits; null if no zoom separates it. */
  expansionZoom: number | null;
};

type ClusterIndex = Supercluster<{venue: Venue}>;

export function createClusterIndex(venues: Venue[]): ClusterIndex {
  return new Supercluster<{venue: Venue}>({
    radius: CLUSTER_RADIUS_PT,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    venues.map(venue => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [venue.lng, venue.lat]},
      properties: {venue},
    })),
  );
}

export function createPinGroup(venue: Venue): VenueGroup {
  return {
    id: venue.id,
    coordinates: venue,
    venues: [venue],
    expansionZoom: null,
  };
}

/** The pins and clusters at the camera's zoom that are nearest to its center. */
export function listVenueGroups(
  index: ClusterIndex,
  {center, zoom}: MapCamera,
): VenueGroup[] {
  const getDistanceM = (group: VenueGroup) =>
    calculateDistanceM(center, group.coordinates);

  return (
    index
      .getClusters([-180, -90, 180, 90], Math.round(zoom))
      .map(({geometry, properties}): VenueGroup => {
        if (!('cluster_id' in properties)) {
          return createPinGroup(properties.venue);
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const venues = index
          .getLeaves(properties.cluster_id, Infinity)
          .map(leaf => leaf.properties.venue);
        const expansionZoom = index.getClusterExpansionZoom(
          properties.cluster_id,
        );
        return {
          id: `cluster-${venues[0]?.id}-${venues.length}`,
          coordinates: {lat, lng},
          venues,
          expansionZoom: expansionZoom > MAX_MAP_ZOOM ? null : expansionZoom,
        };
      })
      .sort((left, right) => getDistanceM(left) - getDistanceM(right))
      .slice(0, MAX_MARKER_COUNT)
      // North to south: lower pins are drawn on top, and panning keeps the order.
      .sort((left, right) => right.coordinates.lat - left.coordinates.lat)
  );
}

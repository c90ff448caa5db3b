import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Venue} from '../../api/types';
import {MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapCamera} from '../../services/map';
import {
  calculateDistanceM,
  calculateMetersPerPoint,
  findNearest,
} from '../../utils/geo';
import type {Area} from './areas';
import {
  createClusterIndex,
  createPinGroup,
  listVenueGroups,
  type VenueGroup,
} from './clusters';
import {MAX_VENUE_COUNT} from './discoverApi';
import type {Discover} from './useDiscover';

const WORLD_CAMERA: MapCamera = {center: {lat: 30, lng: 0}, zoom: MIN_MAP_ZOOM};
const CITY_ZOOM = 13;
const VENUE_ZOOM = 15;

export type VenueMapControls = ReturnType<typeof useVenueMap>;

function getAreaCamera(area: Area, firstVenue: Venue | undefined): MapCamera {
  if (area.kind !== 'anywhere') {
    return {center: area.center, zoom: area.zoom};
  }
  return firstVenue ? {center: firstVenue, zoom: CITY_ZOOM} : WORLD_CAMERA;
}

/** The map's camera, its pins and clusters, and the selected venues. */
export function useVenueMap({
  area,
  areaVenues,
  focusKey,
  followMap,
  search,
  venues,
}: Discover) {
  const {width, height} = useWindowDimensions();
  const [firstVenue] = areaVenues.venues;
  const [cameraTarget, setCameraTarget] = useState(() =>
    getAreaCamera(area, firstVenue),
  );
  const [camera, setCamera] = useState(cameraTarget);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [dismissedQuery, setDismissedQuery] = useState('');
  if (dismissedQuery && dismissedQuery !== search.query) {
    setDismissedQuery('');
  }

  function selectVenues(selection: Venue[]) {
    setSelectedIds(selection.map(({id}) => id));
    setDismissedQuery(search.query);
  }

  function getVisibleRadiusM({center, zoom}: MapCamera): number {
    return (
      (Math.hypot(width, height) / 2) *
      calculateMetersPerPoint(center.lat, zoom)
    );
  }

  function moveCamera(target: MapCamera) {
    setCameraTarget(target);
    setCamera(target);
  }

  // An area without a center has no camera until its first venue has loaded.
  const isCameraKnown = area.kind !== 'anywhere' || firstVenue !== undefined;
  const cameraKey = `${focusKey}-${isCameraKnown}`;
  const [appliedCameraKey, setAppliedCameraKey] = useState(cameraKey);
  if (cameraKey !== appliedCameraKey) {
    setAppliedCameraKey(cameraKey);
    setSelectedIds([]);
    moveCamera(getAreaCamera(area, firstVenue));
  }

  const clusterIndex = useMemo(() => createClusterIndex(venues), [venues]);
  const visibleGroups = useMemo(
    () => listVenueGroups(clusterIndex, camera),
    [clusterIndex, camera],
  );
  const selectedVenues = venues.filter(({id}) => selectedIds.includes(id));
  const selectedVenue =
    selectedVenues.length === 1 ? selectedVenues[0] : undefined;
  const isSelectionClustered =
    selectedVenue && !visibleGroups.some(({id}) => id === selectedVenue.id);
  const nearestVenue = findNearest(venues, camera.center);
  const isViewEmpty =
    nearestVenue &&
    calculateDistanceM(camera.center, nearestVenue) > getVisibleRadiusM(camera);

  return {
    cameraTarget,
    zoom: camera.zoom,
    /** Set when venues are loaded but none of them is in view. */
    nearestHiddenVenue: isViewEmpty ? nearestVenue : undefined,
    groups: isSelectionClustered
      ? [...visibleGroups, createPinGroup(selectedVenue)]
      : visibleGroups,
    /** Several when the patron tapped venues that share a coordinate. */
    selectedVenues,
    selectedVenue,
    /** Open from a keystroke until a tap on the map or on a match. */
    isSearchCardOpen:
      search.query !== dismissedQuery ||
      (search.query !== '' && venues.length === 0),
    selectGroup(group: VenueGroup) {
      if (group.expansionZoom === null) {
        selectVenues(group.venues);
        // The card would cover a pin in the lower half of the map.
        if (group.coordinates.lat < camera.center.lat) {
          moveCamera({center: group.coordinates, zoom: camera.zoom});
        }
        return;
      }
      selectVenues([]);
      moveCamera({
        center: group.coordinates,
        zoom: Math.min(
          MAX_MAP_ZOOM,
          Math.max(group.expansionZoom, camera.zoom + 1),
        ),
      });
    },
    focusVenue(venue: Venue) {
      selectVenues([venue]);
      moveCamera({center: {lat: venue.lat, lng: venue.lng}, zoom: VENUE_ZOOM});
    },
    clearSelection() {
      selectVenues([]);
    },
    handleCameraIdle(idleCamera: MapCamera) {
      setCamera(idleCamera);
      const hasEveryVenue =
        area.kind === 'anywhere' && areaVenues.venues.length < MAX_VENUE_COUNT;
      if (!hasEveryVenue && areaVenues.staleSinceMs === null) {
        followMap(idleCamera, getVisibleRadiusM(idleCamera));
      }
    },
  };
}

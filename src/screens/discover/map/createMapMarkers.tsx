import {hasRoomForLabel} from '../../../features/discover/pinLabels';
import type {VenueMapControls} from '../../../features/discover/useVenueMap';
import type {MapMarker} from '../../../services/map';
import type {Coordinates} from '../../../utils/geo';
import {PositionDot, VenueCluster, VenuePin} from './MapMarkers';

export function createMapMarkers(
  {groups, selectedVenue, selectGroup, zoom}: VenueMapControls,
  position: Coordinates | null,
): MapMarker[] {
  const venueMarkers = groups.map((group): MapMarker => {
    const {id, coordinates, venues} = group;
    const [venue] = venues;
    const onPress = () => selectGroup(group);
    if (!venue || venues.length > 1) {
      const content = <VenueCluster group={group} onPress={onPress} />;
      return {id, coordinates, anchor: 'center', content};
    }

    const isSelected = venue === selectedVenue;
    return {
      id,
      coordinates,
      anchor: 'bottom',
      isRaised: isSelected,
      content: (
        <VenuePin
          venue={venue}
          isSelected={isSelected}
          hasLabel={!isSelected && hasRoomForLabel(group, groups, zoom)}
          onPress={onPress}
        />
      ),
    };
  });

  if (!position) {
    return venueMarkers;
  }
  // First, so that the dot never takes a tap from the venue the patron is in.
  return [
    {
      id: 'position',
      coordinates: position,
      anchor: 'center',
      content: <PositionDot />,
    },
    ...venueMarkers,
  ];
}

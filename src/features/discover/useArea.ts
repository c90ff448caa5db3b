import {useMemo, useState} from 'react';

import type {Place} from '../../api/types';
import type {MapCamera} from '../../services/map';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {Coordinates} from '../../utils/geo';
import {
  coversView,
  createMapArea,
  createPlaceArea,
  getHomeArea,
  type Area,
} from './areas';
import {placeSelected, selectLastPlace} from './discoverSlice';

export function useArea(position: Coordinates | null) {
  const dispatch = useAppDispatch();
  const lastPlace = useAppSelector(selectLastPlace);
  const [chosenArea, setChosenArea] = useState<Area | null>(null);
  const [choiceCount, setChoiceCount] = useState(0);
  const homeArea = useMemo(
    () => getHomeArea(position, lastPlace),
    [position, lastPlace],
  );
  const area = chosenArea ?? homeArea;

  function chooseArea(nextArea: Area | null) {
    setChosenArea(nextArea);
    setChoiceCount(count => count + 1);
  }

  return {
    area,
    homeArea,
    // Without a position, the last searched place is itself the home area.
    isAwayFromHome: area.kind !== homeArea.kind,
    /** Changes when the map should move to `area`, but not as the patron walks. */
    focusKey: `${homeArea.kind}-${choiceCount}`,
    selectPlace(place: Place) {
      dispatch(placeSelected(place));
      chooseArea(createPlaceArea(place));
    },
    returnHome() {
      chooseArea(null);
    },
    followMap(camera: MapCamera, visibleRadiusM: number) {
      if (coversView(area, camera.center, visibleRadiusM)) {
        return;
      }
      setChosenArea(
        coversView(homeArea, camera.center, visibleRadiusM)
          ? null
          : createMapArea(camera, visibleRadiusM),
      );
    },
  };
}

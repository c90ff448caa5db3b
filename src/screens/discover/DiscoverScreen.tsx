import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';

import type {Venue} from '../../api/types';
import {Screen} from '../../components';
import {
  type DiscoverTab,
  selectTab,
  tabSelected,
} from '../../features/discover/discoverSlice';
import {useAreaSearch} from '../../features/discover/useAreaSearch';
import {useDiscover} from '../../features/discover/useDiscover';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {DiscoverHeader} from './DiscoverHeader';
import {LocationPrompt} from './LocationPrompt';
import {VenueMap} from './map/VenueMap';
import {PlaceResults} from './PlaceResults';
import {SearchBar} from './SearchBar';
import {useEmptyState} from './useEmptyState';
import {VenueList} from './VenueList';

export function DiscoverScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tab = useAppSelector(selectTab);
  const areaInputRef = useRef<TextInput>(null);
  const [venueText, setVenueText] = useState('');
  const discover = useDiscover(venueText);
  const areaSearch = useAreaSearch(place => {
    setVenueText('');
    discover.selectPlace(place);
  });
  const emptyState = useEmptyState(discover, {
    onClearSearch: () => setVenueText(''),
    onSearchArea() {
      areaSearch.setText('');
      areaInputRef.current?.focus();
    },
  });

  const openVenue = useCallback(
    (venue: Venue) => {
      Keyboard.dismiss();
      navigation.navigate('Venue', {venueId: venue.id});
    },
    [navigation],
  );

  function changeTab(nextTab: DiscoverTab) {
    areaSearch.close();
    dispatch(tabSelected(nextTab));
  }

  function showNearMe() {
    areaSearch.close();
    discover.returnHome();
  }

  function renderContent() {
    if (areaSearch.isOpen) {
      return (
        <PlaceResults
          search={areaSearch.placeSearch}
          onSelectPlace={areaSearch.selectPlace}
          onSelectNearMe={discover.position ? showNearMe : undefined}
        />
      );
    }
    if (discover.isLocationPromptVisible) {
      return <LocationPrompt />;
    }
    const viewProps = {discover, emptyState, onOpenVenue: openVenue};
    return tab === 'map' ? (
      <VenueMap {...viewProps} onShowList={() => changeTab('list')} />
    ) : (
      <VenueList {...viewProps} />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <DiscoverHeader discover={discover} tab={tab} onTabChange={changeTab} />
      <SearchBar
        venueText={venueText}
        onVenueTextChange={setVenueText}
        areaText={areaSearch.text}
        onAreaTextChange={areaSearch.setText}
        onAreaSubmit={areaSearch.selectFirstPlace}
        onAreaCancel={areaSearch.close}
        areaInputRef={areaInputRef}
      />
      {renderContent()}
    </Screen>
  );
}

import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import type {Place} from '../../api/types';
import {usePlaceSearch} from './usePlaceSearch';

/** The "search area" field: open while `text` is not null. */
export function useAreaSearch(onSelectPlace: (place: Place) => void) {
  const [text, setText] = useState<string | null>(null);
  const placeSearch = usePlaceSearch(text ?? '');
  const isOpen = text !== null;

  const close = useCallback(() => {
    setText(null);
    Keyboard.dismiss();
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          close();
          return true;
        },
      );
      return () => subscription.remove();
    }, [close, isOpen]),
  );

  function selectPlace(place: Place) {
    onSelectPlace(place);
    close();
  }

  return {
    text,
    setText,
    isOpen,
    placeSearch,
    close,
    selectPlace,
    selectFirstPlace() {
      const [firstPlace] = placeSearch.places;
      if (placeSearch.status === 'ready' && firstPlace) {
        selectPlace(firstPlace);
      }
    },
  };
}

import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {Track} from '../../api/types';
import {useGetMeQuery} from '../profile/profileApi';

/** Where the patron goes once the sheet has closed. */
export type SheetExit = 'browse' | 'live' | 'buyCredits';

type Selection =
  | {phase: 'sheetOpen' | 'buying' | 'returned'; track: Track}
  | {phase: 'sheetClosing'; track: Track; exit: SheetExit};

/** Holds the chosen track through its sheet and through a trip to Buy Credits. */
export function useTrackSelection(venueId: string) {
  const navigation = useNavigation();
  const {data: me, isFetching: isBalanceLoading} = useGetMeQuery();
  const [selection, setSelection] = useState<Selection | null>(null);

  useFocusEffect(
    useCallback(() => {
      setSelection(current =>
        current?.phase === 'buying' ? {...current, phase: 'returned'} : current,
      );
    }, []),
  );

  if (selection?.phase === 'returned') {
    if (me && me.creditBalance > 0) {
      setSelection({phase: 'sheetOpen', track: selection.track});
    } else if (!isBalanceLoading) {
      setSelection(null);
    }
  }

  const openSheet = useCallback(
    (track: Track) => setSelection({phase: 'sheetOpen', track}),
    [],
  );

  const buyCreditsFor = useCallback(
    (track: Track) => {
      setSelection({phase: 'buying', track});
      navigation.navigate('BuyCredits', {venueId});
    },
    [navigation, venueId],
  );

  function openLive(): void {
    navigation.navigate('Tabs', {screen: 'Live'}, {pop: true});
  }

  function closeSheet(exit: SheetExit): void {
    setSelection(current =>
      current?.phase === 'sheetOpen'
        ? {phase: 'sheetClosing', track: current.track, exit}
        : current,
    );
  }

  function handleSheetClosed(): void {
    if (selection?.phase !== 'sheetClosing') {
      return;
    }
    if (selection.exit === 'buyCredits') {
      buyCreditsFor(selection.track);
      return;
    }
    setSelection(null);
    if (selection.exit === 'live') {
      openLive();
    }
  }

  const isSheetOpen = selection?.phase === 'sheetOpen';
  return {
    sheetTrack:
      isSheetOpen || selection?.phase === 'sheetClosing'
        ? selection.track
        : null,
    isSheetOpen,
    openSheet,
    closeSheet,
    handleSheetClosed,
    buyCreditsFor,
    openLive,
  };
}

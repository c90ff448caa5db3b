import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Venue} from '../../api/types';
import {announceMessage, triggerHaptic} from '../../components';
import {useAppDispatch} from '../../store/hooks';
import {calculateDistanceM, type Coordinates} from '../../utils/geo';
import {useIsScreenVisible} from '../discover/useIsScreenVisible';
import {usePosition} from '../discover/usePosition';
import {useGetMeQuery} from '../profile/profileApi';
import {locateAtVenue, sendCheckIn, type CheckInProblem} from './checkIn';
import {getProximity} from './proximity';

/** A "too far" refusal is out of date once the patron has moved this far. */
const REFUSAL_EXPIRY_DISTANCE_M = 100;

function isOutOfDate(problem: CheckInProblem, position: Coordinates | null) {
  return (
    problem.kind === 'tooFar' &&
    position !== null &&
    calculateDistanceM(problem.position, position) > REFUSAL_EXPIRY_DISTANCE_M
  );
}

export function useCheckIn(venue: Venue) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const {position} = usePosition();
  const currentCheckIn = useGetMeQuery().data?.checkIn ?? null;
  const [phase, setPhase] = useState<'idle' | 'locating' | 'sending'>('idle');
  const [problem, setProblem] = useState<CheckInProblem | null>(null);

  // A visit to Settings may have solved the problem.
  if (problem && (!isVisible || isOutOfDate(problem, position))) {
    setProblem(null);
  }

  function openLive() {
    navigation.navigate('Tabs', {screen: 'Live'}, {pop: true});
  }

  async function checkIn() {
    setProblem(null);
    setPhase('locating');
    const located = await dispatch(locateAtVenue(venue));
    // Going back cancels: a late fix must not end another check-in.
    if (!navigation.isFocused()) {
      setPhase('idle');
      return;
    }

    let nextProblem = located.problem ?? null;
    if (located.position) {
      setPhase('sending');
      nextProblem = await dispatch(sendCheckIn(venue.id, located.position));
    }
    setPhase('idle');
    setProblem(nextProblem);
    triggerHaptic(nextProblem ? 'error' : 'success');
    if (!nextProblem && navigation.isFocused()) {
      announceMessage(t('venue.checkIn.success', {name: venue.name}));
      openLive();
    }
  }

  const isCheckedInHere = currentCheckIn?.venueId === venue.id;
  return {
    phase,
    problem,
    proximity: position && getProximity(position, venue),
    isCheckedInHere,
    otherVenueName: isCheckedInHere ? undefined : currentCheckIn?.venueName,
    checkIn,
    openLive,
  };
}

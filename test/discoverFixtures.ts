import {fireEvent, screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';

import type {Place, Venue} from '../src/api/types';
import {buildVenue} from './builders';
import {DEFAULT_POSITION, FakeLocation} from './fakes/FakeLocation';
import {pressButton} from './interactions';
import {renderApp, type TestOptions} from './renderApp';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const BATH: Place = {
  name: 'Bath',
  region: 'England',
  countryCode: 'GB',
  lat: 51.381,
  lng: -2.36,
};

/** Coordinates `distanceM` north of the fake location's default position. */
export function getCoordinatesNorth(distanceM: number) {
  return {
    lat: DEFAULT_POSITION.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE,
    lng: DEFAULT_POSITION.lng,
  };
}

export function buildVenueAt(
  name: string,
  distanceM: number,
  overrides: Partial<Venue> = {},
): Venue {
  return buildVenue({
    id: name,
    name,
    ...getCoordinatesNorth(distanceM),
    ...overrides,
  });
}

export function createLocation(fields: Partial<FakeLocation>): FakeLocation {
  return Object.assign(new FakeLocation(), fields);
}

export function renderDiscover(venues: Venue[], options: TestOptions = {}) {
  return renderApp({
    route: 'Discover',
    ...options,
    routes: {
      'GET /venues': {items: venues},
      'GET /places': {items: [BATH]},
      ...options.routes,
    },
  });
}

function getCellIndex(element: ReactTestInstance): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** The listed venues from top to bottom, which recycled cells do not keep in the tree. */
export function getListedNames(): string[] {
  return screen
    .queryAllByRole('button', {name: /, (Online|Offline), /})
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export function typeInto(label: 'Search venues' | 'Search area', text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function searchAreaForBath() {
  typeInto('Search area', 'bath');
  await pressButton('Bath, England, GB');
}

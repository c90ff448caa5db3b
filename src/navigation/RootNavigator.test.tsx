import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';

import {findTab, installFakeBackButton} from '../../test/interactions';
import {renderLive} from '../../test/live';
import {
  getCurrentRoute,
  renderApp,
  type TestOptions,
} from '../../test/renderApp';

const params = {venueId: 'venue-1'};

function openScreen(route: TestOptions['route']) {
  return renderLive({route, params});
}

function sumAncestorPadding(
  element: ReturnType<typeof screen.getByRole>,
  side: 'paddingTop' | 'paddingBottom',
) {
  let total = 0;
  for (let node = element.parent; node; node = node.parent) {
    if (typeof node.type === 'string') {
      total += Number(StyleSheet.flatten(node.props.style)?.[side] ?? 0);
    }
  }
  return total;
}

describe('safe areas', () => {
  test.each([
    ['Discover', 'searchbox', 'Search venues'],
    ['Live', 'button', 'Check out'],
    ['Profile', 'button', 'Log out'],
    ['Venue', 'button', 'Back'],
    ['Browse', 'button', 'Back'],
    ['BuyCredits', 'button', 'Close'],
    ['RequestHistory', 'button', 'Back'],
  ] as const)(
    '%s starts below the 59-point top inset',
    async (route, role, name) => {
      await openScreen(route);

      const control = await screen.findByRole(role, {name});

      expect(sumAncestorPadding(control, 'paddingTop')).toBeGreaterThanOrEqual(
        59,
      );
    },
  );

  test.each([
    ['Welcome', {isSignedIn: false}, 'Sign in'],
    ['Venue', {route: 'Venue', params}, 'Check in'],
    ['BuyCredits', {route: 'BuyCredits'}, /^Buy 12/],
  ] as const)(
    'the action of %s ends above the 34-point bottom inset',
    async (_name, options, name) => {
      await renderApp(options);

      const button = await screen.findByRole('button', {name});

      expect(
        sumAncestorPadding(button, 'paddingBottom'),
      ).toBeGreaterThanOrEqual(34);
    },
  );

  test('the tabs end above the 34-point bottom inset', async () => {
    await renderApp();

    expect(sumAncestorPadding(await findTab('Live'), 'paddingBottom')).toBe(34);
  });
});

test.each([
  ['Discover', 'Search venues'],
  ['Browse', /^Search/],
] as const)('%s shrinks to end above the keyboard', async (route, name) => {
  await openScreen(route);
  const field = await screen.findByRole('searchbox', {name});
  const layout = {x: 0, y: 59, width: 390, height: 785};
  await act(() =>
    fireEvent(field, 'layout', {persist() {}, nativeEvent: {layout}}),
  );

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {endCoordinates: {screenX: 0, screenY: 544, width: 390, height: 300}},
    ),
  );

  expect(sumAncestorPadding(field, 'paddingBottom')).toBeGreaterThanOrEqual(
    300,
  );
});

test.each([
  'Venue',
  'Browse',
  'BuyCredits',
  'RequestHistory',
  'Profile',
] as const)('Android back leads from %s to Discover', async route => {
  const pressBack = installFakeBackButton();
  await openScreen(route);

  await pressBack();

  expect(getCurrentRoute()?.name).toBe('Discover');
});

import '@rnmapbox/maps/setup-jest';

import * as Mapbox from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Text, View} from 'react-native';

import type {MapViewProps} from '../map';
import {createNativeMapView} from './map';

// The library's mock omits this event, which both native modules export.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

const BRISTOL = {lat: 51.451, lng: -2.595};
const BATH = {lat: 51.381, lng: -2.36};

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const MapView = createNativeMapView('pk.token')!;
  const props: MapViewProps = {
    cameraTarget: {center: BRISTOL, zoom: 14},
    cameraAnimationMs: 500,
    colorScheme: 'dark',
    markers: [],
    circle: null,
    bottomInset: 0,
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  // Mapbox renders its children only after the first layout.
  fireEvent(getMap().findByType(View), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
  return {
    props,
    update: (changes: Partial<MapViewProps>) =>
      screen.rerender(<MapView {...props} {...changes} />),
  };
}

function getMap() {
  return screen.UNSAFE_getByType(Mapbox.MapView);
}

function emitMapEvent(type: string, payload: object = {}) {
  fireEvent(getMap().findByType('RNMBXMapView' as never), 'mapChange', {
    nativeEvent: {type, payload},
  });
}

async function getCameraStops() {
  await act(async () => {});
  return NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.map(
    ([, stop]: unknown[]) => stop,
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, '', ' '])('has no map for the token %p', token => {
  expect(createNativeMapView(token)).toBeNull();
});

test('makes no native call without a token', () => {
  createNativeMapView(undefined);

  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('sets the access token before any map is mounted', () => {
  createNativeMapView('pk.token');

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
});

test('turns telemetry off', () => {
  createNativeMapView('pk.token');

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('keeps the logo and the attribution above the overlays', () => {
  renderMap({bottomInset: 150});

  expect(getMap().props).toMatchObject({
    logoEnabled: true,
    logoPosition: {bottom: 162},
    attributionEnabled: true,
    attributionPosition: {bottom: 162},
  });
});

test.each([
  ['dark', 'mapbox://styles/mapbox/dark-v11'],
  ['light', 'mapbox://styles/mapbox/light-v11'],
] as const)('uses the %s style', (colorScheme, expectedUrl) => {
  renderMap({colorScheme});

  expect(getMap().props.styleURL).toBe(expectedUrl);
});

test('starts at the camera target, longitude first', () => {
  renderMap();

  const {defaultStop} = screen.getByTestId('Camera').props;
  expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual(
    [-2.595, 51.451],
  );
});

test('moves to a new camera target', async () => {
  const {update} = renderMap();
  emitMapEvent('DidFinishLoadingStyle');

  update({cameraTarget: {center: BATH, zoom: 12}});

  expect(await getCameraStops()).toEqual([
    expect.objectContaining({zoom: 12, duration: 500}),
  ]);
});

test('applies a camera target that arrived before the style', async () => {
  const {update} = renderMap();
  update({cameraTarget: {center: BATH, zoom: 12}});

  emitMapEvent('DidFinishLoadingStyle');

  expect(await getCameraStops()).toHaveLength(1);
});

test('leaves a panned camera alone when other props change', async () => {
  const {update} = renderMap();
  emitMapEvent('DidFinishLoadingStyle');

  update({bottomInset: 150});

  expect(await getCameraStops()).toEqual([]);
});

test('anchors a marker at its coordinates and lets it overlap', () => {
  const content = <Text>Pin</Text>;

  renderMap({
    markers: [{id: 'a', coordinates: BATH, anchor: 'bottom', content}],
  });

  expect(screen.UNSAFE_getByType(Mapbox.MarkerView).props).toMatchObject({
    coordinate: [-2.36, 51.381],
    anchor: {x: 0.5, y: 1},
    allowOverlap: true,
    children: content,
  });
});

test('draws the circle as a polygon in geographic coordinates', () => {
  renderMap({circle: {center: BRISTOL, radiusM: 300, color: '#3D7BFF'}});

  const {shape} = screen.UNSAFE_getByType(Mapbox.ShapeSource).props;
  expect(shape.coordinates[0][0]).toEqual([
    expect.closeTo(-2.59067, 5),
    51.451,
  ]);
});

test('reports the resting camera with its longitude wrapped', () => {
  const {props} = renderMap();

  emitMapEvent('MapIdle', {properties: {center: [182, -17], zoom: 9}});

  expect(props.onCameraIdle).toHaveBeenCalledWith({
    center: {lat: -17, lng: -178},
    zoom: 9,
  });
});

test('reports a style that fails to load', () => {
  const {props} = renderMap();

  emitMapEvent('MapLoadingError');

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

test('ignores a tile that fails to load', () => {
  const {props} = renderMap();
  emitMapEvent('DidFinishLoadingStyle');

  emitMapEvent('MapLoadingError');

  expect(props.onLoadError).not.toHaveBeenCalled();
});

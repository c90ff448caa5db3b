import {getScreenOffset, panCamera, zoomCamera} from './projection';

const CAMERA = {center: {lat: 51.451, lng: -2.595}, zoom: 14};

test('projects coordinates with Web Mercator', () => {
  const camera = {center: {lat: 0, lng: 0}, zoom: 0};

  expect(getScreenOffset(camera, {lat: 85.0511288, lng: 90})).toEqual({
    x: 128,
    y: expect.closeTo(-256),
  });
});

test('projects across the antimeridian by the shorter way', () => {
  const camera = {center: {lat: 0, lng: 135}, zoom: 0};

  expect(getScreenOffset(camera, {lat: 0, lng: -135}).x).toBe(128);
});

test('pans by a number of screen points', () => {
  const {center} = panCamera(CAMERA, {x: 100, y: -40});

  expect(getScreenOffset(CAMERA, center)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(-40),
  });
});

test('keeps the location under the pointer while zooming', () => {
  const focus = {x: 80, y: 120};
  const {center: focusedLocation} = panCamera(CAMERA, focus);

  const zoomedCamera = zoomCamera(CAMERA, 2, focus);

  expect(getScreenOffset(zoomedCamera, focusedLocation)).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(120),
  });
});

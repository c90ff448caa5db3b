import {parseApiUrl, resolveApiUrl} from './url';

test.each([undefined, '', 'http://api.example.com', 'https://', 'example.com'])(
  'a release build refuses the API URL %p',
  configuredUrl => {
    expect(() => parseApiUrl(configuredUrl, {isRelease: true})).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL in a release build',
    );
  },
);

test('trims whitespace and the trailing slash', () => {
  expect(parseApiUrl(' https://api.example.com/ ', {isRelease: true})).toBe(
    'https://api.example.com',
  );
});

test('a debug build defaults to the local server', () => {
  expect(parseApiUrl(undefined, {isRelease: false})).toBe(
    'http://localhost:8000',
  );
});

test.each([
  ['/artwork/a.webp', 'https://api.example.com/artwork/a.webp'],
  ['https://cdn.example.com/a.png', 'https://cdn.example.com/a.png'],
])('resolves %s to %s', (pathOrUrl, expectedUrl) => {
  expect(resolveApiUrl('https://api.example.com', pathOrUrl)).toBe(expectedUrl);
});

import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {buildTrack} from '../../test/builders';
import {renderWithProviders} from '../../test/renderApp';
import {Artwork} from './Artwork';
import {getCoverDesign} from './cover/design';

const uploaded = {
  artworkUrl: '/artwork/card.webp',
  thumbnailUrl: '/artwork/list.webp',
};
const external = {artworkUrl: 'https://art.example/a.jpg'};

test.each([
  [
    'the thumbnail in a row',
    uploaded,
    52,
    'https://api.jukepin.test/artwork/list.webp',
  ],
  [
    'the full image on a card',
    uploaded,
    220,
    'https://api.jukepin.test/artwork/card.webp',
  ],
  ['an external image as it is', external, 52, 'https://art.example/a.jpg'],
])('loads %s', async (_name, urls, size, expectedUrl) => {
  await renderWithProviders(<Artwork track={buildTrack(urls)} size={size} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(expectedUrl);
});

test('loads no image for a track without artwork', async () => {
  await renderWithProviders(<Artwork track={buildTrack()} size={52} />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('sequential ids use all 60 combinations of pattern and palette', () => {
  const combinations = Array.from({length: 600}, (_, index) => {
    const {pattern, palette} = getCoverDesign(`track-${index}`);
    return `${pattern} ${palette.background}`;
  });

  expect(new Set(combinations).size).toBe(60);
});

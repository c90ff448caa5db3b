import type {Page} from '../../../src/api/pagination';
import type {LiveSnapshot, Track} from '../../../src/api/types';
import {ApiClient} from '../../e2e/support/ApiClient';
import type {TrackRecord} from '../../e2e/support/tracks';

/** The preview settings that put the phone among the seeded venues. */
export const SEED_POSITION = {latitude: 51.451, longitude: -2.595};

/** The seeded venues that never close. */
const ALWAYS_OPEN_SLUGS = ['harbour-lounge', 'copper-fox', 'cafe-electrique'];

type SeededTrack = TrackRecord & Pick<Track, 'artworkUrl'>;

function createPlayerClient(slug: string): ApiClient {
  return new ApiClient(`dev-${slug}`);
}

export async function areSeededVenuesPlaying(): Promise<boolean> {
  const snapshots = await Promise.all(
    ALWAYS_OPEN_SLUGS.map(slug =>
      createPlayerClient(slug).send<LiveSnapshot>('GET', '/player/queue'),
    ),
  );
  return snapshots.every(snapshot => snapshot.nowPlaying !== null);
}

/** Returns the seeded tracks with their uploaded artwork. A track's id is its title. */
export async function listSeededTracks(): Promise<SeededTrack[]> {
  const client = createPlayerClient('copper-fox');
  let page = await client.send<Page<SeededTrack>>('GET', '/player/tracks');
  const tracks = page.items;
  while (page.nextCursor) {
    page = await client.send('GET', `/player/tracks?cursor=${page.nextCursor}`);
    tracks.push(...page.items);
  }
  return tracks.map(({title, artist, genre, durationSec, artworkUrl}) => ({
    id: title,
    title,
    artist,
    genre,
    durationSec,
    artworkUrl,
  }));
}

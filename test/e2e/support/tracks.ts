export type TrackRecord = {
  id: string;
  title: string;
  artist: string;
  genre: string;
  durationSec: number;
};

/** The title is also the id, so that a test names a track in one way. */
export function buildTrackRecord(
  title: string,
  artist = 'Nina Okoye',
  genre = 'Soul',
): TrackRecord {
  return {id: title, title, artist, genre, durationSec: 200};
}

export const DEFAULT_TRACKS = [
  buildTrackRecord('After the Rain', 'Kofi Lane', 'Soul'),
  buildTrackRecord('Brass Monkey Blues', 'The Dockyard Five', 'Funk'),
  buildTrackRecord('Corazón Eléctrico', 'Luz Marina', 'Latin'),
  buildTrackRecord('Golden Hour Drive', 'Hollis Park', 'Indie'),
  buildTrackRecord('Last Train to Lisbon', 'Marlowe & the Tides', 'Disco'),
  buildTrackRecord('Neon Orchard', 'Velvet Static', 'Disco'),
  buildTrackRecord('Open Late', 'Mara Quill', 'House'),
  buildTrackRecord('Paper Moons', 'June Atlas', 'Indie'),
  buildTrackRecord('Saltwater', 'Nina Okoye', 'Soul'),
  buildTrackRecord('Slow Burn Sunday', 'Otis Vale', 'Soul'),
];

import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {findFreePort, startPythonModule, type StopProcess} from './processes';
import {DEFAULT_TRACKS} from './tracks';
import type {VenueDriver} from './VenueDriver';

/** Runs the real player simulator for `venue`, with one 24-hour slot that begins at `startsAt`. */
export async function startSimulator(
  venue: VenueDriver,
  startsAt: Date,
  dataDirectory: string,
): Promise<StopProcess> {
  const time = startsAt.toISOString().slice(11, 16);
  const playlist = {
    id: 'late-disco',
    name: 'Late Disco',
    kind: 'smart',
    rule: {genres: ['Disco']},
  };
  const slot = {
    weekday: startsAt.getUTCDay() || 7,
    startTime: time,
    endTime: time,
    playlistId: playlist.id,
  };
  const player = {
    slug: 'venue',
    playerKey: venue.api.token,
    tracks: DEFAULT_TRACKS,
    playlists: [playlist],
    schedule: {timeZone: 'UTC', slots: [slot]},
  };

  mkdirSync(dataDirectory, {recursive: true});
  writeFileSync(
    path.join(dataDirectory, 'players.json'),
    JSON.stringify([player]),
  );
  return startPythonModule(
    ['dev.player', 'run'],
    path.join(dataDirectory, 'player.log'),
    {DEV_DATA_DIRECTORY: dataDirectory, PLAYER_PORT: await findFreePort()},
  );
}

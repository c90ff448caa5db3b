import type {LiveSnapshot, QueueItem} from '../../../src/api/types';
import type {Coordinates} from '../../../src/utils/geo';
import {ApiClient} from './ApiClient';
import {runPythonModule} from './processes';
import {DEFAULT_TRACKS, type TrackRecord} from './tracks';

const HEARTBEAT_INTERVAL_MS = 30_000;
const METERS_PER_DEGREE = 111_195;
const PLAYLIST_ID = 'tonight';

export type VenueOptions = {
  name?: string;
  mode?: 'free' | 'paid';
  online?: boolean;
  /** Distance north of the test's origin, where the app is positioned. */
  distanceM?: number;
  tracks?: TrackRecord[];
  /** The active playlist's tracks. Defaults to all of `tracks`. */
  playlistTrackIds?: string[];
};

/** One venue and its player. Nothing plays or finishes unless the test says so. */
export class VenueDriver {
  readonly api: ApiClient;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  private constructor(
    readonly id: string,
    readonly name: string,
    readonly position: Coordinates,
    playerKey: string,
  ) {
    this.api = new ApiClient(playerKey);
  }

  static async create(
    origin: Coordinates,
    {
      name = 'Rope & Anchor',
      mode = 'free',
      online = true,
      distanceM = 100,
      tracks = DEFAULT_TRACKS,
      playlistTrackIds = tracks.map(track => track.id),
    }: VenueOptions,
  ): Promise<VenueDriver> {
    const lat = origin.lat + distanceM / METERS_PER_DEGREE;
    const output = await runPythonModule(
      'dev.backend.admin',
      'venues',
      'create',
      `--name=${name}`,
      '--address=14 Welsh Back',
      `--lat=${lat}`,
      `--lng=${origin.lng}`,
      `--mode=${mode}`,
      '--currency=GBP',
    );
    const {venueId, playerKey} = JSON.parse(output);
    const venue = new VenueDriver(venueId, name, {...origin, lat}, playerKey);
    await venue.api.send('POST', '/player/tracks/upsert', {tracks});
    await venue.setPlaylistTracks(playlistTrackIds);
    if (online) {
      await venue.goOnline();
    }
    return venue;
  }

  async setPlaylistTracks(trackIds: string[]) {
    await this.api.send('PUT', `/player/playlists/${PLAYLIST_ID}`, {
      name: 'Sunset Soul',
      kind: 'manual',
      trackIds,
    });
  }

  async setMode(mode: 'free' | 'paid') {
    await this.api.send('PATCH', '/player/venue', {mode});
  }

  async goOnline() {
    this.stopHeartbeats();
    await this.sendHeartbeat(true);
    this.heartbeatTimer = setInterval(
      () => this.sendHeartbeat(true),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async goOffline() {
    this.stopHeartbeats();
    await this.sendHeartbeat(false);
  }

  /** The server takes the venue offline 120 s after the last heartbeat. */
  stopHeartbeats() {
    clearInterval(this.heartbeatTimer);
  }

  getSnapshot(): Promise<Omit<LiveSnapshot, 'ownRequestIds'>> {
    return this.api.send('GET', '/player/queue');
  }

  /** Adds one of the venue's own tracks at the end of the queue. */
  addTrack(trackId: string): Promise<QueueItem> {
    return this.api.send('POST', '/player/queue', {trackId});
  }

  async startTrack(trackId: string, positionSec = 0) {
    await this.transitionItem(trackId, 'start', {positionSec});
  }

  async finishTrack(trackId: string) {
    await this.transitionItem(trackId, 'finish');
  }

  async rejectTrack(trackId: string, reason: string) {
    await this.transitionItem(trackId, 'reject', {reason});
  }

  private async sendHeartbeat(online: boolean) {
    await this.api.send('POST', '/player/heartbeat', {
      online,
      activePlaylistId: online ? PLAYLIST_ID : null,
    });
  }

  private async transitionItem(trackId: string, action: string, body?: object) {
    const {nowPlaying, queue} = await this.getSnapshot();
    const itemId =
      nowPlaying?.track.id === trackId
        ? nowPlaying.queueItemId
        : queue.find(item => item.track.id === trackId)?.id;
    if (!itemId) {
      throw new Error(`Track "${trackId}" is neither playing nor pending`);
    }
    await this.api.send('POST', `/player/queue/${itemId}/${action}`, body);
  }
}

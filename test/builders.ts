import type {Page} from '../src/api/pagination';
import type {
  CheckIn,
  LiveSnapshot,
  Me,
  Purchase,
  QueueItem,
  RequestRecord,
  Track,
  Venue,
  VenueDetail,
} from '../src/api/types';

const CHECK_IN_DURATION_MS = 4 * 60 * 60 * 1000;

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): Page<Item> {
  return {items, nextCursor};
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'patron-1',
    authSubject: 'subject-1',
    displayName: 'Sam',
    createdAt: '2027-01-08T12:00:00Z',
    creditBalance: 0,
    currentCheckInId: overrides.checkIn?.id ?? null,
    checkIn: null,
    lastCheckIn: null,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    id: 'check-in-1',
    patronId: 'patron-1',
    venueId: 'venue-1',
    venueName: 'Harbour Lounge',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + CHECK_IN_DURATION_MS).toISOString(),
    endedAt: null,
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: 'venue-1',
    name: 'Harbour Lounge',
    addressLine: '14 Welsh Back, Bristol',
    lat: 51.451,
    lng: -2.594,
    mode: 'free',
    online: true,
    activePlaylistId: 'playlist-1',
    activePlaylistName: 'Sunset Soul',
    lastHeartbeatAt: new Date().toISOString(),
    nextOpenAt: null,
    ...overrides,
  };
}

export function buildVenueDetail(
  overrides: Partial<VenueDetail> = {},
): VenueDetail {
  return {
    ...buildVenue(),
    timeZone: 'Europe/London',
    upcomingSlots: [],
    ...overrides,
  };
}

export function buildTrack(overrides: Partial<Track> = {}): Track {
  return {
    id: 'track-1',
    title: 'Saltwater',
    artist: 'Nina Okoye',
    genre: 'Soul',
    durationSec: 200,
    artworkUrl: null,
    thumbnailUrl: null,
    dominantColor: null,
    ...overrides,
  };
}

export function buildQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
  const track = overrides.track ?? buildTrack();
  return {
    id: 'request-1',
    venueId: 'venue-1',
    trackId: track.id,
    track,
    source: 'patron',
    patronId: 'patron-1',
    requestedAt: '2027-01-08T21:39:00Z',
    status: 'pending',
    rejectReason: null,
    creditsSpent: 0,
    refunded: false,
    ...overrides,
  };
}

export function buildRequestRecord(
  overrides: Partial<RequestRecord> = {},
): RequestRecord {
  return {
    ...buildQueueItem(overrides),
    venueName: 'Harbour Lounge',
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    id: 'purchase-1',
    patronId: 'patron-1',
    packId: 'credits_5',
    credits: 5,
    amountMinor: 299,
    currency: 'GBP',
    status: 'succeeded',
    providerRef: 'transaction-1',
    createdAt: '2027-01-08T21:35:00Z',
    ...overrides,
  };
}

export function buildLiveSnapshot(
  overrides: Partial<LiveSnapshot> = {},
): LiveSnapshot {
  return {
    version: 1,
    serverTime: new Date().toISOString(),
    online: true,
    mode: 'free',
    activePlaylist: {id: 'playlist-1', name: 'Sunset Soul', endsAt: null},
    closesAt: null,
    nowPlaying: null,
    queue: [],
    ownRequestIds: [],
    ...overrides,
  };
}

import type {components} from './schema';

type Schemas = components['schemas'];

export type ActivePlaylist = Schemas['ActivePlaylist'];
export type CheckIn = Schemas['CheckIn'];
export type CreditPack = Schemas['CreditPack'];
export type ErrorBody = Schemas['ErrorBody'];
export type Genre = Schemas['Genre'];
export type LiveSnapshot = Schemas['LiveSnapshot'];
export type Me = Schemas['Me'];
export type NowPlaying = Schemas['NowPlaying'];
export type Place = Schemas['Place'];
export type Purchase = Schemas['Purchase'];
export type PurchaseRequest = Schemas['PurchaseRequest'];
export type QueueItem = Schemas['QueueItem'];
export type RequestRecord = Schemas['RequestRecord'];
export type SocketEvent = Schemas['SocketEvent'];
export type TokenResponse = Schemas['TokenResponse'];
export type Track = Schemas['Track'];
export type TrackPage = Schemas['TrackPage'];
export type UpNextItem = Schemas['UpNextItem'];
export type Venue = Schemas['Venue'];
export type VenueDetail = Schemas['VenueDetail'];

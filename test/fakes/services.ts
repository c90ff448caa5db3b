import type {Services} from '../../src/services';
import {FakeAuthBrowser} from './FakeAuthBrowser';
import {FakeBilling} from './FakeBilling';
import {FakeConnectivity} from './FakeConnectivity';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeLocation} from './FakeLocation';
import {FakeMapView} from './FakeMapView';
import {FakeSocketServer} from './socket';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const socketServer = new FakeSocketServer();
  return {
    apiUrl: 'https://api.jukepin.test',
    authBrowser: new FakeAuthBrowser(),
    billing: new FakeBilling(),
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    location: new FakeLocation(),
    MapView: FakeMapView,
    createSocket: socketServer.createSocket,
    socketServer,
  } satisfies Services & {socketServer: FakeSocketServer};
}

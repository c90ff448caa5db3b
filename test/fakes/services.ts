import type {Services} from '../../src/services';
import {FakeAuthBrowser} from './FakeAuthBrowser';
import {FakeConnectivity} from './FakeConnectivity';
import {FakeCrashReporter} from './FakeCrashReporter';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: 'https://api.jukepin.test',
    authBrowser: new FakeAuthBrowser(),
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
  } satisfies Services;
}

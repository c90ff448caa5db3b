import type {AxiosAdapter} from 'axios';

import type {AuthBrowser} from './authBrowser';
import type {Billing} from './billing';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';
import type {LocationService} from './location';
import type {MapViewComponent} from './map';
import type {CreateSocket} from './socket';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export type Services = {
  /** Has no trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  billing: Billing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createSocket: CreateSocket;
  /** Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  location: LocationService;
  /** Null when no map provider is configured. */
  MapView: MapViewComponent | null;
};

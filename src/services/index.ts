import type {AxiosAdapter} from 'axios';

import type {AuthBrowser} from './authBrowser';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export type Services = {
  /** Has no trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
};

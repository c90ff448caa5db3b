import {test as base} from '../../e2e/support/fixtures';
import type {VenueDriver, VenueOptions} from '../../e2e/support/VenueDriver';
import {FaultInjector} from './FaultInjector';
import {ScreenRecorder} from './ScreenRecorder';
import {listSeededTracks} from './seed';

type Fixtures = {
  recorder: ScreenRecorder;
  faults: FaultInjector;
  /** Creates a venue with the seed's tracks and artwork. Nothing plays by itself. */
  createStockedVenue: (options?: VenueOptions) => Promise<VenueDriver>;
};

export const test = base.extend<Fixtures>({
  recorder: async ({app, page}, provide) => {
    // Chromium logs each injected fault and each interrupted handshake. Any other console message fails the run.
    app.allowConsoleMessage(/^Failed to load resource/);
    app.allowConsoleMessage(/closed before the connection is established/);
    await page.clock.install();
    await provide(new ScreenRecorder(page));
  },

  faults: async ({page}, provide) => {
    const faults = new FaultInjector(page);
    await provide(faults);
    await faults.clear();
  },

  createStockedVenue: async ({createVenue}, provide) => {
    await provide(async ({tracks = [], ...options} = {}) =>
      createVenue({
        name: options.mode === 'paid' ? 'The Copper Fox' : 'The Blue Room',
        tracks: [...tracks, ...(await listSeededTracks())],
        ...options,
      }),
    );
  },
});

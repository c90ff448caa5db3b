import type {
  DevicePosition,
  LocationFailure,
  LocationService,
  PositionOptions,
  PositionResult,
} from '../../src/services/location';

export const DEFAULT_POSITION: DevicePosition = {
  lat: 51.451,
  lng: -2.595,
  accuracyM: 10,
};

/** Starts with permission granted. Tests assign its fields to change that. */
export class FakeLocation implements LocationService {
  isPermissionRequested = true;
  position = DEFAULT_POSITION;
  /** Fails every read. */
  failure: LocationFailure | null = null;
  /** Fails high-accuracy reads only. */
  highAccuracyFailure: LocationFailure | null = null;
  readonly reads: PositionOptions[] = [];
  readonly openedSettingsPages: string[] = [];

  async hasRequestedPermission() {
    return this.isPermissionRequested;
  }

  async requestPermission() {
    this.isPermissionRequested = true;
  }

  async getPosition(options: PositionOptions): Promise<PositionResult> {
    this.reads.push(options);
    const failure =
      this.failure ?? (options.highAccuracy ? this.highAccuracyFailure : null);
    return failure ? {failure} : {position: this.position};
  }

  async openSettings(page: string) {
    this.openedSettingsPages.push(page);
  }
}

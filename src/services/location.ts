import type {Coordinates} from '../utils/geo';

export type DevicePosition = Coordinates & {
  /** Radius of uncertainty. Kilometers under an approximate permission. */
  accuracyM: number;
};

export type LocationFailure = 'denied' | 'servicesOff' | 'timeout';

export type PositionResult =
  | {position: DevicePosition; failure?: undefined}
  | {position?: undefined; failure: LocationFailure};

export type PositionOptions = {
  highAccuracy: boolean;
  timeoutMs: number;
  /** Age of the oldest acceptable cached position; 0 forces a fresh one. */
  maximumAgeMs: number;
};

/** The app's permissions, or the device-wide location switch. */
export type SettingsPage = 'permission' | 'locationServices';

export interface LocationService {
  /** Whether this installation has already shown the system's dialog. */
  hasRequestedPermission(): Promise<boolean>;
  /** Shows the system's dialog if it may, and resolves once that has closed. */
  requestPermission(): Promise<void>;
  /** Call only after permission was requested. Never rejects. */
  getPosition(options: PositionOptions): Promise<PositionResult>;
  openSettings(page: SettingsPage): Promise<void>;
}

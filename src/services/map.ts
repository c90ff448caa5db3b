import type {ComponentType, ReactElement} from 'react';

import type {Coordinates} from '../utils/geo';

export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 18;

/** `zoom` is a Web Mercator zoom level for 512-point tiles. */
export type MapCamera = {center: Coordinates; zoom: number};

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  /** The point of `content` that lies on `coordinates`. */
  anchor: 'center' | 'bottom';
  /** Draws the marker above all others. */
  isRaised?: boolean;
  content: ReactElement;
};

export type MapCircle = {center: Coordinates; radiusM: number; color: string};

export type MapViewProps = {
  /** The initial camera. The map moves again whenever this is a new object. */
  cameraTarget: MapCamera;
  cameraAnimationMs: number;
  colorScheme: 'dark' | 'light';
  markers: MapMarker[];
  circle: MapCircle | null;
  /** Height covered by overlays; the provider's attribution stays above it. */
  bottomInset: number;
  /** Called when the map comes to rest after a gesture or a camera move. */
  onCameraIdle(camera: MapCamera): void;
  /** Called for a tap on the map itself, outside every marker. */
  onPress(): void;
  /** Called when the map cannot be drawn at all. */
  onLoadError(): void;
};

/** Draws the base map and positions markers; the app supplies their content. */
export type MapViewComponent = ComponentType<MapViewProps>;

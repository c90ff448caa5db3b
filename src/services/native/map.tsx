import {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  setAccessToken,
  setTelemetryEnabled,
  type MapState,
} from '@rnmapbox/maps';
import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {StyleSheet} from 'react-native';

import {
  createCircleRing,
  wrapLongitude,
  type Coordinates,
} from '../../utils/geo';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapCamera,
  type MapCircle,
  type MapViewComponent,
  type MapViewProps,
} from '../map';

const STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/light-v11',
};
const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};
const ORNAMENT_MARGIN = 12;
const LOGO_WIDTH = 88;

function toPosition({lat, lng}: Coordinates): [number, number] {
  return [lng, lat];
}

function toCameraStop({center, zoom}: MapCamera) {
  return {centerCoordinate: toPosition(center), zoomLevel: zoom};
}

function toMapCamera({properties}: MapState): MapCamera {
  const [lng = 0, lat = 0] = properties.center;
  return {center: {lat, lng: wrapLongitude(lng)}, zoom: properties.zoom};
}

function CircleOverlay({center, radiusM, color}: MapCircle) {
  const ring = createCircleRing(center, radiusM).map(toPosition);
  return (
    <ShapeSource id="circle" shape={{type: 'Polygon', coordinates: [ring]}}>
      <FillLayer id="circleFill" style={{fillColor: color, fillOpacity: 0.1}} />
      <LineLayer id="circleLine" style={{lineColor: color, lineOpacity: 0.4}} />
    </ShapeSource>
  );
}

function MapboxMapView({
  cameraTarget,
  cameraAnimationMs,
  colorScheme,
  markers,
  circle,
  bottomInset,
  onCameraIdle,
  onPress,
  onLoadError,
}: MapViewProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const appliedTargetRef = useRef(cameraTarget);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [initialStop] = useState(() => toCameraStop(cameraTarget));

  // Camera mounts only after MapView's first layout, so a target that arrives
  // earlier waits for the style.
  useEffect(() => {
    if (isStyleLoaded && appliedTargetRef.current !== cameraTarget) {
      appliedTargetRef.current = cameraTarget;
      cameraRef.current?.setCamera({
        ...toCameraStop(cameraTarget),
        animationMode: cameraAnimationMs > 0 ? 'easeTo' : 'none',
        animationDuration: cameraAnimationMs,
      });
    }
  }, [cameraTarget, cameraAnimationMs, isStyleLoaded]);

  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <MapView
      style={styles.map}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms require the logo and the attribution to stay visible.
      logoEnabled
      logoPosition={{bottom: ornamentBottom, left: ORNAMENT_MARGIN}}
      attributionEnabled
      attributionPosition={{
        bottom: ornamentBottom,
        left: ORNAMENT_MARGIN + LOGO_WIDTH,
      }}
      onPress={() => onPress()}
      onMapIdle={state => onCameraIdle(toMapCamera(state))}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      // After the style has loaded, this event reports single tiles.
      onMapLoadingError={() => !isStyleLoaded && onLoadError()}>
      <Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_MAP_ZOOM}
        maxZoomLevel={MAX_MAP_ZOOM}
      />
      {circle && <CircleOverlay {...circle} />}
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={toPosition(marker.coordinates)}
          anchor={ANCHORS[marker.anchor]}
          isSelected={marker.isRaised}
          allowOverlap>
          {marker.content}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Returns null without `accessToken`: mounting a map would crash on Android. */
export function createNativeMapView(
  accessToken: string | undefined,
): MapViewComponent | null {
  const trimmedToken = accessToken?.trim();
  if (!trimmedToken) {
    return null;
  }
  // In this order: on Android, the telemetry call creates a map of its own.
  void setAccessToken(trimmedToken);
  setTelemetryEnabled(false);
  return MapboxMapView;
}

const styles = StyleSheet.create({
  map: {flex: 1},
});

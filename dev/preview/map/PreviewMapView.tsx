import {
  useLayoutEffect,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapViewProps} from '../../../src/services/map';
import {DEFAULT_SETTINGS, usePreviewSettings} from '../settings';
import {drawBaseMap} from './drawBaseMap';
import {getScreenOffset, panCamera, zoomCamera, type Point} from './projection';
import {usePreviewCamera} from './usePreviewCamera';

const CITY_ORIGIN = {
  lat: DEFAULT_SETTINGS.latitude,
  lng: DEFAULT_SETTINGS.longitude,
};
const DRAG_THRESHOLD_PT = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
/** Markers this far outside the map may still overlap its edge. */
const MARKER_MARGIN_PT = 70;

/** The pointer's offset from the map's center, whatever the frame's scale. */
function getPointerOffset(event: MouseEvent<HTMLElement>): Point {
  const rect = event.currentTarget.getBoundingClientRect();
  const scale = rect.width / event.currentTarget.offsetWidth;
  return {
    x: (event.clientX - rect.left - rect.width / 2) / scale,
    y: (event.clientY - rect.top - rect.height / 2) / scale,
  };
}

/** Stands in for Mapbox: drag to pan; scroll or double-click to zoom. */
export function PreviewMapView(props: MapViewProps) {
  const {colorScheme, markers, circle, onPress, onLoadError} = props;
  const {camera, applyGesture} = usePreviewCamera(props);
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const dragRef = useRef<{offset: Point; hasMoved: boolean} | null>(null);
  const pixelRatio = window.devicePixelRatio;

  const {isMapAvailable} = usePreviewSettings();
  useLayoutEffect(() => {
    if (!isMapAvailable) {
      onLoadError();
    }
  }, [isMapAvailable, onLoadError]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    context?.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
    if (context) {
      drawBaseMap(context, {
        camera,
        origin: CITY_ORIGIN,
        width,
        height,
        colorScheme,
        circle,
      });
    }
  }, [camera, width, height, colorScheme, circle, pixelRatio]);

  function startDrag(event: PointerEvent<HTMLElement>) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = {offset: getPointerOffset(event), hasMoved: false};
  }

  function continueDrag(event: PointerEvent<HTMLElement>) {
    const drag = dragRef.current;
    if (!drag) {
      return;
    }
    const offset = getPointerOffset(event);
    const delta = {x: drag.offset.x - offset.x, y: drag.offset.y - offset.y};
    if (drag.hasMoved || Math.hypot(delta.x, delta.y) > DRAG_THRESHOLD_PT) {
      dragRef.current = {offset, hasMoved: true};
      applyGesture(current => panCamera(current, delta));
    }
  }

  function endDrag() {
    if (dragRef.current?.hasMoved === false) {
      onPress();
    }
    dragRef.current = null;
  }

  function zoomAtPointer(event: MouseEvent<HTMLElement>, zoomDelta: number) {
    const focus = getPointerOffset(event);
    applyGesture(current => zoomCamera(current, zoomDelta, focus));
  }

  return (
    <View
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <canvas
        ref={canvasRef}
        data-testid="preview-map"
        width={width * pixelRatio}
        height={height * pixelRatio}
        style={CANVAS_STYLE}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onPointerCancel={() => (dragRef.current = null)}
        onDoubleClick={event => zoomAtPointer(event, 1)}
        onWheel={(event: WheelEvent<HTMLElement>) =>
          zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)
        }
      />
      {markers.map(marker => {
        const {x, y} = getScreenOffset(camera, marker.coordinates);
        const isVisible =
          Math.abs(x) < width / 2 + MARKER_MARGIN_PT &&
          Math.abs(y) < height / 2 + MARKER_MARGIN_PT;
        return (
          isVisible && (
            <View
              key={marker.id}
              style={[
                styles.marker,
                styles[marker.anchor],
                marker.isRaised && styles.raised,
                {left: width / 2 + x, top: height / 2 + y},
              ]}>
              {marker.content}
            </View>
          )
        );
      })}
    </View>
  );
}

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'grab',
  touchAction: 'none',
} as const;

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  marker: {position: 'absolute', pointerEvents: 'box-none'},
  center: {transform: [{translateX: '-50%'}, {translateY: '-50%'}]},
  bottom: {transform: [{translateX: '-50%'}, {translateY: '-100%'}]},
  raised: {zIndex: 1},
});

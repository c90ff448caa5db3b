import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapCamera, MapViewProps} from '../../../src/services/map';
import {interpolateCamera} from './projection';

const IDLE_DELAY_MS = 150;

/** The stand-in's camera: follows `cameraTarget` until a gesture takes over. */
export function usePreviewCamera({
  cameraTarget,
  cameraAnimationMs,
  onCameraIdle,
}: MapViewProps) {
  const [camera, setCamera] = useState(cameraTarget);
  const animationFrameRef = useRef(0);

  const animateCamera = useEffectEvent((target: MapCamera) => {
    const startTimeMs = performance.now();
    const drawFrame = () => {
      const elapsedMs = performance.now() - startTimeMs;
      if (elapsedMs >= cameraAnimationMs) {
        setCamera(target);
        return;
      }
      const easedProgress = 1 - (1 - elapsedMs / cameraAnimationMs) ** 3;
      setCamera(interpolateCamera(camera, target, easedProgress));
      animationFrameRef.current = requestAnimationFrame(drawFrame);
    };
    animationFrameRef.current = requestAnimationFrame(drawFrame);
  });
  useEffect(() => {
    animateCamera(cameraTarget);
    return () => cancelAnimationFrame(animationFrameRef.current);
  }, [cameraTarget]);

  const reportIdle = useEffectEvent(onCameraIdle);
  useEffect(() => {
    const timer = setTimeout(() => reportIdle(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
    // A new target means that the camera is about to move, so it is not idle.
  }, [camera, cameraTarget]);

  const applyGesture = useCallback(
    (transform: (current: MapCamera) => MapCamera) => {
      cancelAnimationFrame(animationFrameRef.current);
      setCamera(transform);
    },
    [],
  );

  return {camera, applyGesture};
}

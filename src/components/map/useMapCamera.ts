import {useEffect, useEffectEvent, useState} from 'react';
import type {Bounds, CameraTarget, Viewport} from '../../types/geometry';
import {
  FIELD_ZOOM,
  getCameraOfBounds,
  getViewport,
  resolveCamera,
  type MapFrame,
} from '../../utils/map/camera';

/** Across more zoom levels than this, the camera jumps instead of flying. */
const MAX_ANIMATED_ZOOM_CHANGE = 5;

interface MapCameraOptions {
  target: CameraTarget;
  frame: MapFrame;
  /** False while `frame` is an estimate. */
  isMeasured: boolean;
  onViewportChange?(viewport: Viewport): void;
}

/** Resolves each new `target` to a camera command, and reports where the camera rests. */
export function useMapCamera({
  target,
  frame,
  isMeasured,
  onViewportChange,
}: MapCameraOptions) {
  const [command, setCommand] = useState(() => ({
    target,
    isMeasured,
    camera: resolveCamera(target, frame, FIELD_ZOOM),
    isAnimated: false,
  }));
  const [currentZoom, setCurrentZoom] = useState(command.camera.zoom);

  // A change of insets alone must not undo the user's panning.
  if (target !== command.target || isMeasured !== command.isMeasured) {
    const camera = resolveCamera(target, frame, currentZoom);
    const isAnimated =
      command.isMeasured &&
      Math.abs(camera.zoom - currentZoom) <= MAX_ANIMATED_ZOOM_CHANGE;
    setCommand({target, isMeasured, camera, isAnimated});
    setCurrentZoom(camera.zoom);
  }

  // The destination's overlays mount while the camera is still moving.
  const reportDestination = useEffectEvent(() =>
    onViewportChange?.(getViewport(command.camera, frame)),
  );
  useEffect(() => {
    reportDestination();
  }, [command]);

  function handleCameraIdle(bounds: Bounds) {
    const camera = getCameraOfBounds(bounds, frame);
    // A map view that has no size yet reports empty bounds.
    if (Number.isFinite(camera.zoom)) {
      setCurrentZoom(camera.zoom);
      onViewportChange?.(getViewport(camera, frame));
    }
  }

  return {
    camera: command.camera,
    isCameraAnimated: command.isAnimated,
    onCameraIdle: handleCameraIdle,
  };
}

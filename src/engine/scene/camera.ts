import { clampNumber } from '../math/scalar';
import type { Point, Size } from './geometry';

export type Camera = {
  /** Degrees anticlockwise seen from above. At 0 the camera is on the +y side of the scene. */
  yaw: number;
  /** Degrees above the horizontal. */
  pitch: number;
  zoom: number;
  /** Pixels by which zooming toward a focal point has moved the picture. */
  panX: number;
  panY: number;
};

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;
const MAX_PITCH = 80;
const ORBIT_DEGREES_PER_PIXEL = 0.5;

/** Returns the camera after a drag of `change` pixels. The scene turns with the finger. */
export function orbitCamera(camera: Camera, change: Point): Camera {
  'worklet';
  return {
    ...camera,
    yaw: camera.yaw - change.x * ORBIT_DEGREES_PER_PIXEL,
    pitch: clampNumber(camera.pitch + change.y * ORBIT_DEGREES_PER_PIXEL, -MAX_PITCH, MAX_PITCH),
  };
}

/**
 * Returns the camera after one step of a pinch. What was drawn at `previousFocus` is drawn at
 * `focus` afterwards, unless that would move the picture further than a pinch in a corner of the
 * viewport does. `origin` is the point that the picture scales about when the pan is zero.
 */
export function pinchCamera(
  camera: Camera,
  pinch: { scaleChange: number; previousFocus: Point; focus: Point },
  origin: Point,
  viewport: Size,
): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom * pinch.scaleChange, MIN_ZOOM, MAX_ZOOM);
  const getPan = (axis: keyof Point, previousPan: number, length: number): number => {
    const offset = pinch.previousFocus[axis] - origin[axis] - previousPan;
    const pan = pinch.focus[axis] - origin[axis] - (offset * zoom) / camera.zoom;
    const limit = Math.abs(zoom - 1) * Math.max(origin[axis], length - origin[axis]);
    return clampNumber(pan, -limit, limit);
  };
  return {
    ...camera,
    zoom,
    panX: getPan('x', camera.panX, viewport.width),
    panY: getPan('y', camera.panY, viewport.height),
  };
}

/** Returns `target` with the equivalent yaw that is the shortest turn away from `camera`. */
export function getNearestEquivalentCamera(target: Camera, camera: Camera): Camera {
  'worklet';
  return { ...target, yaw: target.yaw + 360 * Math.round((camera.yaw - target.yaw) / 360) };
}

import { interpolatePoint } from '../math/vector';
import { samplePose } from '../motion/samplePose';
import type { Timeline } from '../motion/timelineTypes';
import { hasOverlap, type Bounds } from './bounds';
import { createFigureParts } from './figure/createFigureParts';
import { createSkeleton } from './figure/skeleton';
import { mergeParts, type Layer, type Part } from './layers';
import type { Palette } from './palette';
import { getGroundDepth, type Projection } from './projection';
import { createPropPart } from './props';
import { createShadowPart } from './shadows';
import { createTrailParts } from './trails';
import { getViewerIndex, type ViewAids } from './viewAids';

/** What a frame depends on, apart from the camera and the time. */
export interface Scene {
  timeline: Timeline;
  palette: Palette;
  viewAids: ViewAids;
  /** The viewport in pixels. A part outside it is omitted, so native code does not parse its path. */
  visibleBounds: Bounds;
}

const SOLO_LAYER_COUNT = 29;
const LAYERS_PER_EXTRA_JUGGLER = 15;
/** Further jugglers are smaller and overlap little, so they share the layers of the first three. */
const MAX_LAYER_COUNT = 59;

/** Returns the number of SVG paths that the frames of a pattern are drawn with. */
export function getLayerCount(jugglerCount: number): number {
  'worklet';
  return Math.min(
    MAX_LAYER_COUNT,
    SOLO_LAYER_COUNT + LAYERS_PER_EXTRA_JUGGLER * (jugglerCount - 1),
  );
}

function createFrameParts(scene: Scene, projection: Projection, time: number): Part[] {
  'worklet';
  const { timeline, palette, viewAids, visibleBounds } = scene;
  const { propPositions, jugglerPoses } = samplePose(timeline, time);
  const skeletons = jugglerPoses.map((pose, jugglerIndex) =>
    createSkeleton(timeline, jugglerIndex, time, pose, propPositions),
  );
  const translucentIndex = getViewerIndex(viewAids);
  const bodyDepths = skeletons.map(({ pelvis, chest }, jugglerIndex) => {
    if (jugglerIndex === translucentIndex) {
      // A translucent body hides nothing, so it starts no band.
      return -Infinity;
    }
    return getGroundDepth(projection, interpolatePoint(pelvis.origin, chest.origin, 0.5));
  });
  const context = { projection, palette, bodyDepths };

  const parts: Part[] = [];
  jugglerPoses.forEach((pose, jugglerIndex) => {
    const isTranslucent = jugglerIndex === translucentIndex;
    const figure = { jugglerIndex, pose, skeleton: skeletons[jugglerIndex], isTranslucent };
    parts.push(...createFigureParts(context, figure, propPositions));
  });
  propPositions.forEach((position, index) => {
    const prop = { index, position, isFollowed: viewAids.followsProp && index === 0 };
    parts.push(createPropPart(context, prop));
    if (viewAids.showsTrails || prop.isFollowed) {
      parts.push(...createTrailParts(context, prop, timeline, time));
    }
  });
  return parts
    .filter(part => hasOverlap(part.bounds, visibleBounds))
    .concat(createShadowPart(context, skeletons, propPositions));
}

/** Returns the layers of one frame from bottom to top: at most `getLayerCount` of them. */
export function renderFrame(scene: Scene, projection: Projection, time: number): Layer[] {
  'worklet';
  const parts = createFrameParts(scene, projection, time);
  return mergeParts(parts, getLayerCount(scene.timeline.jugglerCount));
}

import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Timeline } from '../../engine/motion/timelineTypes';
import type { Camera } from '../../engine/scene/camera';
import { measureExtents } from '../../engine/scene/extents';
import {
  createFraming,
  getDrawnRegion,
  type Crop,
  type Framing,
  type Insets,
} from '../../engine/scene/framing';
import type { Region, Size } from '../../engine/scene/geometry';
import { getHomeCamera } from '../../engine/scene/homeCamera';
import { createProjection, type Projection } from '../../engine/scene/projection';
import { getViewerIndex } from '../../engine/scene/viewAids';
import type { Player } from './usePlayer';
import { useSharedCopy } from './useSharedCopy';

/** A pattern fitted to a viewport. */
export interface Stage {
  /** The player's timeline, for worklets. */
  sharedTimeline: SharedValue<Timeline | null>;
  viewport: Size;
  framing: Framing;
  homeCamera: Camera;
  /** The live camera, which gestures write on the UI thread. */
  camera: SharedValue<Camera>;
  projection: DerivedValue<Projection>;
  /** The part of the viewport that the animated SVG covers. */
  region: Region;
}

export function useStage(player: Player, viewport: Size, insets: Insets, crop: Crop): Stage {
  const { timeline, store } = player;
  const { top, right, bottom, left } = insets;
  const viewerIndex = useStore(store, state => getViewerIndex(state.viewAids));
  const committedCamera = useStore(store, state => state.camera);
  const isCameraMoving = useStore(store, state => state.isCameraMoving);

  const sharedTimeline = useSharedCopy(timeline);
  const extents = useMemo(() => measureExtents(timeline), [timeline]);
  const homeCamera = useMemo(() => getHomeCamera(timeline, viewerIndex), [timeline, viewerIndex]);
  const framing = useMemo(
    () =>
      createFraming(extents, {
        viewport,
        insets: { top, right, bottom, left },
        crop,
        camera: homeCamera,
      }),
    [extents, viewport, top, right, bottom, left, crop, homeCamera],
  );

  const restingCamera = committedCamera ?? homeCamera;
  const camera = useSharedValue(restingCamera);
  useEffect(() => {
    if (committedCamera === null) {
      camera.set(homeCamera);
    }
  }, [camera, committedCamera, homeCamera]);
  const { lens } = framing;
  const projection = useDerivedValue(() => createProjection(lens, camera.get()));

  const region = useMemo(
    () =>
      isCameraMoving
        ? { left: 0, top: 0, ...viewport }
        : getDrawnRegion(extents, createProjection(lens, restingCamera), viewport),
    [isCameraMoving, viewport, extents, lens, restingCamera],
  );
  return { sharedTimeline, viewport, framing, homeCamera, camera, projection, region };
}

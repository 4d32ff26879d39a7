import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { Easing, cancelAnimation, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getNearestEquivalentCamera, orbitCamera, pinchCamera } from '../../engine/scene/camera';
import type { Point } from '../../engine/scene/geometry';
import type { PlayerStore } from '../../store/playerStore';
import type { Stage } from './useStage';

type CameraMove = 'orbit' | 'pinch' | 'reset';

const RESET_MS = 380;
const MAX_TAP_DISTANCE = 24;
/** Leaves the side edges to the back gesture. On iOS a pan would compete with it as an equal. */
const ORBIT_HIT_SLOP = { horizontal: -24 };

/** One finger orbits, two fingers zoom toward their focal point, and a double tap resets. */
export function useCameraGesture(stage: Stage, store: PlayerStore): ComposedGesture {
  const { camera, homeCamera, viewport } = stage;
  const { origin } = stage.framing.lens;
  const { startCameraMove, commitCamera } = store.getState();
  const activeMoves = useSharedValue<CameraMove[]>([]);
  const isPinching = useSharedValue(false);
  const previousFocus = useSharedValue<Point>({ x: 0, y: 0 });

  // A move starts when a finger lands, so that the SVG has grown before the camera changes.
  const startMove = (move: CameraMove): void => {
    'worklet';
    activeMoves.set([...activeMoves.get(), move]);
    scheduleOnRN(startCameraMove);
  };
  const endMove = (move: CameraMove): void => {
    'worklet';
    activeMoves.set(activeMoves.get().filter(activeMove => activeMove !== move));
    if (activeMoves.get().length === 0) {
      scheduleOnRN(commitCamera, { ...camera.get() });
    }
  };

  const orbit = usePanGesture({
    maxPointers: 1,
    hitSlop: ORBIT_HIT_SLOP,
    onBegin: () => {
      'worklet';
      startMove('orbit');
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      // On iOS, `maxPointers` does not end a pan that a second finger joins.
      if (!isPinching.get()) {
        camera.set(orbitCamera(camera.get(), { x: changeX, y: changeY }));
      }
    },
    onFinalize: () => {
      'worklet';
      endMove('orbit');
    },
  });

  const pinch = usePinchGesture({
    onBegin: () => {
      'worklet';
      startMove('pinch');
    },
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      isPinching.set(true);
      previousFocus.set({ x: focalX, y: focalY });
    },
    onUpdate: ({ scaleChange, focalX, focalY, numberOfPointers }) => {
      'worklet';
      // When a finger lifts, the focal point jumps to the one that remains.
      if (numberOfPointers >= 2) {
        const focus = { x: focalX, y: focalY };
        const step = { scaleChange, previousFocus: previousFocus.get(), focus };
        camera.set(pinchCamera(camera.get(), step, origin, viewport));
        previousFocus.set(focus);
      }
    },
    onFinalize: () => {
      'worklet';
      isPinching.set(false);
      endMove('pinch');
    },
  });

  const reset = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      'worklet';
      const timing = { duration: RESET_MS, easing: Easing.out(Easing.cubic) };
      const target = getNearestEquivalentCamera(homeCamera, camera.get());
      // Cancelling an earlier reset ends its move, so it has to come before this one starts.
      cancelAnimation(camera);
      startMove('reset');
      camera.set(withTiming(target, timing, () => endMove('reset')));
    },
  });

  // Without the competition, two quick pinches would count as a double tap.
  return useCompetingGestures(useSimultaneousGestures(orbit, pinch), reset);
}

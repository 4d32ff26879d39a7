import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type { Timeline } from '../../engine/motion/timelineTypes';
import { advanceTime, getStepTime, MIN_FRAME_MS } from '../../engine/scene/clock';
import { createPlayerStore, type PlayerState, type PlayerStore } from '../../store/playerStore';
import { useIsAppInForeground } from './useIsAppInForeground';

export interface Player {
  timeline: Timeline;
  store: PlayerStore;
  /** Timeline seconds. */
  time: SharedValue<number>;
  togglePlayback(): void;
  /** Pauses, and moves to the next or the previous whole beat. */
  stepBeat(direction: -1 | 1): void;
}

const STEP_TIMING = { duration: 320, easing: Easing.out(Easing.quad) };

/** Advances the returned time on the UI thread while the pattern is playing and can be seen. */
function useClock(store: PlayerStore, playbackFactor: number): SharedValue<number> {
  const time = useSharedValue(0);
  const rate = useSharedValue(0);
  const skippedMilliseconds = useSharedValue(0);
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();

  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameMilliseconds = skippedMilliseconds.get() + (timeSincePreviousFrame ?? 0);
      const isSkipped = frameMilliseconds < MIN_FRAME_MS;
      skippedMilliseconds.set(isSkipped ? frameMilliseconds : 0);
      if (!isSkipped) {
        time.set(advanceTime(time.get(), frameMilliseconds, rate.get()));
      }
    },
    [time, rate, skippedMilliseconds],
  );
  const { setActive } = useFrameCallback(advanceClock, false);

  // A subscription acts at once, so the clock has stopped before a step starts to animate the time.
  useEffect(() => {
    const applyState = ({ isPlaying, speed }: PlayerState): void => {
      rate.set(speed * playbackFactor);
      setActive(isPlaying && isFocused && isInForeground);
    };
    applyState(store.getState());
    return store.subscribe(applyState);
  }, [store, rate, setActive, playbackFactor, isFocused, isInForeground]);
  return time;
}

/** Creates the play state of one canvas. It starts paused when the system asks for reduced motion. */
export function usePlayer(timeline: Timeline, initialSpeed: number): Player {
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() =>
    createPlayerStore({ isPlaying: !isMotionReduced, speed: initialSpeed }),
  );
  const time = useClock(store, timeline.playbackFactor);
  // A step continues from the previous step's target, so that quick taps each count.
  const stepTargetTime = useRef<number | null>(null);

  return useMemo(() => {
    const togglePlayback = (): void => {
      const { isPlaying, setIsPlaying } = store.getState();
      stepTargetTime.current = null;
      setIsPlaying(!isPlaying);
    };
    const stepBeat = (direction: -1 | 1): void => {
      store.getState().setIsPlaying(false);
      const targetTime = getStepTime(timeline, stepTargetTime.current ?? time.get(), direction);
      stepTargetTime.current = targetTime;
      time.set(withTiming(targetTime, STEP_TIMING));
    };
    return { timeline, store, time, togglePlayback, stepBeat };
  }, [timeline, store, time]);
}

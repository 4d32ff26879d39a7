import { act } from '@testing-library/react-native';
import { createContext } from 'node:vm';
import * as gestureHandler from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlayer } from '../../../src/components/canvas/usePlayer';
import { renderFrame } from '../../../src/engine/scene/renderFrame';
import { HighlightedNotation } from '../../../src/screens/Animation/HighlightedNotation';
import { getScrollOffset } from '../../../src/screens/Animation/layOutNotation';
import { buildCustomTimeline, buildPresetTimeline } from '../../support/motionHelpers';
import { getPattern } from '../../support/notationHelpers';
import { setUpScene } from '../../support/sceneHelpers';
import {
  copyToRuntime,
  findWorkletViolations,
  listFirstArguments,
  type Worklet,
} from '../../support/worklets';
import { renderCanvas, renderScreen } from './renderCanvas';

jest.mock('react-native-reanimated', () =>
  require('../../support/spyOnExports').spyOnExports('react-native-reanimated', [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ]),
);
jest.mock('react-native-gesture-handler', () =>
  require('../../support/spyOnExports').spyOnExports('react-native-gesture-handler', [
    'usePanGesture',
    'usePinchGesture',
    'useTapGesture',
  ]),
);

test('every frame and gesture callback reaches only worklets', async () => {
  const { player } = await renderCanvas('<3p|3p>');
  const { setViewAid, startCameraMove, commitCamera } = player.store.getState();
  await act(async () => setViewAid('showsHandPaths', true));

  const { Easing, cancelAnimation, withTiming } = reanimated;
  const { useAnimatedProps, useAnimatedStyle, useDerivedValue, useFrameCallback } = reanimated;
  const { usePanGesture, usePinchGesture, useTapGesture } = gestureHandler;
  const roots = listFirstArguments(
    useAnimatedProps,
    useAnimatedStyle,
    useDerivedValue,
    useFrameCallback,
    usePanGesture,
    usePinchGesture,
    useTapGesture,
  );
  // The store's actions are only handed to scheduleOnRN, and the rest belongs to the libraries.
  const visited = new Set<unknown>([
    startCameraMove,
    commitCamera,
    scheduleOnRN,
    withTiming,
    cancelAnimation,
    Easing,
  ]);

  expect(findWorkletViolations(roots, 'canvas', visited)).toEqual([]);
  expect(visited).toContain(renderFrame);
  expect([...visited].map(value => (value as Worklet)?.name)).toEqual(
    expect.arrayContaining([
      'advanceTime',
      'orbitCamera',
      'pinchCamera',
      'projectFloorCircle',
      'traceHandPaths',
    ]),
  );
});

test("the notation's highlight and scroll reach only worklets", async () => {
  const pattern = getPattern('531');
  const timeline = buildPresetTimeline('531');
  jest.clearAllMocks();
  await renderScreen(function NotationScreen() {
    return <HighlightedNotation pattern={pattern} player={usePlayer(timeline, 1)} />;
  }, /^notation-viewport$/);

  const { useAnimatedReaction, useAnimatedStyle, useDerivedValue, withTiming } = reanimated;
  const roots = listFirstArguments(useAnimatedReaction, useAnimatedStyle, useDerivedValue);
  const visited = new Set<unknown>([withTiming]);

  expect(findWorkletViolations(roots, 'notation', visited)).toEqual([]);
  expect(visited).toContain(getScrollOffset);
});

test('the closure walk finds a plain function', () => {
  const getPlainValue = () => 1;
  function callPlainFunction() {
    'worklet';
    return getPlainValue();
  }
  expect(findWorkletViolations(callPlainFunction, 'root', new Set())).toEqual([
    'root > callPlainFunction > getPlainValue is not a worklet',
  ]);
});

test('a frame is the same on a runtime that has only the worklets and frozen data', () => {
  const timeline = buildCustomTimeline(
    '<[43p] 2 3B|[43p] 2 3B>',
    'body=(0,0,-100)...(40,30,-120)...|(180,0,100).',
  );
  const { scene, projection } = setUpScene(
    timeline,
    { zoom: 4 },
    { followsProp: true, isOwnView: true },
  );
  const [isolatedRenderFrame, ...frameArguments] = copyToRuntime(
    [renderFrame, scene, projection],
    createContext(),
  ) as [typeof renderFrame, typeof scene, typeof projection];

  for (const time of [0, 0.37, 1.9]) {
    expect(isolatedRenderFrame(...frameArguments, time)).toEqual(
      renderFrame(scene, projection, time),
    );
  }
});

import { act } from '@testing-library/react-native';
import { createContext } from 'node:vm';
import * as gestureHandler from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { renderFrame } from '../../../src/engine/scene/renderFrame';
import { buildCustomTimeline } from '../../support/motionHelpers';
import { setUpScene } from '../../support/sceneHelpers';
import {
  copyToRuntime,
  findWorkletViolations,
  listFirstArguments,
  type Worklet,
} from '../../support/worklets';
import { renderCanvas } from './renderCanvas';

jest.mock('react-native-reanimated', () =>
  require('../../support/spyOnHooks').spyOnHooks('react-native-reanimated', [
    'useAnimatedProps',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ]),
);
jest.mock('react-native-gesture-handler', () =>
  require('../../support/spyOnHooks').spyOnHooks('react-native-gesture-handler', [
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

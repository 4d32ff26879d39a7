// On a phone these functions run on another JavaScript runtime, which receives only each worklet's
// source text and closure. A function without the 'worklet' directive fails there and nowhere else.
import { createContext, runInContext } from 'node:vm';
import { act } from '@testing-library/react-native';
import * as gestureHandler from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { renderFrame } from '../../src/engine/scene/renderFrame';
import { setUpScene } from '../engine/scene/sceneHelpers';
import { buildCustomTimeline } from '../support/motionHelpers';
import { renderCanvas } from './renderCanvas';

interface Worklet {
  name: string;
  __closure?: unknown[];
  __initData?: { code: string };
}

function mockHooks(moduleName: string, hookNames: string[]) {
  const library = jest.requireActual(moduleName);
  const spies = hookNames.map(name => [name, { value: jest.fn(library[name]) }]);
  return Object.create(library, Object.fromEntries(spies));
}

jest.mock('react-native-reanimated', () =>
  mockHooks('react-native-reanimated', ['useAnimatedProps', 'useDerivedValue', 'useFrameCallback']),
);
jest.mock('react-native-gesture-handler', () =>
  mockHooks('react-native-gesture-handler', ['usePanGesture', 'usePinchGesture', 'useTapGesture']),
);

function listFirstArguments(...hooks: unknown[]): unknown[] {
  return hooks.flatMap(hook => (hook as jest.Mock).mock.calls.map(([argument]) => argument));
}

/** Walks closures and the data in them. `visited` holds the values that are not walked. */
function findFaults(value: unknown, path: string, visited: Set<unknown>): string[] {
  if (visited.has(value) || reanimated.isSharedValue(value) || Object(value) !== value) {
    return [];
  }
  visited.add(value);
  if (typeof value !== 'function') {
    return Object.values(value as object).flatMap(child => findFaults(child, path, visited));
  }
  const { name, __closure: closure, __initData: initData } = value as Worklet;
  const ownPath = `${path} > ${name}`;
  if (initData === undefined) {
    return [`${ownPath} is not a worklet`];
  }
  return (closure ?? []).flatMap(child =>
    child === undefined
      ? [`${ownPath} captures a value before its definition`]
      : findFaults(child, ownPath, visited),
  );
}

/** Rebuilds `value` in `runtime` as react-native-worklets does: from source text and frozen copies. */
function copyToRuntime(value: unknown, runtime: object): unknown {
  if (typeof value === 'function') {
    const { __closure: closure, __initData: initData } = value as Worklet;
    return runInContext(initData!.code, runtime).bind({
      __closure: copyToRuntime(closure, runtime),
    });
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  const entries = Object.entries(value).map(([key, child]) => [key, copyToRuntime(child, runtime)]);
  return Object.freeze(Object.assign(copy, Object.fromEntries(entries)));
}

test('every frame and gesture callback reaches only worklets', async () => {
  jest.useFakeTimers();
  const { player } = await renderCanvas('3');
  const { setViewAid, startCameraMove, commitCamera } = player.store.getState();
  await act(async () => setViewAid('showsHandPaths', true));

  const { Easing, cancelAnimation, withTiming } = reanimated;
  const { useAnimatedProps, useDerivedValue, useFrameCallback } = reanimated;
  const { usePanGesture, usePinchGesture, useTapGesture } = gestureHandler;
  const roots = listFirstArguments(
    useAnimatedProps,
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

  expect(findFaults(roots, 'canvas', visited)).toEqual([]);
  expect(visited).toContain(renderFrame);
  expect([...visited].map(value => (value as Worklet)?.name)).toEqual(
    expect.arrayContaining([
      'advanceTime',
      'orbitCamera',
      'pinchCamera',
      'traceFloor',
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
  expect(findFaults(callPlainFunction, 'root', new Set())).toEqual([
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

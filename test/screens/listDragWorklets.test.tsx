import { renderHook } from '@testing-library/react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ServicesContext } from '../../src/hooks/useServices';
import { useRowDrag } from '../../src/screens/List/ReorderableList/useRowDrag';
import { createFakeServices } from '../support/fakeServices';
import { findWorkletViolations, listFirstArguments } from '../support/worklets';

jest.mock('react-native-reanimated', () =>
  require('../support/spyOnExports').spyOnExports('react-native-reanimated', ['useFrameCallback']),
);
jest.mock('react-native-gesture-handler', () =>
  require('../support/spyOnExports').spyOnExports('react-native-gesture-handler', [
    'usePanGesture',
  ]),
);

test("the drag's only plain functions are the two that it hands to scheduleOnRN", async () => {
  const services = createFakeServices();
  const { result } = await renderHook(
    () => useRowDrag({ rowCount: 3, rowHeight: 90, onDrop: jest.fn() }),
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  const roots = listFirstArguments(usePanGesture, useFrameCallback);
  const libraryValues = new Set<unknown>([clamp, scrollTo, scheduleOnRN, result.current.listRef]);
  expect(findWorkletViolations(roots, 'drag', libraryValues)).toEqual([
    expect.stringMatching(/> showMove is not a worklet$/),
    expect.stringMatching(/> dropRow is not a worklet$/),
  ]);
});

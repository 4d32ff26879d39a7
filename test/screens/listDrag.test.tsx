import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';
import { getRowHeight } from '../../src/screens/List/List.style';
import { setStoredData } from '../../src/store/storedData';
import { renderRoute } from '../support/renderRoute';
import { SAMPLE_DATA, WIDE_NAME } from '../support/sampleData';
import { getTrickNames } from '../support/storeHelpers';
import { advanceMilliseconds } from '../support/uiHelpers';

jest.mock('react-native-reanimated', () =>
  require('../support/spyOnExports').spyOnExports('react-native-reanimated', ['scrollTo']),
);

const ROW_HEIGHT = getRowHeight(Dimensions.get('window').fontScale);

function getScrollView() {
  return screen.container.queryAll(({ props }) => props.getItemLayout !== undefined)[0];
}

beforeEach(async () => {
  // The library's `scrollTo` only logs a warning in Jest.
  jest.mocked(scrollTo).mockReset();
  setStoredData(SAMPLE_DATA);
  await renderRoute('List', { listId: 'list-warmups' });
  await fireEvent(getScrollView(), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
});

test.each([
  ['a drag past the end moves a trick last', 0.5, 9, 'end', [WIDE_NAME, 'Tower']],
  ['a drag past the start moves a trick first', 1.5, -9, 'end', [WIDE_NAME, 'Tower']],
  ['a drag by less than half a row changes nothing', 0.5, 0.9, 'end', ['Tower', WIDE_NAME]],
  ['a drag from below the last row changes nothing', 2.5, 0, 'end', ['Tower', WIDE_NAME]],
  ['a drag that the system cancels changes nothing', 0.5, 1.5, 'cancel', ['Tower', WIDE_NAME]],
] as const)('%s', async (_name, startRow, endRow, ending, expectedNames) => {
  const gesture = createGestureController('row-drag');
  await act(async () => gesture.begin({ y: startRow * ROW_HEIGHT }));
  await act(async () => gesture.activate());
  await act(async () => gesture.update({ y: endRow * ROW_HEIGHT }));
  await act(async () => gesture[ending]());
  // The gesture's callbacks reach the stores in a later task.
  await advanceMilliseconds(50);

  expect(getTrickNames('list-warmups')).toEqual(expectedNames);
});

test('a touch on a handle stops the list at its current offset', async () => {
  await fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: 30 },
      contentSize: { width: 390, height: 900 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
  await act(async () => createGestureController('row-drag').begin({ y: 10 }));
  expect(scrollTo).toHaveBeenCalledWith(expect.anything(), 0, 30, false);
});

import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Sheet } from '../../src/components/ui/Sheet/Sheet';

test('consumes the Android back button and asks to close', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await render(
    <Sheet isOpen title="View" onClose={onClose}>
      {null}
    </Sheet>,
  );
  const [, handleBackPress] = addEventListener.mock.calls[0];

  const isConsumed = await act(async () =>
    handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

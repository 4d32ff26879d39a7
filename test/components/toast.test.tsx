import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Sheet } from '../../src/components/ui/Sheet/Sheet';
import { ToastHost } from '../../src/components/ui/ToastHost/ToastHost';
import { showToast, type ToastContent } from '../../src/utils/showToast';
import { advanceMilliseconds, pressButton } from '../support/uiHelpers';

async function renderToast(action?: ToastContent['action']) {
  await render(<ToastHost />);
  await act(async () => showToast({ tone: 'success', message: 'Saved.', action }));
}

test('nothing is rendered before the first message', async () => {
  await render(<ToastHost />);
  const contentElements = screen.container.queryAll(
    ({ props }) => props.accessible === true || props.role !== undefined,
  );
  expect(contentElements).toEqual([]);
});

test('a message is queued for screen readers', async () => {
  await renderToast();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Saved.', {
    queue: true,
  });
});

test('a plain message is gone after five seconds', async () => {
  await renderToast();
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
  await advanceMilliseconds(5000);
  expect(screen.queryByText('Saved.')).not.toBeOnTheScreen();
});

test('an action is still offered after five seconds', async () => {
  const onPress = jest.fn();
  await renderToast({ label: 'Undo', onPress });
  await advanceMilliseconds(5000);
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a sheet that opens hides the toast that would cover its rows', async () => {
  const renderScreen = (isOpen: boolean) => (
    <>
      <Sheet isOpen={isOpen} title="View" onClose={jest.fn()}>
        {null}
      </Sheet>
      <ToastHost />
    </>
  );
  await render(renderScreen(false));
  await act(async () => showToast({ tone: 'success', message: 'Saved.' }));
  await screen.rerender(renderScreen(true));
  expect(screen.queryByText('Saved.')).not.toBeOnTheScreen();
});

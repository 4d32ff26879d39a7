import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import { Dialog } from '../../src/components/ui/Dialog/Dialog';

test.each([
  ["Android's back button", 'onRequestClose'],
  ["VoiceOver's escape gesture", 'onAccessibilityEscape'],
])('%s cancels a dialog', async (_name, handlerName) => {
  const onCancel = jest.fn();
  await render(
    <Dialog
      icon={Trash}
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  const [target] = screen.container.queryAll(({ props }) => props[handlerName] !== undefined);
  await fireEvent(target, handlerName);
  expect(onCancel).toHaveBeenCalledTimes(1);
});

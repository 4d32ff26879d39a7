import { render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '../../src/components/ui/DoubleTapGuard/DoubleTapGuard';
import { advanceMilliseconds } from '../support/uiHelpers';

test("still covers its parent after Android's double-tap timeout of 300 ms", async () => {
  await render(<DoubleTapGuard />);
  await advanceMilliseconds(300);
  expect(screen.root).toHaveStyle({ position: 'absolute', inset: 0 });
});

test('is gone after half a second', async () => {
  await render(<DoubleTapGuard />);
  await advanceMilliseconds(500);
  expect(screen.toJSON()).toBeNull();
});

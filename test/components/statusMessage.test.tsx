// React Native's Jest preset runs as iOS, which has no live regions.
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { StatusMessage } from '../../src/components/ui/StatusMessage/StatusMessage';
import { advanceMilliseconds } from '../support/uiHelpers';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test('of errors in quick succession, only the last is announced', async () => {
  await render(<StatusMessage tone="error" message="First" />);
  await screen.rerender(<StatusMessage tone="error" message="Second" />);

  await advanceMilliseconds(1000);

  expect(announce.mock.calls).toEqual([['Second', { queue: true }]]);
});

test('information is not announced', async () => {
  await render(<StatusMessage tone="info" message="Hint" />);

  await advanceMilliseconds(1000);

  expect(announce).not.toHaveBeenCalled();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('selects My Lists when its tab is pressed', async () => {
  await renderApp();

  await fireEvent.press(screen.getByRole('tab', { name: 'My Lists' }));

  expect(screen.getByRole('tab', { name: 'My Lists' })).toBeSelected();
});

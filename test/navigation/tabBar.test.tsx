import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openMyLists } from '../support/uiHelpers';

test('selects My Lists when its tab is pressed', async () => {
  await renderApp();

  await openMyLists();

  expect(screen.getByRole('tab', { name: 'My Lists' })).toBeSelected();
});

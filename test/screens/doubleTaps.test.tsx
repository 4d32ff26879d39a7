import { screen } from '@testing-library/react-native';
import { renderAppWithData } from '../support/renderApp';
import { SAMPLE_DATA } from '../support/sampleData';
import { advanceMilliseconds, pressButton } from '../support/uiHelpers';

const GUARD_TIMEOUT_MS = 500;

function countGuards(): number {
  return screen.queryAllByTestId('double-tap-guard', { includeHiddenElements: true }).length;
}

test.each([
  ['Generate', [/^Generator/]],
  ['Mark as done', [/^Start here/]],
  ['Done', [/^Start here/, /^Six throws and stop,/]],
  ['Share', [/^Favourites/, /^Tower, /]],
  ['Undo', [/^Favourites/, 'Unstar Tower']],
])('the tap that follows "%s" is blocked', async (buttonName, earlierButtonNames) => {
  await renderAppWithData({ ...SAMPLE_DATA, progressByTrickId: new Map() });
  for (const name of earlierButtonNames) {
    await pressButton(name);
  }
  await advanceMilliseconds(GUARD_TIMEOUT_MS);
  expect(countGuards()).toBe(0);

  await pressButton(buttonName);

  expect(countGuards()).toBe(1);
});

// In each test the first tap changes which control is under the finger.
import type { Locator } from '@playwright/test';
import { expect, getButton, launchScenario, tapButton, tapTab, test } from './support/app';
import { getResults, openGenerator, startSlowSearch } from './support/generator';
import { doubleTapPoint, getCenter } from './support/touch';

async function doubleTap(target: Locator): Promise<void> {
  // A trial tap waits until the target has stopped moving and nothing covers it.
  await target.tap({ trial: true });
  await doubleTapPoint(target.page(), await getCenter(target));
}

test('a double tap on Cancel does not restart the search', async ({ page }) => {
  await openGenerator(page);
  await startSlowSearch(page);
  await expect(getResults(page).first()).toBeVisible();

  await doubleTap(getButton(page, 'Cancel'));

  await expect(page.getByText(/^Cancelled at [1-9]/)).toBeVisible();
});

test("a double tap on a dialog's button does not reach the screen behind it", async ({ page }) => {
  await launchScenario(page, { data: 'small' });
  await tapTab(page, 'My Lists');
  await tapButton(page, /^List 1, /);
  await tapButton(page, 'Options for Trick 1');
  await tapButton(page, 'Delete trick');

  await doubleTap(getButton(page, 'Delete'));

  await tapButton(page, 'Back');
  await expect(getButton(page, 'List 1, 99 tricks')).toBeVisible();
});

test("a double tap on a sheet's row runs its action once", async ({ page }) => {
  await launchScenario(page, { data: 'small' });
  await tapTab(page, 'My Lists');
  await tapButton(page, /^List 1, /);
  await tapButton(page, 'Options for Trick 1');

  await doubleTap(getButton(page, 'Move down'));

  await expect(page.getByRole('button', { name: /^Trick \d+, / }).nth(1)).toHaveAccessibleName(
    /^Trick 1, /,
  );
});

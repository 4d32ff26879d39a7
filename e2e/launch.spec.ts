import { baseTest as test, expect, launchScenario } from './support/app';

test('a load that fails before the first render still shows its toast', async ({ page }) => {
  await launchScenario(page, { fault: 'unreadable' });
  await expect(page.getByRole('alert')).toContainText('Your saved data could not be read.');
});

import { expect, getField, launchApp, tapButton, tapTab, test } from './support/app';
import { typeNewTrick } from './support/editor';
import { createFirstList, getTrickRow } from './support/lists';
import { doubleTapPoint } from './support/touch';

test('a list created in the save sheet and its trick survive a restart', async ({ page }) => {
  await typeNewTrick(page, '531', 'My tower');
  await tapButton(page, 'Save');
  await tapButton(page, 'New list');
  await getField(page, 'List name').fill('Übungen');
  await tapButton(page, 'Create');
  await expect(getTrickRow(page, 'My tower')).toBeVisible();

  await launchApp(page);
  await tapTab(page, 'My Lists');
  await tapButton(page, 'Übungen, 1 trick');
  await expect(getTrickRow(page, 'My tower')).toBeVisible();
});

test('a double tap in the save sheet saves one trick', async ({ page }) => {
  await createFirstList(page, 'Warmups');
  await typeNewTrick(page, '441');
  await tapButton(page, 'Save');
  const listOption = page.getByRole('dialog').getByRole('button', { name: 'Warmups, 0 tricks' });
  await listOption.tap({ trial: true });
  const { x, y, height } = (await listOption.boundingBox())!;
  await doubleTapPoint(page, { x: x + height, y: y + height / 2 });
  await expect(page.getByRole('heading', { name: 'Warmups' })).toBeVisible();
  await expect(getTrickRow(page, '.+')).toHaveCount(1);
});

test('an app that cannot open the database says so and leaves it intact', async ({ page }) => {
  await createFirstList(page, 'Warmups');

  // The first tab holds the file's lock.
  const secondPage = await page.context().newPage();
  await launchApp(secondPage);
  await createFirstList(secondPage, 'In memory');
  await expect(secondPage.getByText('Changes are not being saved')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'In memory, 0 tricks' })).toBeAttached();
  await secondPage.close();

  await launchApp(page);
  await tapTab(page, 'My Lists');
  await expect(page.getByRole('button', { name: /, 0 tricks$/ })).toHaveText([/Warmups/]);
});

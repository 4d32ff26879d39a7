import { expect, getField, launchApp, tapButton, test } from './support/app';
import { DENSE_SEARCH, fillFields, getResults, openGenerator } from './support/generator';

const FIELD_LABELS = ['Balls', 'Highest throw', 'Period', 'Jugglers', 'Leave out', 'Limit'];

test.beforeEach(({ page }) => openGenerator(page));

test('acceptance check 8: empty generator fields use the defaults', async ({ page }) => {
  for (const label of FIELD_LABELS) {
    await getField(page, label).fill('4');
    await getField(page, label).clear();
  }

  await tapButton(page, 'Generate');

  await expect(page.getByText('All 6 found')).toBeVisible();
  for (const siteswap of ['3', '441', '531']) {
    await expect(getResults(page, siteswap)).toBeVisible();
  }
});

test('the preferences and a starred result survive a restart', async ({ page }) => {
  await fillFields(page, { Balls: '4', 'Leave out': '0 2' });
  await page.getByRole('checkbox', { name: 'Ground state' }).tap();
  await tapButton(page, 'Generate');
  await tapButton(page, 'Star 534');

  await launchApp(page);
  await openGenerator(page);

  await expect(getField(page, 'Balls')).toHaveValue('4');
  await expect(getField(page, 'Period')).toHaveValue('');
  await expect(getField(page, 'Leave out')).toHaveValue('0 2');
  await expect(page.getByRole('checkbox', { name: 'Ground state' })).toBeChecked();
  await tapButton(page, 'Generate');
  await expect(page.getByRole('button', { name: 'Unstar 534' })).toBeVisible();
});

test('the results and the scroll position survive a visit to Animation', async ({ page }) => {
  await fillFields(page, { Balls: '5', 'Highest throw': '7', Period: '5' });
  await tapButton(page, 'Generate');
  const result = getResults(page, '66661');
  await result.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const top = (await result.boundingBox())?.y;

  // By default Playwright scrolls the target before each retry under the double-tap guard.
  await result.tap({ scroll: 'none' });
  await expect(page.getByRole('heading', { name: '66661' })).toBeVisible();
  await tapButton(page, 'Back');

  await expect.poll(async () => (await result.boundingBox())?.y).toBeCloseTo(top ?? NaN, 0);
});

test('only some of 500 results are mounted at a time', async ({ page }) => {
  await fillFields(page, DENSE_SEARCH);

  await tapButton(page, 'Generate');

  await expect(page.getByText('Stopped at 500')).toBeVisible();
  await expect(getResults(page).nth(10)).toBeAttached();
  expect(await getResults(page).count()).toBeLessThan(60);
});

test('on a small screen a search scrolls its first result into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await tapButton(page, 'Generate');

  await expect(getResults(page, '3')).toBeInViewport({ ratio: 1 });
});

test('Show settings returns from the results to the first field', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Generate');
  await expect(getField(page, 'Balls')).not.toBeInViewport();

  await tapButton(page, 'Show settings');

  await expect(getField(page, 'Balls')).toBeInViewport({ ratio: 1 });
});

test('with the height that a keyboard leaves, the last field and its error stay in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await fillFields(page, { Limit: '900' });

  await page.setViewportSize({ width: 320, height: 330 });

  await expect(page.getByText('Use 1 to 500.')).toBeInViewport({ ratio: 1 });
});

import type { Locator, Page } from '@playwright/test';
import { expect, fillSearchField, launchApp, tapButton, test } from './support/app';
import { expectDrawn, getCanvas } from './support/canvas';

function getStep(page: Page, stepNumber: number): Locator {
  return page.getByRole('checkbox', { name: `Step ${stepNumber}:` });
}

test('a beginner reaches the one-ball drill in two taps', async ({ page }) => {
  await tapButton(page, /^Start here/);
  await tapButton(page, 'Watch');
  await expectDrawn(getCanvas(page), { propCount: 1, jugglerCount: 1 });
});

test('a beginner watches and ticks every step with one tap each', async ({ page }) => {
  await tapButton(page, /^Start here/);
  await tapButton(page, /^One ball.*, 1 prop$/);
  for (const stepNumber of [2, 3, 4, 5, 6]) {
    await tapButton(page, 'Done, next');
    await expect(page.getByText(`Step ${stepNumber} of 6`)).toBeVisible();
  }
  await tapButton(page, 'Done');
  await expect(page.getByText('All steps done')).toBeVisible();
});

test('the checklist opens at its next step on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, /^Start here/);
  for (const stepNumber of [1, 2, 3, 4, 5]) {
    await getStep(page, stepNumber).tap();
  }
  await tapButton(page, 'Back');
  await tapButton(page, /^Keep practising/);
  await expect(getStep(page, 6)).toBeInViewport();
});

test('progress through the cascade’s steps survives restarts', async ({ page }) => {
  await tapButton(page, /^Start here/);
  await getStep(page, 1).tap();
  await getStep(page, 2).tap();
  await expect(page.getByText('2/6', { exact: true })).toBeVisible();

  await launchApp(page);

  await tapButton(page, /^Keep practising: Cascade, Next: Two balls.*, 2\/6 done$/);
  await expect(getStep(page, 2)).toBeChecked();
  await expect(getStep(page, 3)).not.toBeChecked();
  for (const stepNumber of [3, 4, 5, 6]) {
    await getStep(page, stepNumber).tap();
  }
  await expect(page.getByText('All steps done')).toBeVisible();

  await launchApp(page);

  await expect(
    page.getByRole('button', { name: /^You’re ready: Cascade.*6\/6 done$/ }),
  ).toBeVisible();
});

test('a derived drill of a typed pattern animates, and its tick survives a restart', async ({
  page,
}) => {
  await fillSearchField(page, '97522');
  await tapButton(page, 'Animate it: 97522');
  await tapButton(page, 'Practice steps');
  const drill = page.getByRole('checkbox', { name: '4 balls of 97522' });
  await drill.tap();
  await tapButton(page, '4 balls of 97522, 4 props');
  await expectDrawn(getCanvas(page), { propCount: 4, jugglerCount: 1 });

  await launchApp(page);

  await tapButton(page, /^Keep practising: 97522/);
  await expect(drill).toBeChecked();
});

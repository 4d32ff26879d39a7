import type { Page } from '@playwright/test';
import { dragFinger } from './touch';

const MIN_SPEED = 0.1;
const MAX_SPEED = 3;
const THUMB_SIZE = 20;

/** Drags a finger along the speed slider that is labelled `name` to the position of `speed`. */
export async function dragSpeedSlider(page: Page, name: string, speed: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  // A trial tap scrolls to the slider and waits until nothing covers it.
  await slider.tap({ trial: true });
  const { x, y, width, height } = (await slider.boundingBox())!;
  const fraction = (speed - MIN_SPEED) / (MAX_SPEED - MIN_SPEED);
  const targetX = x + THUMB_SIZE / 2 + (width - THUMB_SIZE) * fraction;
  const centerY = y + height / 2;
  await dragFinger(page, { x: x + width / 3, y: centerY }, { x: targetX, y: centerY });
}

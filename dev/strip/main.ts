import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium.mjs';
import { USAGE, parseOptions } from './options';
import { renderStripHtml } from './renderStripHtml';

/** Rows that are narrower than this share a line of the picture. */
const MIN_PAGE_WIDTH = 1880;

async function writeStrip(args: string[]): Promise<void> {
  const options = parseOptions(args);
  if (options.tricks.length === 0) {
    throw new Error(USAGE);
  }
  const html = renderStripHtml(options);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const width = Math.max(MIN_PAGE_WIDTH, (options.frameSize.width + 2) * options.frameCount);
    const page = await browser.newPage({ viewport: { width, height: 600 } });
    await page.setContent(html);
    await page.locator('main').screenshot({ path: options.outputPath });
    console.log(options.outputPath);
  } finally {
    await browser.close();
  }
}

writeStrip(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

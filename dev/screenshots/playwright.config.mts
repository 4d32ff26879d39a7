import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mts';
import type { PhoneOptions } from './support/test';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, safeArea: { top: 59, bottom: 34 } };

export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  globalTeardown: './support/writeContactSheet.ts',
  use: {
    ...baseConfig.use,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: '390x844', use: MEDIUM_PHONE },
    { name: '320x568', use: SMALL_PHONE },
    { name: '320x568-large-text', use: { ...SMALL_PHONE, fontScale: 1.5 } },
    {
      name: '430x932-reduced-motion',
      use: { ...LARGE_PHONE, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});

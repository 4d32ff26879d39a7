// Renders the launcher icons and launch logos of both platforms from docs/images/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/findChromium.mjs';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Throwlight/Images.xcassets';
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const HIDE_BACKDROP = '#backdrop { display: none }';
const HIDE_MARK = '#mark { display: none }';
// A launcher shows the central 72 dp of an adaptive layer's 108 dp. The smaller mark leaves a
// margin inside a circular mask.
const ADAPTIVE_LAYER = 'svg { scale: calc(72 / 108); overflow: visible }';
const SHRINK_MARK = '#mark { scale: 0.88; transform-origin: center }';
const ADAPTIVE_MARK = [ADAPTIVE_LAYER, SHRINK_MARK, HIDE_BACKDROP];
const ONE_COLOR = ['#mark * { fill: white }', '#mark path { mask: url(#ballGap) }'];

/** Android before version 8 applies no mask, so the image has its own shape and margin. */
function getLegacyStyles(borderRadius) {
  return [`svg { scale: calc(44 / 48); border-radius: ${borderRadius} }`, SHRINK_MARK];
}

/** Each element is a resource type, a name, a size in dp and the CSS rules for the SVG. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, getLegacyStyles('20%')],
  ['mipmap', 'ic_launcher_round', 48, getLegacyStyles('50%')],
  ['mipmap', 'ic_launcher_background', 108, [ADAPTIVE_LAYER, HIDE_MARK]],
  ['mipmap', 'ic_launcher_foreground', 108, ADAPTIVE_MARK],
  ['mipmap', 'ic_launcher_monochrome', 108, [...ADAPTIVE_MARK, ...ONE_COLOR]],
  // Android 12 shows the central 192 dp of a 288 dp splash icon, which are the same proportions.
  ['drawable', 'launch_logo', 288, ADAPTIVE_MARK],
];

/** Each element is a path, a size in pixels and the CSS rules for the SVG. */
const IOS_IMAGES = [
  ['AppIcon.appiconset/AppIcon.png', 1024, []],
  // iOS draws its own background behind the dark icon, and colours the tinted icon by luminance.
  ['AppIcon.appiconset/AppIconDark.png', 1024, [HIDE_BACKDROP]],
  [
    'AppIcon.appiconset/AppIconTinted.png',
    1024,
    ['#backdrop { fill: black }', '#mark { filter: grayscale(1) brightness(1.1) }'],
  ],
  ['LaunchLogo.imageset/LaunchLogo@2x.png', 2 * 168, [HIDE_BACKDROP]],
  ['LaunchLogo.imageset/LaunchLogo@3x.png', 3 * 168, [HIDE_BACKDROP]],
];

const iconSvg = readFileSync('docs/images/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

async function renderImage(path, pixelSize, styles) {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  const baseStyles = 'body { margin: 0; overflow: hidden } svg { display: block }';
  await page.setContent(`<style>${baseStyles} ${styles.join(' ')}</style>${iconSvg}`);
  await page.screenshot({ path, omitBackground: true });
}

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  for (const [type, name, size, styles] of ANDROID_IMAGES) {
    await renderImage(`${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`, size * scale, styles);
  }
}
for (const [path, pixelSize, styles] of IOS_IMAGES) {
  await renderImage(`${IOS_DIRECTORY}/${path}`, pixelSize, styles);
}
await browser.close();

import { colors, getThrowColor, gradients } from '../../src/constants/theme';

const MIN_CONTRAST = 4.5;

type Channels = number[];

/** Returns red, green and blue from 0 to 255, and alpha from 0 to 1. */
function parseColor(color: string): Channels {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g)!.map(digits => parseInt(digits, 16)), 1]
    : color.match(/[\d.]+/g)!.map(Number);
}

/** Composites `layers`, the first of which is opaque. */
function compositeColors(layers: string[]): Channels {
  return layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((channel, index) => channel + (above[index] - channel) * above[3]),
    );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels: Channels): number {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, surfaceLayers: string[]): number {
  const luminances = [parseColor(textColor), compositeColors(surfaceLayers)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getStopColors(gradient: string): string[] {
  return gradient.match(/#\w{6}/g)!;
}

const [LIGHTEST_SCREEN_COLOR] = getStopColors(gradients.screen);

const DARK_SURFACES = {
  'a card': [LIGHTEST_SCREEN_COLOR, colors.card],
  'a control': [LIGHTEST_SCREEN_COLOR, colors.control],
  'a card in a sheet': [colors.overlaySurface, colors.card],
  'the tab bar': [colors.tabBar],
  'a control over a white canvas': ['#FFFFFF', colors.canvasControl],
};

const LIGHT_TEXT_COLORS = [
  ...[colors.text, colors.textSecondary, colors.textPlaceholder],
  ...[colors.accent, colors.success, colors.warning, colors.error, colors.info],
  ...Array.from({ length: 10 }, (_, height) => getThrowColor(height)),
];

test.each(Object.entries(DARK_SURFACES))('every text colour is readable on %s', (_, layers) => {
  expect(LIGHT_TEXT_COLORS.filter(color => getContrast(color, layers) < MIN_CONTRAST)).toEqual([]);
});

test.each([
  ['primary', colors.text],
  ['featureCard', colors.textSecondary],
  ['featureCard', colors.accent],
  ['accent', colors.onAccent],
] as const)('the %s gradient has enough contrast with %s', (gradientName, textColor) => {
  const contrasts = getStopColors(gradients[gradientName]).map(stopColor =>
    getContrast(textColor, [stopColor]),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

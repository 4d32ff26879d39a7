import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../src/constants/storedDefaults';
import { formatColor, parseColor } from '../../../src/engine/scene/hslColor';
import { createPalette } from '../../../src/engine/scene/palette';
import { createRunOptions } from '../../support/createRunOptions';

const colorArbitrary = fc.oneof(
  fc.constantFrom('#000000', '#FFFFFF', '#FF0000', '#808080'),
  fc.nat(0xffffff).map(value => `#${value.toString(16).toUpperCase().padStart(6, '0')}`),
);
const colorsArbitrary = fc.record({
  bgColor: colorArbitrary,
  propColor: colorArbitrary,
  jugglerColor: colorArbitrary,
  floorColor: colorArbitrary,
});

test('parses a colour into hue, saturation and lightness', () => {
  expect(parseColor('#00FF00')).toEqual({ hue: 120, saturation: 1, lightness: 0.5 });
});

test('formats every parsed colour as it was', () => {
  fc.assert(
    fc.property(colorArbitrary, color => formatColor(parseColor(color)) === color),
    createRunOptions(100),
  );
});

test('derives only valid colours', () => {
  fc.assert(
    fc.property(colorsArbitrary, colors => {
      const texts = JSON.stringify(createPalette(colors)).match(/#\w*/g)!;
      expect(texts.filter(text => !/^#([0-9A-F]{6}|[0-9A-F]{8})$/.test(text))).toEqual([]);
    }),
    createRunOptions(100),
  );
});

test('lights the props in exactly the chosen colour', () => {
  expect(createPalette({ ...DEFAULT_SETTINGS, propColor: '#12AB34' }).prop.ball[1]).toBe('#12AB34');
});

test('uses a saturated juggler colour unchanged for the shirt', () => {
  expect(createPalette({ ...DEFAULT_SETTINGS, jugglerColor: '#FF0000' }).shirt[1]).toBe('#FF0000');
});

test('keeps a red floor red at every stop of its gradient', () => {
  const { floorGradient } = createPalette({ ...DEFAULT_SETTINGS, floorColor: '#FF0000' });
  for (const color of floorGradient.match(/#\w{6}/g)!) {
    expect(color).toMatch(/^#FF([0-3].)\1$/);
  }
});

test.each(['#FFFFFF', '#000000', '#808080', '#FF0000'])(
  'gives a %s juggler contrast against a background of the same colour',
  color => {
    const palette = createPalette({ ...DEFAULT_SETTINGS, bgColor: color, jugglerColor: color });
    const backdropLightness = parseColor(palette.backdropCenter).lightness;
    for (const contour of [palette.skin[0], palette.shirt[1], palette.trousers[1]]) {
      expect(Math.abs(parseColor(contour).lightness - backdropLightness)).toBeGreaterThan(0.06);
    }
  },
);

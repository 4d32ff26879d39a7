import { clampNumber } from '../math/scalar';

export interface HslColor {
  /** Degrees. */
  hue: number;
  /** From 0 to 1. */
  saturation: number;
  /** From 0 to 1. */
  lightness: number;
}

/** Returns the red, green and blue of `#RRGGBB`, each from 0 to 1. */
export function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

/** Parses a colour of the form `#RRGGBB`. */
export function parseColor(hexColor: string): HslColor {
  const [red, green, blue] = parseChannels(hexColor);
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  const lightness = max - chroma / 2;
  if (chroma === 0) {
    return { hue: 0, saturation: 0, lightness };
  }
  let sector = (red - green) / chroma + 4;
  if (max === red) {
    sector = (green - blue) / chroma + 6;
  } else if (max === green) {
    sector = (blue - red) / chroma + 2;
  }
  const saturation = chroma / (1 - Math.abs(2 * lightness - 1));
  return { hue: (sector * 60) % 360, saturation, lightness };
}

/** Formats a colour as `#RRGGBB`, or as `#RRGGBBAA` when `opacity` is below 1. */
export function formatColor(color: HslColor, opacity = 1): string {
  const lightness = clampNumber(color.lightness, 0, 1);
  const amplitude = color.saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map(offset => {
    const phase = (offset + color.hue / 30 + 12) % 12;
    return lightness - amplitude * clampNumber(Math.min(phase - 3, 9 - phase), -1, 1);
  });
  const digits = (opacity < 1 ? [...channels, opacity] : channels).map(channel =>
    Math.round(clampNumber(channel, 0, 1) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

export function shiftLightness(color: HslColor, lightnessChange: number): HslColor {
  return { ...color, lightness: clampNumber(color.lightness + lightnessChange, 0, 1) };
}

/** Returns the angle between two hues, from 0 to 180 degrees. */
export function getHueDistance(firstHue: number, secondHue: number): number {
  const difference = Math.abs(firstHue - secondHue) % 360;
  return Math.min(difference, 360 - difference);
}

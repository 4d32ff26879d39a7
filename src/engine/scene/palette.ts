import { adjustColor, formatColor, getHueDistance, parseColor } from './hslColor';
import type { HslColor } from './hslColor';
import { clampNumber } from '../motion/scalar';

/** The user's colours, each of the form `#RRGGBB`. */
export interface SceneColors {
  bgColor: string;
  propColor: string;
  jugglerColor: string;
  floorColor: string;
}

export interface Material {
  shade: string;
  lit: string;
}

export interface PropMaterial extends Material {
  trail: string;
}

export interface Palette {
  backdropCenter: string;
  backdropEdge: string;
  floor: string;
  floorCenter: string;
  floorRing: string;
  shadow: string;
  skin: Material;
  shirt: Material;
  trousers: Material;
  hair: Material;
  face: string;
  /** The body of a juggler whom the camera looks through. */
  translucentBody: string;
  prop: PropMaterial;
  followedProp: PropMaterial;
  highlight: string;
  handPath: string;
}

const MIN_LIGHTNESS_DIFFERENCE = 0.14;
const MIN_HUE_DIFFERENCE = 40;

function createMaterial(color: HslColor, shadeDepth: number): Material {
  // A shade cannot be darker than black, so a near-black solid gets a lighter rim instead.
  const lightness = color.lightness + (color.lightness < 0.2 ? shadeDepth : -shadeDepth);
  return {
    lit: formatColor(color),
    shade: formatColor({ ...color, lightness, saturation: color.saturation * 0.8 }),
  };
}

function createPropMaterial(color: HslColor): PropMaterial {
  const isYellow = getHueDistance(color.hue, 55) < 25;
  // Darkened yellow looks olive, so its shade turns toward orange.
  const shadeColor = { ...color, hue: color.hue - (isYellow ? 12 : 0) };
  return {
    lit: formatColor(color),
    shade: createMaterial(shadeColor, 0.15).shade,
    trail: formatColor(color, 0.17),
  };
}

/** Lightens or darkens `color` if it would otherwise merge into `backdrop`. */
function separateColor(color: HslColor, backdrop: HslColor): HslColor {
  const hasDistinctHue =
    getHueDistance(color.hue, backdrop.hue) > MIN_HUE_DIFFERENCE &&
    Math.min(color.saturation, backdrop.saturation) > 0.3;
  if (hasDistinctHue || Math.abs(color.lightness - backdrop.lightness) > MIN_LIGHTNESS_DIFFERENCE) {
    return color;
  }
  const direction = backdrop.lightness < 0.5 ? 1 : -1;
  return { ...color, lightness: backdrop.lightness + direction * MIN_LIGHTNESS_DIFFERENCE };
}

/** Dresses the figure in tints and shades of one colour: pale skin, mid shirt, dark trousers. */
function createFigureMaterials(
  color: HslColor,
  backdrop: HslColor,
): Pick<Palette, 'skin' | 'shirt' | 'trousers' | 'hair' | 'face'> {
  const maxShirtLightness = 0.9 - 0.21 * color.saturation;
  const shirt = separateColor(
    { ...color, lightness: clampNumber(color.lightness, 0.22, maxShirtLightness) },
    backdrop,
  );
  const muted = { ...color, saturation: color.saturation * 0.55 };
  const trousers = separateColor({ ...muted, lightness: shirt.lightness * 0.72 }, backdrop);
  return {
    skin: createMaterial({ ...color, lightness: clampNumber(color.lightness, 0.88, 0.97) }, 0.14),
    shirt: createMaterial(shirt, 0.11),
    trousers: createMaterial(trousers, 0.1),
    hair: createMaterial(adjustColor(trousers, 0.03), 0.1),
    face: formatColor({ ...muted, lightness: 0.2 }),
  };
}

export function createPalette(colors: SceneColors): Palette {
  const background = parseColor(colors.bgColor);
  const prop = parseColor(colors.propColor);
  const juggler = parseColor(colors.jugglerColor);
  const floor = parseColor(colors.floorColor);
  const isBackgroundLight = background.lightness > 0.6;
  const backdrop = adjustColor(background, isBackgroundLight ? 0.04 : 0.14);
  const contrastLightness = isBackgroundLight ? 0.42 : 0.72;
  const complementaryHue = prop.saturation < 0.2 ? 340 : prop.hue + 150;
  const accent = { hue: complementaryHue, saturation: 1, lightness: contrastLightness };
  return {
    ...createFigureMaterials(juggler, backdrop),
    backdropCenter: formatColor(backdrop),
    backdropEdge: formatColor(adjustColor(background, isBackgroundLight ? -0.05 : 0)),
    floor: formatColor(floor),
    floorCenter: formatColor(adjustColor(floor, 0.09)),
    floorRing: formatColor(adjustColor(floor, floor.lightness > 0.7 ? -0.4 : 0.35), 0.3),
    shadow: formatColor({ ...floor, lightness: floor.lightness * 0.22 }, 0.36),
    translucentBody: formatColor({ ...juggler, lightness: contrastLightness }, 0.2),
    prop: createPropMaterial(prop),
    followedProp: createPropMaterial({ ...accent, lightness: 0.62 }),
    highlight: formatColor({ ...prop, lightness: 0.98 }, 0.9),
    handPath: formatColor({ ...accent, hue: accent.hue - 40 }, 0.9),
  };
}

/** Returns the CSS gradient behind the scene: a soft glow around the juggler. */
export function getBackdropGradient({ backdropCenter, backdropEdge }: Palette): string {
  return `radial-gradient(ellipse farthest-corner at 50% 46%, ${backdropCenter} 0%, ${backdropEdge} 82%)`;
}

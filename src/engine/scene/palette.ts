import { clampNumber } from '../math/scalar';
import type { Point } from './geometry';
import { formatColor, getHueDistance, parseColor, shiftLightness, type HslColor } from './hslColor';

/** The user's colours, each of the form `#RRGGBB`. */
export interface SceneColors {
  bgColor: string;
  propColor: string;
  jugglerColor: string;
  floorColor: string;
}

/** The colours that one kind of part is painted with, from the bottom one to the top one. */
export type Material = readonly string[];

type CelMaterial = readonly [shade: string, lit: string];

interface PropMaterials {
  ball: readonly [shade: string, lit: string, highlight: string];
  trail: readonly [long: string, short: string];
}

interface FigureMaterials {
  skin: CelMaterial;
  shirt: CelMaterial;
  trousers: CelMaterial;
  /** The face and the shade of the hair have one colour. */
  head: readonly [skinShade: string, skinLit: string, face: string, hair: string];
  /** The fingers that cover a held prop. */
  grip: readonly [skinLit: string];
}

export interface Palette extends FigureMaterials {
  backdropCenter: string;
  backdropEdge: string;
  /** A CSS gradient for the floor's disc, which fades out toward the edge. */
  floorGradient: string;
  floorRing: string;
  handPath: string;
  shadow: Material;
  /** The body of a juggler whom the camera looks through. */
  translucentBody: Material;
  prop: PropMaterials;
  followedProp: PropMaterials;
}

const MIN_LIGHTNESS_DIFFERENCE = 0.14;
const MIN_HUE_DIFFERENCE = 40;
const TROUSERS_HUE_SHIFT = -15;

/** Darkened yellow looks olive, so its shade turns toward orange. */
function getShadeHue({ hue }: HslColor): number {
  return hue - (getHueDistance(hue, 55) < 25 ? 12 : 0);
}

function createCelMaterial(color: HslColor, shadeDepth: number): CelMaterial {
  const hue = getShadeHue(color);
  // A shade cannot be darker than black, so a near-black solid gets a lighter rim instead.
  const lightness = color.lightness + (color.lightness < 0.14 ? shadeDepth : -shadeDepth);
  const saturation = color.saturation * 0.82;
  return [formatColor({ hue, saturation, lightness }), formatColor(color)];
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

/** Derives the figure's materials from one colour: pale skin, mid shirt, dark trousers. */
function createFigureMaterials(color: HslColor, backdrop: HslColor): FigureMaterials {
  const maxShirtLightness = 0.8 - 0.08 * color.saturation;
  const shirt = separateColor(
    { ...color, lightness: clampNumber(color.lightness, 0.22, maxShirtLightness) },
    backdrop,
  );
  const muted = { ...color, saturation: color.saturation * 0.62 };
  const trousers = separateColor(
    { ...muted, hue: color.hue + TROUSERS_HUE_SHIFT, lightness: shirt.lightness * 0.8 },
    backdrop,
  );
  const hair = separateColor({ ...muted, lightness: shirt.lightness * 0.77 }, backdrop);
  const face = { ...muted, lightness: Math.min(0.3, hair.lightness - 0.08) };
  const skin = createCelMaterial(
    { ...color, lightness: clampNumber(color.lightness + 0.015, 0.89, 0.97) },
    backdrop.lightness > 0.7 ? 0.23 : 0.135,
  );
  return {
    skin,
    shirt: createCelMaterial(shirt, 0.09),
    trousers: createCelMaterial(trousers, 0.09),
    head: [...skin, formatColor(face), formatColor(hair)],
    grip: [skin[1]],
  };
}

/** `highlight` is the skin's colour, so that it shares a layer with the fingers around the prop. */
function createPropMaterials(
  color: HslColor,
  highlight: string,
  backdrop: HslColor,
): PropMaterials {
  const trail = separateColor(color, backdrop);
  return {
    ball: [...createCelMaterial(color, 0.15), highlight],
    trail: [formatColor({ ...trail, hue: getShadeHue(trail) }, 0.24), formatColor(trail, 0.36)],
  };
}

function createFloorGradient(floor: HslColor): string {
  const stops = [
    `${formatColor(shiftLightness(floor, 0.07))} 0%`,
    `${formatColor(floor, 0.95)} 42%`,
    `${formatColor(floor, 0.56)} 66%`,
    `${formatColor(floor, 0.15)} 86%`,
    `${formatColor(floor, 0)} 100%`,
  ];
  return `radial-gradient(closest-side, ${stops.join(', ')})`;
}

export function createPalette(colors: SceneColors): Palette {
  const background = parseColor(colors.bgColor);
  const prop = parseColor(colors.propColor);
  const juggler = parseColor(colors.jugglerColor);
  const floor = parseColor(colors.floorColor);
  const isBackgroundLight = background.lightness > 0.6;
  const backdrop = shiftLightness(background, isBackgroundLight ? 0.04 : 0.18);
  const contrastLightness = isBackgroundLight ? 0.42 : 0.72;
  const accentHue = prop.saturation < 0.2 ? 340 : prop.hue + 150;
  const accent = { hue: accentHue, saturation: 1, lightness: 0.62 };
  const figure = createFigureMaterials(juggler, backdrop);
  const [highlight] = figure.grip;
  return {
    ...figure,
    backdropCenter: formatColor(backdrop),
    backdropEdge: formatColor(shiftLightness(background, isBackgroundLight ? -0.05 : 0)),
    floorGradient: createFloorGradient(floor),
    floorRing: formatColor(shiftLightness(floor, floor.lightness > 0.7 ? -0.4 : 0.35), 0.24),
    handPath: formatColor({ ...accent, hue: accentHue - 40, lightness: contrastLightness }, 0.9),
    shadow: [formatColor({ ...floor, lightness: floor.lightness * 0.22 }, 0.36)],
    translucentBody: [formatColor({ ...juggler, lightness: contrastLightness }, 0.26)],
    prop: createPropMaterials(prop, highlight, backdrop),
    followedProp: createPropMaterials(accent, highlight, backdrop),
  };
}

/** Returns the CSS gradient behind the scene: a soft glow. `center` is in percent of the viewport. */
export function getBackdropGradient(palette: Palette, center: Point): string {
  const position = `${Math.round(center.x)}% ${Math.round(center.y)}%`;
  const stops = `${palette.backdropCenter} 8%, ${palette.backdropEdge} 92%`;
  return `radial-gradient(ellipse farthest-corner at ${position}, ${stops})`;
}

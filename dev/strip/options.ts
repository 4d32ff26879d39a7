import { parseArgs } from 'node:util';
import { DEFAULT_SETTINGS } from '../../src/constants/storedDefaults';
import { getCatalogTrick } from '../../src/data/catalogQueries';
import type { Crop } from '../../src/engine/scene/framing';
import type { Size } from '../../src/engine/scene/geometry';
import type { SceneColors } from '../../src/engine/scene/palette';
import type { ViewAids } from '../../src/engine/scene/viewAids';
import { HAND_PRESETS, type TrickContent } from '../../src/types/trick';

export const USAGE = `Usage: npm run strip -- [options] <siteswap or catalog id>...

Writes a PNG with one row of frames for each trick and view.

  --preset <name>     normal, reverse or windmill, for the siteswaps
  --hands <text>      hand and body coordinates, for the siteswaps
  --view <views>      comma-separated: home, front, side, above, behind or <yaw>:<pitch>
  --frames <count>    frames per row (default 8)
  --beats <from>:<to> the beats that a row covers (default: one loop, at most 8 beats)
  --upper             crop to the upper body
  --paths             draw the hand paths
  --follow            follow one ball
  --own <number>      the own view of juggler 1, 2, ...
  --no-trails         leave out the trails
  --zoom <factor>     zoom about the centre
  --pan <x>:<y>       move the picture, in pixels
  --size <w>x<h>      pixels per frame (default 230x320)
  --colors <list>     background,props,juggler,floor as RRGGBB
  --out <file>        default build/strip/strip.png`;

/** Degrees. The yaw is relative to the first juggler's front. */
export interface View {
  name: string;
  angles?: { yaw: number; pitch: number };
}

export interface StripOptions {
  tricks: TrickContent[];
  views: View[];
  frameCount: number;
  beatRange?: number[];
  crop: Crop;
  viewAids: ViewAids;
  zoom: number;
  pan: number[];
  frameSize: Size;
  colors: SceneColors;
  outputPath: string;
}

const NAMED_ANGLES: Record<string, string> = {
  front: '0:8',
  side: '90:8',
  above: '0:80',
  behind: '180:8',
};

function parseNumbers(text: string, separator: string, count: number): number[] {
  const numbers = text.split(separator).map(Number);
  if (numbers.length !== count || !numbers.every(Number.isFinite)) {
    throw new Error(`Expected ${count} number(s) separated by "${separator}", got "${text}".`);
  }
  return numbers;
}

function parseView(name: string): View {
  if (name === 'home') {
    return { name };
  }
  const [yaw, pitch] = parseNumbers(NAMED_ANGLES[name] ?? name, ':', 2);
  return { name, angles: { yaw, pitch } };
}

function parseColors(text: string): SceneColors {
  if (!/^([0-9a-f]{6},){3}[0-9a-f]{6}$/i.test(text)) {
    throw new Error(`Expected four comma-separated RRGGBB colours, got "${text}".`);
  }
  const [bgColor, propColor, jugglerColor, floorColor] = text.split(',').map(hex => `#${hex}`);
  return { bgColor, propColor, jugglerColor, floorColor };
}

export function parseOptions(args: string[]): StripOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      preset: { type: 'string', default: 'normal' },
      hands: { type: 'string' },
      view: { type: 'string', default: 'home' },
      frames: { type: 'string', default: '8' },
      beats: { type: 'string' },
      upper: { type: 'boolean', default: false },
      paths: { type: 'boolean', default: false },
      follow: { type: 'boolean', default: false },
      own: { type: 'string' },
      'no-trails': { type: 'boolean', default: false },
      zoom: { type: 'string', default: '1' },
      pan: { type: 'string', default: '0:0' },
      size: { type: 'string', default: '230x320' },
      colors: { type: 'string' },
      out: { type: 'string', default: 'build/strip/strip.png' },
    },
  });
  const handPreset = values.hands ? 'custom' : HAND_PRESETS.find(name => name === values.preset);
  if (handPreset === undefined) {
    throw new Error(`Unknown preset "${values.preset}".`);
  }

  const [width, height] = parseNumbers(values.size, 'x', 2);
  return {
    tricks: positionals.map(
      text =>
        getCatalogTrick(text) ?? {
          name: handPreset,
          siteswap: text,
          handPreset,
          customHands: values.hands,
        },
    ),
    views: values.view.split(',').map(parseView),
    frameCount: parseNumbers(values.frames, ':', 1)[0],
    beatRange: values.beats ? parseNumbers(values.beats, ':', 2) : undefined,
    crop: values.upper ? 'upperBody' : 'wholeFigure',
    viewAids: {
      showsTrails: !values['no-trails'],
      showsHandPaths: values.paths,
      followsProp: values.follow,
      isOwnView: values.own !== undefined,
      ownJugglerIndex: parseNumbers(values.own ?? '1', ':', 1)[0] - 1,
    },
    zoom: parseNumbers(values.zoom, ':', 1)[0],
    pan: parseNumbers(values.pan, ':', 2),
    frameSize: { width, height },
    colors: values.colors ? parseColors(values.colors) : DEFAULT_SETTINGS,
    outputPath: values.out,
  };
}

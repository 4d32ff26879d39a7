import { analyzeTrick } from '../../src/engine/analyzeTrick';
import type { Timeline } from '../../src/engine/motion/timelineTypes';
import type { Camera } from '../../src/engine/scene/camera';
import { measureExtents } from '../../src/engine/scene/extents';
import { getFloorStops, traceFloor } from '../../src/engine/scene/floor';
import { createFraming, NO_INSETS } from '../../src/engine/scene/framing';
import { sampleHandPaths, traceHandPaths } from '../../src/engine/scene/handPaths';
import { getFrontYaw, getHomeCamera } from '../../src/engine/scene/homeCamera';
import { createPalette, getBackdropGradient } from '../../src/engine/scene/palette';
import { formatViewBox, PATH_UNITS_PER_PIXEL } from '../../src/engine/scene/pathData';
import { createProjection } from '../../src/engine/scene/projection';
import { renderFrame } from '../../src/engine/scene/renderFrame';
import type { TrickContent } from '../../src/types/trick';
import type { StripOptions, View } from './options';

const MAX_DEFAULT_BEAT_COUNT = 8;

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function getCamera(timeline: Timeline, { angles }: View, isOwnView: boolean): Camera {
  const homeCamera = getHomeCamera(timeline, isOwnView);
  const frontYaw = getFrontYaw(timeline);
  return angles ? { ...homeCamera, yaw: frontYaw + angles.yaw, pitch: angles.pitch } : homeCamera;
}

function renderFrames(timeline: Timeline, view: View, options: StripOptions): string {
  const { frameCount, frameSize, viewAids, crop, zoom, pan } = options;
  const palette = createPalette(options.colors);
  const camera = getCamera(timeline, view, viewAids.isOwnView);
  const framingOptions = { viewport: frameSize, insets: NO_INSETS, crop, camera };
  const { lens, floor } = createFraming(measureExtents(timeline), framingOptions);
  const projection = createProjection(lens, { ...camera, zoom, panX: pan[0], panY: pan[1] });
  const { disc, discOpacity, rings } = traceFloor(projection, floor);
  const handPaths = viewAids.showsHandPaths ? sampleHandPaths(timeline) : [];
  const [startBeat, endBeat] = options.beatRange ?? [
    0,
    Math.min(timeline.loopBeatCount, MAX_DEFAULT_BEAT_COUNT),
  ];
  const renderLine = (d: string, color: string): string =>
    `<path d="${d}" fill="none" stroke="${color}" stroke-width="${PATH_UNITS_PER_PIXEL}"/>`;

  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const beat = startBeat + ((endBeat - startBeat) * frameIndex) / frameCount;
    const time = beat / timeline.beatsPerSecond;
    const layers = renderFrame({ timeline, palette, viewAids }, projection, time);
    return `<figure><svg width="${frameSize.width}" height="${frameSize.height}"
      viewBox="${formatViewBox({ left: 0, top: 0, ...frameSize })}">
      <path d="${disc}" fill="url(#floor)" fill-opacity="${discOpacity}"/>${renderLine(rings, palette.floorRing)}
      ${layers.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')}
      ${renderLine(traceHandPaths(projection, handPaths), palette.handPath)}
      </svg><figcaption>beat ${Number(beat.toFixed(2))}</figcaption></figure>`;
  }).join('');
}

function renderRows(trick: TrickContent, options: StripOptions): string {
  const result = analyzeTrick(trick);
  if (!result.isValid) {
    throw new Error(`Cannot animate "${trick.siteswap}": ${result.error.message}`);
  }
  return options.views
    .map(view => {
      const title = [trick.name, trick.siteswap, view.name, ...result.warnings].join(' · ');
      const frames = renderFrames(result.timeline, view, options);
      return `<div><h1>${escapeHtml(title)}</h1><section>${frames}</section></div>`;
    })
    .join('');
}

export function renderStripHtml(options: StripOptions): string {
  const palette = createPalette(options.colors);
  const stops = getFloorStops(palette).map(
    ({ offset, color, opacity }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<style>
    body { margin: 0; background: #000; color: #fff; font: 13px sans-serif }
    main { display: flex; flex-wrap: wrap; gap: 0 2px; width: fit-content }
    h1 { margin: 4px; font: inherit; height: 16px; overflow: hidden; contain: inline-size }
    section { display: flex; gap: 2px }
    figure { margin: 0; position: relative; background: ${getBackdropGradient(palette, { x: 50, y: 50 })} }
    figure svg { display: block }
    figcaption { position: absolute; left: 4px; top: 2px; color: #999 }
    </style>
    <main>${options.tricks.map(trick => renderRows(trick, options)).join('')}</main>
    <svg width="0" height="0"><radialGradient id="floor">${stops.join('')}</radialGradient></svg>`;
}

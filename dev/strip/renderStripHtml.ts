import { analyzeTrick } from '../../src/engine/analyzeTrick';
import type { Timeline } from '../../src/engine/motion/timelineTypes';
import { getViewportBounds } from '../../src/engine/scene/bounds';
import type { Camera } from '../../src/engine/scene/camera';
import { measureExtents, type BoundingSphere } from '../../src/engine/scene/extents';
import { getFloorOpacity, projectFloorCircle, RING_FRACTIONS } from '../../src/engine/scene/floor';
import { createFraming, NO_INSETS } from '../../src/engine/scene/framing';
import { sampleHandPaths, traceHandPaths } from '../../src/engine/scene/handPaths';
import { getFrontYaw, getHomeCamera } from '../../src/engine/scene/homeCamera';
import { createPalette, getBackdropGradient, type Palette } from '../../src/engine/scene/palette';
import { formatViewBox, PATH_UNITS_PER_PIXEL } from '../../src/engine/scene/pathData';
import { createProjection, type Projection } from '../../src/engine/scene/projection';
import { renderFrame } from '../../src/engine/scene/renderFrame';
import { getViewerIndex } from '../../src/engine/scene/viewAids';
import type { TrickContent } from '../../src/types/trick';
import type { StripOptions, View } from './options';

const MAX_DEFAULT_BEAT_COUNT = 8;

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function getCamera(timeline: Timeline, { angles }: View, viewerIndex: number | null): Camera {
  const homeCamera = getHomeCamera(timeline, viewerIndex);
  const frontYaw = getFrontYaw(timeline, 0);
  return angles ? { ...homeCamera, yaw: frontYaw + angles.yaw, pitch: angles.pitch } : homeCamera;
}

function renderFloor(projection: Projection, floor: BoundingSphere, palette: Palette): string {
  const renderCircle = (fraction: number, style: string): string => {
    const { center, radiusX, radiusY } = projectFloorCircle(projection, floor, fraction);
    return `<div style="left: ${center.x - radiusX}px; top: ${center.y - radiusY}px;
      width: ${2 * radiusX}px; height: ${2 * radiusY}px; opacity: ${getFloorOpacity(projection)}; ${style}"></div>`;
  };
  const ringStyle = `border-radius: 50%; outline: 1px solid ${palette.floorRing}`;
  const rings = RING_FRACTIONS.map(fraction => renderCircle(fraction, ringStyle));
  return renderCircle(1, `background: ${palette.floorGradient}`) + rings.join('');
}

function renderFrames(timeline: Timeline, view: View, options: StripOptions): string {
  const { frameCount, frameSize, viewAids, crop, zoom, pan } = options;
  const palette = createPalette(options.colors);
  const camera = getCamera(timeline, view, getViewerIndex(viewAids));
  const framingOptions = { viewport: frameSize, insets: NO_INSETS, crop, camera };
  const { lens, floor } = createFraming(measureExtents(timeline), framingOptions);
  const projection = createProjection(lens, { ...camera, zoom, panX: pan[0], panY: pan[1] });
  const scene = { timeline, palette, viewAids, visibleBounds: getViewportBounds(frameSize) };
  const handPaths = viewAids.showsHandPaths ? sampleHandPaths(timeline) : [];
  const [startBeat, endBeat] = options.beatRange ?? [
    0,
    Math.min(timeline.loopBeatCount, MAX_DEFAULT_BEAT_COUNT),
  ];

  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const beat = startBeat + ((endBeat - startBeat) * frameIndex) / frameCount;
    const time = beat / timeline.beatsPerSecond;
    const layers = renderFrame(scene, projection, time);
    return `<figure>${renderFloor(projection, floor, palette)}<svg width="${frameSize.width}" height="${frameSize.height}"
      viewBox="${formatViewBox({ left: 0, top: 0, ...frameSize })}">
      ${layers.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')}
      <path d="${traceHandPaths(projection, handPaths)}" fill="none" stroke="${palette.handPath}" stroke-width="${PATH_UNITS_PER_PIXEL}"/>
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
  return `<style>
    body { margin: 0; background: #000; color: #fff; font: 13px sans-serif }
    main { display: flex; flex-wrap: wrap; gap: 0 2px; width: fit-content }
    h1 { margin: 4px; font: inherit; height: 16px; overflow: hidden; contain: inline-size }
    section { display: flex; gap: 2px }
    figure { margin: 0; position: relative; overflow: hidden; background: ${getBackdropGradient(palette, { x: 50, y: 50 })} }
    figure div { position: absolute }
    figure svg { display: block; position: relative }
    figcaption { position: absolute; left: 4px; top: 2px; color: #999 }
    </style>
    <main>${options.tricks.map(trick => renderRows(trick, options)).join('')}</main>`;
}

import type { Bounds, CelShape } from './celShape';
import type { Material } from './palette';

/** One filled path. */
export interface Layer {
  fill: string;
  d: string;
}

/** Something that has one position in the depth order, and its layers from bottom to top. */
export interface Part {
  /** Parts are painted in increasing order. */
  order: number;
  bounds: Bounds;
  layers: Layer[];
}

export function createCelPart(order: number, shape: CelShape, material: Material): Part {
  'worklet';
  const layers = [
    { fill: material.shade, d: shape.shade },
    { fill: material.lit, d: shape.lit },
  ];
  return { order, bounds: shape, layers };
}

/** Returns the highest layer index used by the parts before `partIndex` that overlap that part. */
function findTopOverlappedLayer(
  parts: Part[],
  topLayerIndices: number[],
  partIndex: number,
): number {
  'worklet';
  const { left, top, right, bottom } = parts[partIndex].bounds;
  let topLayerIndex = 0;
  for (let index = partIndex - 1; index >= 0; index--) {
    if (topLayerIndices[index] > topLayerIndex) {
      const other = parts[index].bounds;
      if (other.left < right && left < other.right && other.top < bottom && top < other.bottom) {
        topLayerIndex = topLayerIndices[index];
      }
    }
  }
  return topLayerIndex;
}

function countFills(parts: Part[]): number {
  'worklet';
  const fills = new Set<string>();
  parts.forEach(part => part.layers.forEach(layer => fills.add(layer.fill)));
  return fills.size;
}

/**
 * Merges the layers of `unorderedParts` into at most `maxLayerCount` layers that paint the same
 * picture. A path joins the lowest layer of its colour that is not under anything it must cover. If
 * there is none and no layer is spare, it joins the top layer of its colour: it is then drawn too
 * far back, but never dropped, because one layer is reserved for every colour.
 */
export function mergeParts(unorderedParts: Part[], maxLayerCount: number): Layer[] {
  'worklet';
  const parts = unorderedParts.slice().sort((first, second) => first.order - second.order);
  const fills: string[] = [];
  const paths: string[] = [];
  const topLayerIndices: number[] = [];
  let spareLayerCount = maxLayerCount - countFills(parts);

  for (let partIndex = 0; partIndex < parts.length; partIndex++) {
    let minLayerIndex = findTopOverlappedLayer(parts, topLayerIndices, partIndex);
    const { layers } = parts[partIndex];
    for (let index = 0; index < layers.length; index++) {
      const { fill, d } = layers[index];
      if (d === '') {
        continue;
      }
      let layerIndex = fills.indexOf(fill, minLayerIndex);
      if (layerIndex < 0) {
        layerIndex = fills.lastIndexOf(fill);
        if (layerIndex < 0 || spareLayerCount > 0) {
          spareLayerCount -= layerIndex < 0 ? 0 : 1;
          layerIndex = fills.push(fill) - 1;
          paths.push('');
        }
      }
      paths[layerIndex] += d;
      minLayerIndex = Math.max(minLayerIndex, layerIndex);
    }
    topLayerIndices.push(minLayerIndex);
  }
  return fills.map((fill, index) => ({ fill, d: paths[index] }));
}

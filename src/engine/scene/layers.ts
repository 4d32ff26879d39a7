import { hasOverlap, type Bounds } from './bounds';
import type { CelShape } from './celShape';
import type { Material } from './palette';

/** One filled path. */
export interface Layer {
  fill: string;
  d: string;
}

/** A shape with one position in the depth order. */
export interface Part {
  /** Parts are painted in increasing order. */
  order: number;
  bounds: Bounds;
  material: Material;
  /** Path data for each colour of `material`. */
  paths: string[];
  /** Parts of one solid have one material and need no contour between them, so they share layers. */
  solid?: object;
}

interface StackLayer extends Layer {
  /** The colours that the materials in this layer have directly under `fill`. */
  underFills: string[];
}

/** The layers so far, from bottom to top, and for each part painted the index of its top layer. */
interface Stack {
  layers: StackLayer[];
  topLayerIndices: number[];
}

export function createCelPart(
  order: number,
  shape: CelShape,
  material: Material,
  solid?: object,
): Part {
  'worklet';
  return { order, bounds: shape, material, paths: [shape.shade, shape.lit], solid };
}

/** Returns the lowest layer at which `part` covers the painted parts that it overlaps. */
function findMinLayerIndex({ topLayerIndices }: Stack, parts: Part[], part: Part): number {
  'worklet';
  let minLayerIndex = 0;
  for (let index = topLayerIndices.length - 1; index >= 0; index--) {
    if (topLayerIndices[index] > minLayerIndex) {
      const { bounds, solid } = parts[index];
      if (hasOverlap(bounds, part.bounds)) {
        const isSameSolid = solid !== undefined && solid === part.solid;
        const sharedCount = isSameSolid ? part.material.length - 1 : 0;
        minLayerIndex = Math.max(minLayerIndex, topLayerIndices[index] - sharedCount);
      }
    }
  }
  return minLayerIndex;
}

/** Returns the first layer of colour `fill` from `minLayerIndex` up, inserting it if there is none. */
function findOrInsertLayer(stack: Stack, fill: string, minLayerIndex: number): number {
  'worklet';
  const { layers, topLayerIndices } = stack;
  for (let index = minLayerIndex; index < layers.length; index++) {
    if (layers[index].fill === fill) {
      return index;
    }
  }
  // A new layer goes as low as it can, which leaves the layers above it for the parts that follow.
  const layerIndex = Math.min(minLayerIndex + 1, layers.length);
  layers.splice(layerIndex, 0, { fill, d: '', underFills: [] });
  for (let index = 0; index < topLayerIndices.length; index++) {
    topLayerIndices[index] += topLayerIndices[index] >= layerIndex ? 1 : 0;
  }
  return layerIndex;
}

function paintPart(stack: Stack, { material, paths }: Part, minLayerIndex: number): void {
  'worklet';
  let layerIndex = minLayerIndex;
  for (let index = 0; index < material.length; index++) {
    layerIndex = findOrInsertLayer(stack, material[index], layerIndex);
    const layer = stack.layers[layerIndex];
    layer.d += paths[index];
    if (index > 0) {
      layer.underFills.push(material[index - 1]);
    }
  }
  stack.topLayerIndices.push(layerIndex);
}

/**
 * Moves one layer down into the nearest layer of its colour, choosing the shortest move that does
 * not pass under a colour of its own material. That is nearly always a shade moving under the
 * neighbouring solid, which costs one contour line.
 */
function mergeNearestLayers(layers: StackLayer[]): void {
  'worklet';
  let sourceIndex = layers.length - 1;
  let distance = sourceIndex;
  layers.forEach(({ fill, underFills }, index) => {
    for (
      let lowerIndex = index - 1;
      lowerIndex >= 0 && index - lowerIndex < distance;
      lowerIndex--
    ) {
      if (layers[lowerIndex].fill === fill) {
        sourceIndex = index;
        distance = index - lowerIndex;
      } else if (underFills.includes(layers[lowerIndex].fill)) {
        return;
      }
    }
  });
  const [source] = layers.splice(sourceIndex, 1);
  const target = layers[sourceIndex - distance];
  target.d += source.d;
  target.underFills.push(...source.underFills);
}

/**
 * Merges `unorderedParts` into layers that paint the same picture: each part joins the lowest layers
 * of its colours that are not under anything it must cover. If that takes more than
 * `maxLayerCount` layers, which must exceed the materials' total length, the nearest are merged.
 */
export function mergeParts(unorderedParts: Part[], maxLayerCount: number): Layer[] {
  'worklet';
  const parts = unorderedParts.slice().sort((first, second) => first.order - second.order);
  const stack: Stack = { layers: [], topLayerIndices: [] };
  parts.forEach(part => paintPart(stack, part, findMinLayerIndex(stack, parts, part)));
  const layers = stack.layers.filter(layer => layer.d !== '');
  while (layers.length > maxLayerCount) {
    mergeNearestLayers(layers);
  }
  return layers;
}

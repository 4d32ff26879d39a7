import fc from 'fast-check';
import { mergeParts, type Part } from '../../../src/engine/scene/layers';
import { createRunOptions } from '../../support/createRunOptions';

const SKIN = ['skin shade', 'skin lit'];
const SHIRT = ['shirt shade', 'shirt lit'];
const BALL = ['ball shade', 'ball lit', 'skin lit'];

/** Creates a part that spans `left` to `left + 10`. Its paths are labels such as `<a0>`. */
function createPart(name: string, order: number, left: number, material: string[]): Part {
  const bounds = { left, right: left + 10, top: 0, bottom: 10 };
  return { order, bounds, material, paths: material.map((_, index) => `<${name}${index}>`) };
}

function mergePaths(parts: Part[], maxLayerCount = Infinity): string[] {
  return mergeParts(parts, maxLayerCount).map(layer => layer.d);
}

const partsArbitrary = fc
  .array(fc.tuple(fc.nat(60), fc.constantFrom(SKIN, SHIRT, BALL)), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map(items =>
    items.map(([left, material], index) => createPart(`${index}:`, index, left, material)),
  );

test('gives parts that do not overlap the same layers', () => {
  const parts = [createPart('a', 1, 0, SKIN), createPart('b', 2, 20, SKIN)];
  expect(mergePaths(parts)).toEqual(['<a0><b0>', '<a1><b1>']);
});

test('paints the nearer of two overlapping parts wholly over the farther', () => {
  const parts = [createPart('near', 2, 0, SKIN), createPart('far', 1, 5, SKIN)];
  expect(mergePaths(parts)).toEqual(['<far0>', '<far1>', '<near0>', '<near1>']);
});

test('gives overlapping parts of one solid the same layers', () => {
  const solid = {};
  const parts = [createPart('a', 1, 0, SKIN), createPart('b', 2, 5, SKIN)];
  expect(mergePaths(parts.map(part => ({ ...part, solid })))).toEqual(['<a0><b0>', '<a1><b1>']);
});

test('drops a contour and keeps the depth order when the layer limit is one too low', () => {
  const parts = [
    createPart('a', 1, 0, SKIN),
    createPart('b', 2, 0, SHIRT),
    createPart('c', 3, 0, SKIN),
  ];
  expect(mergePaths(parts, 5)).toEqual(['<a0><c0>', '<a1>', '<b0>', '<b1>', '<c1>']);
});

test('keeps the painting order of all overlapping parts', () => {
  fc.assert(
    fc.property(partsArbitrary, parts => {
      const paths = mergePaths(parts);
      const findLayer = (path: string) => paths.findIndex(d => d.includes(path));
      for (const [index, near] of parts.entries()) {
        for (const far of parts.slice(0, index)) {
          if (Math.abs(near.bounds.left - far.bounds.left) < 10) {
            expect(findLayer(near.paths[0])).toBeGreaterThan(findLayer(far.paths.at(-1)!));
          }
        }
      }
    }),
    createRunOptions(40),
  );
});

test('keeps every path, in its colour and over its own shade, however few the layers', () => {
  fc.assert(
    fc.property(partsArbitrary, parts => {
      const layers = mergeParts(parts, 8);
      expect(layers.length).toBeLessThanOrEqual(8);
      for (const { paths, material } of parts) {
        const indices = paths.map(path => layers.findIndex(layer => layer.d.includes(path)));
        expect(indices.map(index => layers[index].fill)).toEqual(material);
        expect(indices).toEqual([...indices].sort((first, second) => first - second));
      }
    }),
    createRunOptions(100),
  );
});

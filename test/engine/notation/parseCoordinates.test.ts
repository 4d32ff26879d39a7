import fc from 'fast-check';
import type { Coordinates } from '../../../src/engine/notation/coordinateTypes';
import { parseCoordinates } from '../../../src/engine/notation/parseCoordinates';
import type { SiteswapError } from '../../../src/engine/notation/types';
import { createRunOptions } from '../../support/createRunOptions';
import { getMarkedParts, hasRangesInside } from '../../support/notationHelpers';

function getCoordinates(text: string): Coordinates {
  const analysis = parseCoordinates(text);
  if (!analysis.isValid) {
    throw new Error(`Expected text "${text}" to be valid: ${analysis.error.message}`);
  }
  return analysis.coordinates;
}

function getCoordinatesError(text: string): SiteswapError {
  const analysis = parseCoordinates(text);
  if (analysis.isValid) {
    throw new Error(`Expected text "${text}" to be invalid`);
  }
  return analysis.error;
}

describe('hands', () => {
  test('reads a point in the order x, z, y, with zero defaults', () => {
    expect(getCoordinates('(-2.5,10,30)(32).').hands).toEqual([
      [
        {
          points: [
            { x: -2.5, y: 30, z: 10 },
            { x: 32, y: 0, z: 0 },
          ],
          catchIndex: 1,
        },
      ],
    ]);
  });

  test('takes the point after C as the catch', () => {
    expect(getCoordinates('T(10)(20)c(30)(40).').hands?.[0][0].catchIndex).toBe(2);
  });

  test('reads a dash as a slot with no point', () => {
    const { points, catchIndex } = getCoordinates('(10)--(30)-.').hands![0][0];
    expect(points.map(point => point?.x)).toEqual([10, undefined, undefined, 30, undefined]);
    expect(catchIndex).toBe(3);
  });

  test.each(['<(1)(2).|(3)(4).(5)(6).>', '{(1)(2).!(3)(4).(5)(6).}'])(
    'separates the jugglers of %s',
    text => {
      expect(getCoordinates(text).hands?.map(entries => entries.length)).toEqual([1, 2]);
    },
  );
});

describe('body', () => {
  test('applies the defaults 0, 0 and 100', () => {
    expect(getCoordinates('body=(90).(0,10,20,120).').body).toEqual([
      [[{ angle: 90, x: 0, y: 0, z: 100 }], [{ angle: 0, x: 10, y: 20, z: 120 }]],
    ]);
  });

  test('reads an empty beat and a dash as interpolated', () => {
    expect(getCoordinates('body=(0)..-.').body?.[0].slice(1)).toEqual([[null], [null]]);
  });

  test('a raised body allows a lower hand point', () => {
    expect(parseCoordinates('hands=(10,-150)(32).;body=(0,0,0,200).').isValid).toBe(true);
  });
});

test.each([
  ['(32)(10).', 'hands=(32)(10).'],
  [' HANDS = ( 32 )\n(10) . ; ', '(32)(10).'],
  ['（３２）（−10）．', '(32)(-10).'],
  ['(((1)(2).)^2(3)(4).)^2', '(1)(2).(1)(2).(3)(4).(1)(2).(1)(2).(3)(4).'],
  ['(1)^2(3).', '(1)(1)(3).'],
  ['body=(0)(.)^3', 'body=(0)...'],
  ['body=(0)…(90)—.', 'body=(0)...(90)--.'],
  ['body=(0).;hands=(1)(2).', 'hands=(1)(2).;body=(0).'],
  ['(1)(2).\nbody=(0).', 'hands=(1)(2).;body=(0).'],
])('reads %j as %s', (text, equivalentText) => {
  expect(getCoordinates(text)).toEqual(getCoordinates(equivalentText));
});

test.each([
  ['(10)(32)', '(32)', 'full stop'],
  ['(10).', '(10).', 'catch point'],
  ['(10)(3x).', '3x', 'numbers'],
  ['(10)(1,2,3,4).', '(1,2,3,4)', 'three numbers'],
  ['(10(32).', '(', 'close'],
  ['(10)(32).)', ')', 'no ('],
  ['((10)(32).)', '((10)(32).)', 'repeat'],
  ['((10)(32).)^0', '^0', '1 or more'],
  ['-(10)(32).', '-', 'throw point'],
  ['(10)T(32).', 'T', 'first point'],
  ['(10)C-(32).', 'C', 'before a point'],
  ['(10)(32).|', '|', 'Each juggler'],
  ['  (10)  (32,-101).', '(32,-101)', 'below the floor'],
  ['hands=(10,-60)(32).;body=(0,0,0,50).', '(10,-60)', 'below the floor'],
  ['body=(0,0,0,-1).', '(0,0,0,-1)', 'below the floor'],
  ['body=(1,2,3,4,5).', '(1,2,3,4,5)', 'four numbers'],
  ['body=..', '..', 'body point'],
  ['body=', 'body=', 'at least one beat'],
  ['feet=(0).', 'feet=', 'hands= or body='],
  ['body=(0).;body=(1).', 'body=(1).', 'only once'],
])('rejects %s and marks %s', (text, markedPart, messagePart) => {
  const error = getCoordinatesError(text);
  expect(getMarkedParts(text, error)).toEqual([markedPart]);
  expect(error).toMatchObject({ code: 'syntax', message: expect.stringContaining(messagePart) });
});

test.each([
  ['10,000 characters', '(1)(2).'.repeat(1500)],
  ['5,000 beats', '((1)(2).)^5001'],
  ['50,000 points', '((((1)(2).)^999)^999)^999'],
  ['8 jugglers', Array(9).fill('(1)(2).').join('|')],
  ['8 deep', `${'('.repeat(9)}(1)(2).${')^1'.repeat(9)}`],
  ['at most 10,000.', '(10001)(2).'],
])('names the limit "%s"', (messagePart, text) => {
  expect(getCoordinatesError(text)).toMatchObject({
    code: 'limit',
    message: expect.stringContaining(messagePart),
  });
});

test.each(['', ' ; '])('reports %j as empty', text => {
  expect(getCoordinatesError(text).code).toBe('empty');
});

test('arbitrary text never throws, and errors mark characters of that text', () => {
  const fragment = fc.constantFrom(
    ...'()..-,|^;TC <9😀',
    '(10)',
    '(5,-5)',
    'body=',
    'hands=',
    ')^2',
  );
  const texts = fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(texts, text => {
      const analysis = parseCoordinates(text);
      return analysis.isValid || hasRangesInside(text, analysis.error);
    }),
    createRunOptions(3000),
  );
});

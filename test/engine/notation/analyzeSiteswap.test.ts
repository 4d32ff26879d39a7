import { analyzeSiteswap } from '../../../src/engine/notation/analyzeSiteswap';
import { getError, getMarkedParts, getPattern } from '../../support/notationHelpers';
import { INVALID_CASES, VALID_CASES } from './notationCases';

test.each(VALID_CASES)(
  'accepts %s with %i jugglers, period %i and %i props',
  (text, jugglers, period, balls) => {
    expect(analyzeSiteswap(text)).toMatchObject({
      isValid: true,
      pattern: { jugglers, period, balls },
    });
  },
);

test.each(INVALID_CASES)('rejects %s with the code %s', (text, code) => {
  expect(analyzeSiteswap(text)).toMatchObject({ isValid: false, error: { code } });
});

/** Lists each throw as `<from hand><height><to hand>`, with the beats separated by spaces. */
function describeThrows(text: string): string {
  return getPattern(text)
    .beats.map(throws => throws.map(toss => toss.fromHand + toss.height + toss.toHand).join('+'))
    .join(' ');
}

describe('hands', () => {
  test.each([
    ['441', 'R4R L4L R1L'],
    ['L51', 'L5R R1L'],
    ['3x', 'R3R'],
    ['51x*', 'R5L L1L L5R R1R'],
    ['(4,2x)*', 'L4L+R2L  L2R+R4R '],
    ['(2x,4x)24', 'L2R+R4L  R2R L4L'],
    ['((4,2x)*^3)', 'L4L+R2L  L2R+R4R  '.repeat(3).slice(0, -1)],
    ['[430]1', 'R4R+R3L L1R'],
    ['<R|L><4xp 3|3 4xp>', 'R4L+L3R L3R+R4L'],
  ])('assigns the hands of %s', (text, expectedThrows) => {
    expect(describeThrows(text)).toBe(expectedThrows);
  });

  test.each([
    ['531', true],
    ['R3L3R3', true],
    ['51', false],
    ['3x', false],
    ['R2R2R2', false],
    ['(4,4)!', false],
  ])('%s swaps hands on repeat: %s', (text, swapsHandsOnRepeat) => {
    expect(getPattern(text).swapsHandsOnRepeat).toBe(swapsHandsOnRepeat);
  });

  test('a bare p passes to the next juggler and wraps', () => {
    expect(getPattern('<3p|3p|3p>').beats[0].map(toss => toss.toJuggler)).toEqual([1, 2, 0]);
  });

  test('a numbered p passes to that juggler', () => {
    expect(getPattern('<3p3|3|3p1>').beats[0].map(toss => toss.toJuggler)).toEqual([2, 1, 0]);
  });
});

describe('modifiers', () => {
  test.each([
    ['3B', 1, 'lift'],
    ['3BL', 1, 'lift'],
    ['3F', 1, 'force'],
    ['3BF', 1, 'force'],
    ['5BHL', 1, 'hyperlift'],
    ['7BBHF', 2, 'hyperforce'],
  ])('%s is %i bounces of the kind %s', (text, bounces, bounceKind) => {
    expect(getPattern(text).beats[0][0]).toMatchObject({ bounces, bounceKind });
  });

  test.each([
    ['42', [false, true]],
    ['42T', [false, false]],
    ['42B', [false, false]],
    ['4H2', [true, true]],
    ['2', [true]],
    ['1x', [true]],
    ['(2x,2x)', [false, false]],
    ['<2p|2p>', [false, false]],
    ['(4,3x)!(2,0)!(3x,0)!', [false, false, false, false, false, false]],
  ])('finds the held throws of %s', (text, expectedFlags) => {
    expect(
      getPattern(text)
        .beats.flat()
        .map(toss => toss.isHeld),
    ).toEqual(expectedFlags);
  });
});

test.each([
  ['5 3 1', '531'],
  ['5, 3, 1', '531'],
  ['5–3–1', '531'],
  ['z,x,v', 'z xv'],
  ['\u200b5\u200d31\ufeff\n', '531'],
  ['（４Ｘ，２×）', '(4x,2x)'],
  [' <3P\u00a0 3|3P\t3> ', '<3p 3|3p 3>'],
  ['DB97531', 'db97531'],
  ['7BB1', '7BB1'],
])('normalises %j to %s', (text, notation) => {
  expect(getPattern(text).notation).toBe(notation);
});

describe('errors', () => {
  test.each([
    ['532', 'The average is not an integer: 10 ÷ 3 = 3.33.'],
    ['543', 'The 5, 4 and 3 land on the same beat.'],
    ['(4x,4)', 'The 4x and 4 land in the right hand on the same beat.'],
    ['<3p|3>', 'The 3p and 3 land in juggler 2’s left hand on the same beat.'],
    ['<3.5p|3.5p>', 'Heights are whole numbers, so Prechac passes such as 3.5p cannot be shown.'],
    ['4x', 'The 4x lands in the left hand on a beat when that hand does not throw.'],
  ])('has the error message for %s', (text, message) => {
    expect(getError(text).message).toBe(message);
  });

  test.each([
    ['46500', ['6', '5']],
    ['\u200b ４, ６, ５, ０, ０', ['６', '５']],
    ['[6,6]', [',']],
    ['8,10,6', ['10']],
    ['5³1', ['³']],
    ['<4.5p 3|4.5p 3>', ['4.5p']],
    ['3 😀', ['😀']],
    ['(4,4', ['(']],
    ['42 3H', ['3H']],
    ['3L', ['L']],
    ['<3p 3|3p>', ['3p']],
    ['<3p|3p>3', ['3']],
    ['<3|3><3|3|3>', ['<3|3|3>']],
  ])('marks the invalid characters of %j', (text, expectedParts) => {
    expect(getMarkedParts(text, getError(text))).toEqual(expectedParts);
  });

  test.each(['', ' \n\u200b'])('reports %j as empty', text => {
    expect(getError(text).code).toBe('empty');
  });
});

describe.each([
  ['4,000 characters', (count: number) => '3'.padEnd(count), 4000],
  ['1,000 beats', (count: number) => `(3^${count})`, 1000],
  ['8 deep', (count: number) => `${'('.repeat(count)}3${')'.repeat(count)}`, 8],
  ['99 high', (count: number) => `{${count}}`, 99],
  ['100 props', (count: number) => `[${'1'.repeat(count)}]`, 100],
  ['20,000 throws', (count: number) => `([${'1'.repeat(count)}]^1000)`, 20],
  ['8 jugglers', (count: number) => `<${Array(count).fill('3').join('|')}>`, 8],
  ['9 times', (count: number) => `5${'B'.repeat(count)}`, 9],
])('the limit of %s', (messagePart, createText, limit) => {
  test('accepts the limit itself', () => {
    expect(analyzeSiteswap(createText(limit)).isValid).toBe(true);
  });

  test('is named when exceeded', () => {
    expect(getError(createText(limit + 1))).toMatchObject({
      code: 'limit',
      message: expect.stringContaining(messagePart),
    });
  });
});

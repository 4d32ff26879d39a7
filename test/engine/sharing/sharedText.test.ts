import fc from 'fast-check';
import { formatSharedText } from '../../../src/engine/sharing/formatSharedText';
import { containsSharedText, parseSharedText } from '../../../src/engine/sharing/parseSharedText';
import type { TrickContent } from '../../../src/types/trick';
import { createRunOptions } from '../../support/createRunOptions';

const TRICK: TrickContent = { name: 'Two-count', siteswap: '<3p 3|3p 3>', handPreset: 'reverse' };
const MESSAGE = 'Trick: Two-count\nSiteswap: <3p 3|3p 3>\nHands: reverse';
const CUSTOM_TRICK: TrickContent = {
  name: '<3p|3p>',
  siteswap: '<3p|3p>',
  handPreset: 'custom',
  customHands: 'hands=(32)(10). (10)(32).;body=<(0,0,-90).|(180,0,90).>',
};

function expectTrick(text: string, trick: object, warnings: unknown[] = []): void {
  expect(parseSharedText(text)).toEqual({ isValid: true, trick, warnings });
}

function expectFailure(text: string, messagePart: string): void {
  expect(parseSharedText(text)).toEqual({
    isValid: false,
    error: { message: expect.stringContaining(messagePart) },
  });
}

describe('formatSharedText', () => {
  test('writes three lines for a preset, even when coordinates are present', () => {
    expect(formatSharedText({ ...TRICK, customHands: '(32)(10).' })).toBe(MESSAGE);
  });

  test('writes custom coordinates on one fourth line', () => {
    expect(formatSharedText({ ...TRICK, handPreset: 'custom', customHands: '(1)\n(2).' })).toBe(
      'Trick: Two-count\nSiteswap: <3p 3|3p 3>\nHands: custom\nCustom: (1) (2).',
    );
  });
});

describe.each<[string, (message: string) => string]>([
  ['unchanged', message => message],
  ['with CRLF', message => message.replace(/\n/g, '\r\n')],
  ['with blank lines', message => message.replace(/\n/g, '\n\n')],
  ['with upper-case labels', message => message.replace(/^\w+:/gm, label => label.toUpperCase())],
  ['with lower-case labels', message => message.replace(/^\w+:/gm, label => label.toLowerCase())],
  ['with bold labels', message => message.replace(/^\w+:/gm, '*$&*')],
  ['with no-break spaces', message => message.replace(/: /g, ':\u00a0')],
  ['between other lines', message => `Try this trick:\n${message}\nSee you at 7`],
  ['inside a sentence', message => `Try this trick: ${message.replace(/\n/g, ' ')} see you at 7`],
  ['in quotation marks', message => `“${message}”`],
  ['quoted', message => message.replace(/^/gm, '> ')],
  ['quoted twice', message => message.replace(/^/gm, '>> ')],
  ['quoted on one line', message => message.replace(/^/gm, '> ').replace(/\n/g, ' ')],
  ['after a sender', message => `[10/01/2027, 19:04] Sam: ${message}`],
  ['with a sender on each line', message => message.replace(/^/gm, '19:04 <sam> ')],
  ['on one line', message => message.replace(/\n/g, ' ')],
  ['with line breaks removed', message => message.replace(/\n/g, '')],
  ['with a literal \\n', message => message.replace(/\n/g, '\\n')],
  ['with wrapped lines', message => message.replace(/ (?=3\||\(10)/g, '\n')],
])('a message delivered %s', (_, transformMessage) => {
  test.each([TRICK, CUSTOM_TRICK])('is read back with $handPreset hands', trick => {
    expectTrick(transformMessage(formatSharedText(trick)), trick);
  });
});

describe('labelled text', () => {
  test.each([
    'Trick: Mine\nSiteswap: 531',
    'Trick: Mine Siteswap: 531 is fun',
    'Trick: Mine Siteswap: 531 is',
    'Trick: Mine Siteswap: 531!',
    'Trick: Mine\nSiteswap: 531\n441 is next',
  ])('without a Hands line, %j has normal hands', text => {
    expectTrick(text, { name: 'Mine', siteswap: '531', handPreset: 'normal' });
  });

  test('on one line, the last Siteswap: before Hands: is the siteswap', () => {
    const trick = { name: 'Siteswap: 441', siteswap: '531', handPreset: 'normal' };
    expectTrick('Trick: Siteswap: 441 Siteswap: 531 Hands: normal', trick);
  });

  test.each(['\n', ' '])('reads the first of two tricks joined by %j with a warning', separator => {
    const text = `${MESSAGE}\n${formatSharedText(CUSTOM_TRICK)}`.replace(/\n/g, separator);
    expectTrick(text, TRICK, [expect.stringContaining('first')]);
  });

  test('reads a Hands line that comes before the siteswap', () => {
    expectTrick('Trick: Two-count\nHands: reverse\nSiteswap: <3p 3|3p 3>', TRICK);
  });

  test('does not count the word "siteswap:" in a later sentence as a trick', () => {
    expectTrick(`${MESSAGE}\nWhat a siteswap: lovely`, TRICK);
  });

  test('does not take the hands of a later trick', () => {
    const trick = { name: 'Mine', siteswap: '3', handPreset: 'normal' };
    expectTrick(`Trick: Mine\nSiteswap: 3\n${MESSAGE}`, trick, [expect.stringContaining('first')]);
  });

  test('keeps invalid coordinates whole', () => {
    const trick = { ...CUSTOM_TRICK, customHands: '(10)(32). ?(10)(32).' };
    expectTrick(formatSharedText(trick), trick);
  });

  test('warns when custom hands have no coordinates', () => {
    const trick = { siteswap: '3', handPreset: 'custom' };
    expectTrick('Siteswap: 3\nHands: custom', trick, [expect.stringContaining('missing')]);
  });
});

describe('Juggling Lab text', () => {
  const trick = {
    name: 'Big reverse',
    siteswap: '531',
    handPreset: 'custom',
    customHands: 'hands=(32)(10).;body=(90).',
  };

  test.each([
    'pattern=531;hands=(32)(10).;body=(90).;title=Big reverse',
    'Title = Big reverse;\r\nBODY=(90).;\r\nPattern=531;\r\nHands=(32)(10).',
    'Try title=Big reverse;pattern=531;hands=(32)(10).;body=(90). and tell me',
    'https://jugglinglab.org/anim?pattern=531;hands=(32)(10).;body=(90).;title=Big%20reverse',
    'See (jugglinglab.org/anim?531%3Bhands%3D%2832%29%2810%29.%3Bbody%3D(90).&title=Big+reverse).',
  ])('reads %j', text => {
    expectTrick(text, trick);
  });

  test('reads a link that has only a pattern', () => {
    const link = 'https://jugglinglab.org/anim?%3C3p%203%7C3p%203%3E';
    expectTrick(link, { siteswap: '<3p 3|3p 3>', handPreset: 'normal' });
  });

  test('reads a title that contains a label', () => {
    const expectedTrick = { name: 'Siteswap: 441', siteswap: '531', handPreset: 'normal' };
    expectTrick('pattern=531;title=Siteswap: 441', expectedTrick);
  });

  test('names the display settings that it skips', () => {
    expectTrick('pattern=3;bps=5;dwell=1.2;colors=mixed;prop=ring', expect.anything(), [
      'Settings skipped: bps, dwell, colors, prop.',
    ]);
  });

  test.each([
    'pattern=3\npattern=4;hands=(32)(10).',
    'jugglinglab.org/anim?3 jugglinglab.org/anim?4',
  ])('reads the first trick of %j with a warning', text => {
    expectTrick(text, { siteswap: '3', handPreset: 'normal' }, [expect.stringContaining('first')]);
  });
});

test('reads a bare siteswap', () => {
  expectTrick(' (4X,4X)\r\n', { siteswap: '(4x,4x)', handPreset: 'normal' });
});

test.each([
  ['“531”', '531'],
  ['`441`', '441'],
  ['<3p|3p>.', '<3p|3p>'],
  ['(4,4)!', '(4,4)!'],
  ['db', 'db'],
  ['(ax,ax)', '(ax,ax)'],
  ['try <3p|3p><3|3> tonight', '<3p|3p><3|3>'],
  ['The box is (4,2x) (2x,4), you know.', '(4,2x) (2x,4)'],
  ['Look:\n(6x,4)*', '(6x,4)*'],
])('reads the unlabelled text %j as %s', (text, siteswap) => {
  expectTrick(text, { siteswap, handPreset: 'normal' });
});

test.each([
  ['', 'No trick'],
  ['ok', 'No trick'],
  ['(40)(40).', 'No trick'],
  ['try (2x,4x)24 tonight', 'No trick'],
  ['try (4,4) and (6,6)', 'No trick'],
  ['bring both (a,a) please', 'No trick'],
  ['See you at the club', 'No trick'],
  ['531\n441', 'No trick'],
  ['532', 'average'],
  ['Trick: Mine\nSiteswap: 532\nHands: normal', 'average'],
  ['Trick: pattern=3\nSiteswap: 532\nHands: normal', 'average'],
  ['Trick: Mine\nSiteswap:\nHands: normal', 'missing'],
  ['Trick: Mine\nSiteswap: 3\nHands: mills', '“mills”'],
  ['pattern=3;HSS=2', 'hss='],
  ['https://jugglinglab.org/anim?jml=%3Cjml%3E', 'jml='],
  ['https://jugglinglab.org/anim?pattern=%3', 'damaged'],
])('rejects %j', expectFailure);

test('names the limit of 20,000 characters', () => {
  expectFailure(MESSAGE.padEnd(20001), '20,000');
});

test.each([
  [MESSAGE, true],
  ['Siteswap: 531', true],
  ['pattern=531', true],
  ['https://jugglinglab.org/anim?531', true],
  ['531', false],
  ['My best siteswap: the box', false],
])('containsSharedText(%j) is %s', (text, expected) => {
  expect(containsSharedText(text)).toBe(expected);
});

const fragments = [
  'Trick:',
  'Siteswap:',
  'Hands:',
  'Custom:',
  'pattern=',
  'hss=',
  'reverse',
  '441',
];
const messageLikeText = fc.string({
  unit: fc.constantFrom(...fragments, 'jugglinglab.org/anim?', '\\n', '👩‍👧', ...' >*;%\n'),
});

test('name, siteswap, preset and coordinates round-trip through formatting and parsing, for any name', () => {
  const name = fc
    .oneof(messageLikeText, fc.string({ unit: 'binary' }))
    .map(text => text.replace(/[\r\n\u2028\u2029]/g, ' ').trim())
    .filter(text => text !== '');
  const siteswap = fc.constantFrom('531', 'z xv', '(4,2x)*', '(4,4)!', '<3p 3|3p 3>', '5BB', 'b1');
  const movement = fc.constantFrom<Omit<TrickContent, 'name' | 'siteswap'>>(
    { handPreset: 'normal' },
    { handPreset: 'reverse' },
    { handPreset: 'windmill' },
    { handPreset: 'custom', customHands: '(32)(10).' },
    { handPreset: 'custom', customHands: CUSTOM_TRICK.customHands },
  );
  fc.assert(
    fc.property(fc.record({ name, siteswap }), movement, (fields, movementFields) => {
      const trick = { ...fields, ...movementFields };
      expectTrick(formatSharedText(trick), trick);
    }),
    createRunOptions(2000),
  );
});

test('arbitrary text gives a trick or a message', () => {
  fc.assert(
    fc.property(fc.oneof(messageLikeText, fc.string({ unit: 'binary' })), text => {
      const result = parseSharedText(text);
      expect(result.isValid ? result.trick.siteswap : result.error.message).not.toBe('');
    }),
    createRunOptions(2000),
  );
});

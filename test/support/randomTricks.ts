import fc from 'fast-check';

interface Family {
  rhythm: 'async' | 'sync' | 'mixed';
  maxJugglerCount: number;
  maxPropsPerTurn: number;
  modifiers: string[];
}

const BOUNCES = ['', 'B', 'BF', 'BHL', 'BHF', 'BB', 'BBF', 'BBHL', 'BBBHF'];
const VANILLA: Family = {
  rhythm: 'async',
  maxJugglerCount: 1,
  maxPropsPerTurn: 1,
  modifiers: [''],
};

export const FAMILIES: Record<string, Family> = {
  vanilla: VANILLA,
  synchronous: { ...VANILLA, rhythm: 'sync' },
  multiplex: { ...VANILLA, maxPropsPerTurn: 3 },
  passing: { ...VANILLA, maxJugglerCount: 8 },
  bounce: { ...VANILLA, modifiers: BOUNCES },
  mixed: {
    rhythm: 'mixed',
    maxJugglerCount: 3,
    maxPropsPerTurn: 2,
    modifiers: ['', '', '', 'H', 'H', 'T', 'B', 'BF', 'BHF'],
  },
};

const MAX_TURN_COUNT = 12;

interface Turn {
  beat: number;
  jugglerIndex: number;
  isRightHand: boolean;
  throwTexts: string[];
}

type DrawInteger = (min: number, max: number) => number;

/** Each step is one async turn or the two turns of a pair. */
function createSteps(
  family: Family,
  jugglerIndex: number,
  period: number,
  drawInteger: DrawInteger,
): Turn[][] {
  const steps: Turn[][] = [];
  for (let beat = 0; beat < period; beat++) {
    const isPair =
      beat % 2 === 0 &&
      (family.rhythm === 'sync' || (family.rhythm === 'mixed' && drawInteger(0, 1) === 1));
    const hands = isPair ? [false, true] : [beat % 2 === 0];
    steps.push(hands.map(isRightHand => ({ beat, jugglerIndex, isRightHand, throwTexts: [] })));
    beat += isPair ? 1 : 0;
  }
  return steps;
}

function formatThrow(
  source: Turn,
  target: Turn,
  height: number,
  family: Family,
  drawInteger: DrawInteger,
): string {
  if (height === 0) {
    return '0';
  }
  const changesHand =
    family.rhythm === 'async' ? height % 2 === 1 : source.isRightHand !== target.isRightHand;
  const cross = changesHand === (height % 2 === 1) ? '' : 'x';
  const pass = source.jugglerIndex === target.jugglerIndex ? '' : `p${target.jugglerIndex + 1}`;
  const modifier = family.modifiers[drawInteger(0, family.modifiers.length - 1)];
  const isModifierAllowed = modifier !== 'H' || (!changesHand && pass === '');
  return `{${height}}${cross}${pass}${isModifierAllowed ? modifier : ''}`;
}

function formatSteps(steps: Turn[][]): string {
  return steps
    .map(step => {
      const turnTexts = step.map(({ throwTexts }) =>
        throwTexts.length === 1 ? throwTexts[0] : `[${throwTexts.join(' ')}]`,
      );
      return step.length === 1 ? turnTexts[0] : `(${turnTexts.join(',')})`;
    })
    .join(' ');
}

/** A permutation of the throws' turns is a valid pattern, whichever permutation it is. */
function createSiteswap(family: Family, drawInteger: DrawInteger): string {
  const jugglerCount = drawInteger(1, family.maxJugglerCount);
  const maxPeriod = Math.min(6, Math.floor(MAX_TURN_COUNT / jugglerCount));
  const period =
    family.rhythm === 'async' ? drawInteger(1, maxPeriod) : 2 * drawInteger(1, maxPeriod / 2);
  const jugglers = Array.from({ length: jugglerCount }, (_, jugglerIndex) =>
    createSteps(family, jugglerIndex, period, drawInteger),
  );
  const sources = jugglers
    .flat(2)
    .flatMap(turn => Array<Turn>(drawInteger(1, family.maxPropsPerTurn)).fill(turn));
  const targets = [...sources];
  for (const source of sources) {
    const [target] = targets.splice(drawInteger(0, targets.length - 1), 1);
    const beatDifference = (target.beat - source.beat + period) % period;
    const minPeriodCount = beatDifference === 0 && target !== source ? 1 : 0;
    const periodCount = drawInteger(minPeriodCount, Math.ceil(4 / period));
    source.throwTexts.push(
      formatThrow(source, target, beatDifference + periodCount * period, family, drawInteger),
    );
  }
  const sequences = jugglers.map(formatSteps);
  return jugglerCount === 1 ? sequences[0] : `<${sequences.join('|')}>`;
}

export function createSiteswapArbitrary(family: Family): fc.Arbitrary<string> {
  return fc
    .gen()
    .map(generate => createSiteswap(family, (min, max) => generate(fc.integer, { min, max })));
}

export const anySiteswapArbitrary = fc.oneof(
  ...Object.values(FAMILIES).map(createSiteswapArbitrary),
);

function createPointArbitrary(...ranges: [number, number][]): fc.Arbitrary<string> {
  return fc
    .tuple(...ranges.map(([min, max]) => fc.integer({ min, max })))
    .map(values => `(${values.join(',')})`);
}

function createSlotsArbitrary(point: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.array(fc.oneof(point, fc.constant('-')), { maxLength: 2 }).map(slots => slots.join(''));
}

function createSequencesArbitrary(entry: fc.Arbitrary<string>): fc.Arbitrary<string> {
  const sequence = fc.array(entry, { minLength: 1, maxLength: 3 }).map(entries => entries.join(''));
  return fc.array(sequence, { minLength: 1, maxLength: 2 }).map(sequences => sequences.join('|'));
}

const handPoint = createPointArbitrary([-50, 70], [-70, 90], [-50, 30]);
const handSlots = createSlotsArbitrary(handPoint);
const handEntry = fc
  .tuple(handPoint, handSlots, handPoint, handSlots)
  .map(
    ([throwPoint, emptySlots, catchPoint, carrySlots]) =>
      `${throwPoint}${emptySlots}C${catchPoint}${carrySlots}.`,
  );

const bodyPoint = createPointArbitrary([-360, 360], [-150, 150], [-150, 150], [70, 130]);
const bodyEntry = fc
  .tuple(bodyPoint, createSlotsArbitrary(bodyPoint), fc.constantFrom('.', '..'))
  .map(parts => parts.join(''));

const handsText = createSequencesArbitrary(handEntry).map(text => `hands=${text}`);
const bodyText = createSequencesArbitrary(bodyEntry).map(text => `body=${text}`);

export const coordinatesArbitrary = fc.oneof(
  handsText,
  bodyText,
  fc.tuple(handsText, bodyText).map(sections => sections.join(';')),
);

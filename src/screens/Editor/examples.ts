export interface GuideEntry {
  title: string;
  explanation: string;
  example: string;
}

interface StartingPoint {
  name: string;
  customHands: string;
  /** A pattern that suits the movement. It is used when no siteswap has been typed. */
  siteswap: string;
}

export const STARTER_SITESWAPS = ['531', '(4,2x)*', '<3p|3p>'];

export const SITESWAP_GUIDE: GuideEntry[] = [
  {
    title: 'Throws',
    explanation:
      'Each number is how many beats until that prop is thrown again. Hands take turns. Odd throws cross and even ones do not.',
    example: '441',
  },
  {
    title: 'Gaps and holds',
    explanation: 'A 0 is an empty hand, a 1 is handed across and a 2 is held. 2T tosses it.',
    example: '52530',
  },
  {
    title: 'High throws',
    explanation: 'After 9 come letters: a is 10, b is 11, up to z. Beyond that, write {36}.',
    example: 'b97531',
  },
  {
    title: 'Synchronous',
    explanation: 'Both hands throw together: (left,right). An x makes an even throw cross.',
    example: '(4x,4x)',
  },
  {
    title: 'Other side',
    explanation: 'A * repeats the pattern with the hands swapped.',
    example: '(4,2x)*',
  },
  {
    title: 'Multiplex',
    explanation: 'Throws in square brackets leave one hand together.',
    example: '[54]24',
  },
  {
    title: 'Passing',
    explanation:
      'A | separates the jugglers. A p passes to the next one, and p2 to juggler 2. Leave a space after a pass.',
    example: '<3p 3|3p 3>',
  },
  {
    title: 'Bounces',
    explanation:
      'Each B is one bounce. BF is a force bounce, BHL a hyperlift and BHF a hyperforce.',
    example: '5BB',
  },
  {
    title: 'Repeats',
    explanation: 'A ^ inside round brackets repeats what they hold.',
    example: '(3^4)55500',
  },
];

export const COORDINATES_GUIDE: GuideEntry[] = [
  {
    title: 'Throw and catch',
    explanation:
      'Each beat gives one hand’s throw point, then its next catch point, then a full stop. A number is centimetres out from the centre of the body.',
    example: '(32)(10).',
  },
  {
    title: 'Up and forward',
    explanation: 'A point is (out,up,forward). A negative first number crosses the body.',
    example: '(10,40,5)(28,40,5).',
  },
  {
    title: 'Carrying',
    explanation: 'A C marks the catch, and later points are the carry. A dash lets time pass.',
    example: '(10)-C(32)(30,-12).',
  },
  {
    title: 'Body',
    explanation:
      'A body point is (angle,x,y,z), in degrees and centimetres. Empty beats move smoothly between the points.',
    example: 'body=(0,-40)......(0,40)......',
  },
  {
    title: 'Both together',
    explanation: 'A semicolon joins hands and body. In passing, a | separates the jugglers.',
    example: 'hands=(32)(10).;body=(45).',
  },
];

export const STARTING_POINTS: StartingPoint[] = [
  {
    name: 'Mills Mess',
    customHands: '(-22,10)(-6,-6).(26,2)(-12,10).(-22,-8)(8,-2).',
    siteswap: '3',
  },
  { name: 'Columns', customHands: '(12)(32).(12)(32).(32)(12).(32)(12).', siteswap: '4' },
  { name: 'Tennis', customHands: '(42,20)(24,-4).(8,-4)(42,20).(8,-4)(24,-4).', siteswap: '3' },
  { name: 'Walk', customHands: 'body=(0,0,-60)(.)^12(0,0,60)(.)^12', siteswap: '3' },
  { name: 'Turn', customHands: 'body=(0)......(90)......(180)......(270)......', siteswap: '3' },
];

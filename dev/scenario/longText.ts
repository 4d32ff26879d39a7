// Each text has the greatest length that its field is designed for.

/** 40 characters. */
export const LONG_LIST_NAME = 'Wednesday workshop: warm-ups and wonders';

/** 60 characters. */
export const LONG_TRICK_NAME = 'The Wonderfully Overcomplicated Backwards Mills Mess Shuffle';

/** 200 characters. */
export const LONG_SITESWAP = `${'441531'.repeat(33)}42`;

/** 500 characters. */
export const LONG_DESCRIPTION = `${'Keep the fours apart and let each five rise high. '.repeat(9)}Then finish with a clean catch of all three balls.`;

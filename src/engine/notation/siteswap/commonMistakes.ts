// Text that is not notation, but has an error message and a suggestion of its own.

/** A list of decimal heights of which at least one has two digits, as in `10,8,6`. */
export const MULTI_DIGIT_LIST = /^(?=.*\d\d)\d\d?(?:[ ,-]+\d\d?)+$/;
/** The index of a character is its value. */
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
export const SUPERSCRIPT_DIGIT = new RegExp(`[${SUPERSCRIPT_DIGITS}]`);
/** A pass in Prechac notation, as in `3.5p`. */
export const FRACTIONAL_PASS = /\d\.\d+x?p/i;

// Reads the app's own `Trick:`, `Siteswap:`, `Hands:` and `Custom:` message. Only a name can
// contain a label, so once the right `Siteswap:` is chosen, each later value runs to the next
// label.

import { HAND_PRESETS, type HandPreset, type Movement } from '../../types/trick';
import { analyzeSiteswap } from '../notation/analyzeSiteswap';
import { normalizeText } from '../notation/normalizeText';
import {
  getLinePrefix,
  isAtLineStart,
  listFieldLines,
  listFields,
  listValueLines,
  type Field,
} from './labelledFields';
import { listSiteswapReadings, removeProseAfterCoordinates } from './removeProse';
import { createFailure, createResult, quoteValue, SEVERAL_TRICKS_WARNING } from './results';
import type { SharedTextResult } from './types';

const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
/** The quoting of the next line, in a message whose line breaks became spaces. */
const QUOTE_SUFFIX = /(?:\s>{1,4}){1,4}$/;
const ESCAPED_LINE_BREAK_SUFFIX = /(?:(?:\\r)?\\n[> ]{0,8}){1,2}$/;
const COORDINATES_LINE = /^(?:(?:hands|body) ?=|[tc]?\(-?\d)/i;
/** The number of `Siteswap:` labels, each followed by another label, that fit in a name. */
const MAX_LABELS_IN_NAME = 4;

function readFirstWord(field: Field): string {
  const { text } = normalizeText(listFieldLines(field)[0]);
  return /[a-z]+/i.exec(text)?.[0] ?? text;
}

function readPreset(field: Field | undefined): HandPreset | undefined {
  const word = field?.label === 'hands' ? readFirstWord(field).toLowerCase() : undefined;
  return HAND_PRESETS.find(preset => preset === word);
}

/** Before `Hands:`, a wrapped siteswap continues on the next lines. */
function listFieldReadings(field: Field, nextField: Field | undefined): string[] {
  const lines = listFieldLines(field);
  const firstLineReadings = listSiteswapReadings(lines[0].replace(QUOTE_SUFFIX, ''));
  return nextField?.label === 'hands' ? [lines.join(' '), ...firstLineReadings] : firstLineReadings;
}

/** Prefers a label that starts a line, then the last of a run of labels, as before `Hands:`. */
function findSiteswapIndex(text: string, fields: Field[]): number {
  const indices = fields.flatMap(({ label }, index) => (label === 'siteswap' ? [index] : []));
  const lastOfRunIndices = indices.filter(index => fields[index + 1]?.label !== 'siteswap');
  const isComplete = (index: number): boolean =>
    readPreset(fields[index + 1]) !== undefined ||
    analyzeSiteswap(listFieldReadings(fields[index], fields[index + 1])[0]).isValid;
  return (
    indices.find(index => isAtLineStart(text, fields[index])) ??
    lastOfRunIndices.slice(0, MAX_LABELS_IN_NAME + 1).find(isComplete) ??
    lastOfRunIndices[0]
  );
}

/**
 * Returns the label that introduces the name: on the nearest line, and not a word of a sentence.
 */
function findNameField(text: string, precedingFields: Field[]): Field | undefined {
  const nameFields = precedingFields.filter(({ label }) => label === 'trick');
  const lastLineStart = nameFields[nameFields.length - 1]?.lineStart;
  const lineFields = nameFields.filter(({ lineStart }) => lineStart === lastLineStart);
  const isLabel = (field: Field): boolean =>
    text[field.start] === 'T' || isAtLineStart(text, field);
  return lineFields.find(isLabel) ?? lineFields[0];
}

function readName(text: string, nameField: Field, nextField: Field): string {
  const value = text.slice(nameField.valueStart, nextField.start);
  if (value.includes('\n')) {
    const lines = listValueLines(value);
    return isAtLineStart(text, nextField) ? lines.join(' ').trim() : lines[0];
  }
  const isQuoted = />\s*$/.test(getLinePrefix(text, nameField));
  const name = value.trim().replace(ESCAPED_LINE_BREAK_SUFFIX, '');
  return (isQuoted ? name.replace(QUOTE_SUFFIX, '') : name).trim();
}

function readCoordinates(field: Field): string {
  const lines = listFieldLines(field);
  const endIndex = lines.findIndex((line, index) => index > 0 && !COORDINATES_LINE.test(line));
  return removeProseAfterCoordinates((endIndex < 0 ? lines : lines.slice(0, endIndex)).join(' '));
}

/** Returns undefined for an unknown preset. */
function readMovement([firstField, secondField]: (Field | undefined)[]): Movement | undefined {
  if (firstField?.label === 'custom') {
    return { handPreset: 'custom', customHands: readCoordinates(firstField) };
  }
  const handPreset = firstField?.label === 'hands' ? readPreset(firstField) : 'normal';
  if (handPreset === 'custom' && secondField?.label === 'custom') {
    return { handPreset, customHands: readCoordinates(secondField) };
  }
  return handPreset && { handPreset };
}

/** True when `text` has `Siteswap:` and is more than a trick name that contains that label. */
export function containsLabelledTrick(text: string): boolean {
  const labels = listFields(text).map(({ label }) => label);
  const hasOtherLabel = labels.includes('trick') || labels.includes('hands');
  return labels.includes('siteswap') && (hasOtherLabel || /^\s*siteswap:\s*[\d([<{]/i.test(text));
}

/** Returns undefined when `pastedText` has no `Siteswap:` label. */
export function parseLabelledText(pastedText: string): SharedTextResult | undefined {
  const text = pastedText.replace(LINE_BREAK, '\n');
  const fields = listFields(text);
  if (!fields.some(({ label }) => label === 'siteswap')) {
    return undefined;
  }
  const siteswapIndex = findSiteswapIndex(text, fields);
  const [siteswapField, ...laterFields] = fields.slice(siteswapIndex);
  // A message that is typed by hand can have its `Hands:` line before the siteswap.
  const previousField: Field | undefined = fields[siteswapIndex - 1];
  const hasLeadingHands = previousField?.label === 'hands' && isAtLineStart(text, previousField);
  const movementFields = hasLeadingHands ? [previousField, ...laterFields] : laterFields;
  const movement = readMovement(movementFields);
  if (!movement) {
    const preset = quoteValue(readFirstWord(movementFields[0]));
    return createFailure(`Hands must be normal, reverse, windmill or custom, not ${preset}.`);
  }
  const warnings: string[] = [];
  if (laterFields.some(({ label, value }) => label === 'siteswap' && /^\s*\S*\d/.test(value))) {
    warnings.push(SEVERAL_TRICKS_WARNING);
  }
  if (movement.handPreset === 'custom' && !movement.customHands) {
    warnings.push('The custom hand coordinates are missing from that text.');
  }
  const nameField = findNameField(text, fields.slice(0, siteswapIndex));
  const name =
    nameField && readName(text, nameField, hasLeadingHands ? previousField : siteswapField);
  const trickFields = name ? { name, ...movement } : movement;
  return createResult(listFieldReadings(siteswapField, laterFields[0]), trickFields, warnings);
}

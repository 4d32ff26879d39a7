// Collects other readings of the text and small edits of its throws, and offers the first valid
// ones.

import { analyzeSiteswap } from './analyzeSiteswap';
import { MAX_SITESWAP_LENGTH } from './limits';
import { normalizeSiteswap } from './normalizeSiteswap';
import { normalizeText } from './normalizeText';
import { expandSyntaxTree } from './siteswap/expandSyntaxTree';
import { parseSiteswap } from './siteswap/parseSiteswap';
import { listRewrites, translateConvention } from './suggestions/listRewrites';
import { listThrowEdits } from './suggestions/listThrowEdits';

const MAX_SUGGESTION_COUNT = 3;
/** The number of throws and characters that the validation of all throw edits may process. */
const VALIDATION_BUDGET = 6000;
const MAX_EDIT_COUNT = 40;

/** `text` must parse, so its only error is the average or a collision. */
function listEditsWithinBudget(text: string): string[] {
  const notation = normalizeSiteswap(text).text;
  const expansion = expandSyntaxTree(parseSiteswap(notation));
  const validationCost = notation.length + expansion.scheduledThrows.length;
  const editCount = Math.min(Math.floor(VALIDATION_BUDGET / validationCost), MAX_EDIT_COUNT);
  return editCount > 0 ? listThrowEdits(expansion, notation, editCount) : [];
}

function findValidNotation(candidates: string[], invalidText: string): string | undefined {
  for (const candidate of new Set(candidates.filter(text => text !== invalidText))) {
    const analysis = analyzeSiteswap(candidate);
    if (analysis.isValid) {
      return analysis.pattern.notation;
    }
  }
  return undefined;
}

/** True for equal texts and for rotations such as `534` and `453`. */
function isRotation(first: string, second: string): boolean {
  return first.length === second.length && first.repeat(2).includes(second);
}

/** Returns up to three valid patterns near the invalid `typedText`, nearest first. */
export function suggestSiteswaps(typedText: string): string[] {
  if (typedText.length > MAX_SITESWAP_LENGTH) {
    return [];
  }
  const { text } = normalizeText(typedText);
  const analysis = analyzeSiteswap(text);
  if (analysis.isValid || analysis.error.code === 'empty' || analysis.error.code === 'limit') {
    return [];
  }
  // In another convention, the characters that the edits would change are not throws.
  const translation = translateConvention(text);
  const translatedNotation = translation && findValidNotation([translation], text);
  if (translatedNotation) {
    return [translatedNotation];
  }
  const rewrites = listRewrites(text, analysis.error);
  const edits = analysis.error.code === 'syntax' ? [] : listEditsWithinBudget(text);
  const candidateGroups = [...rewrites, ...edits.map(edit => [edit])];
  const suggestions: string[] = [];
  for (const candidates of candidateGroups) {
    const notation = findValidNotation(candidates, text);
    if (notation && !suggestions.some(suggestion => isRotation(suggestion, notation))) {
      suggestions.push(notation);
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return suggestions;
}

import type { Movement } from '../../types/trick';
import type { ParsedPattern } from '../notation/types';
import { getAlignedPatternKey, getPatternKey } from './getPatternKey';

export function getMovementKey({ handPreset, customHands = '' }: Movement): string {
  return handPreset === 'custom'
    ? customHands.toLowerCase().replace(/\s|hands\s*=/g, '')
    : handPreset;
}

/** Returns a string that is equal for two tricks with the same throws and the same movement. */
export function getTrickKey(pattern: ParsedPattern, movement: Movement): string {
  const patternKey =
    movement.handPreset === 'custom' ? getAlignedPatternKey(pattern) : getPatternKey(pattern);
  return `${getMovementKey(movement)} ${patternKey}`;
}

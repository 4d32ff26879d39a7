// Profiling every catalog trick takes several frames, so it can be done ahead of time in steps.
import {
  createCatalogProfile,
  createPracticeIndex,
  type CatalogProfile,
  type PracticeIndex,
} from '../engine/practice/practiceIndex';
import { catalog } from './catalogQueries';

const profiles: CatalogProfile[] = [];
let practiceIndex: PracticeIndex | undefined;

export function areAllTricksProfiled(): boolean {
  return profiles.length === catalog.tricks.length;
}

export function profileNextTrick(): void {
  profiles.push(createCatalogProfile(catalog.tricks[profiles.length]));
}

/** Profiles any remaining tricks at once. */
export function getPracticeIndex(): PracticeIndex {
  while (!areAllTricksProfiled()) {
    profileNextTrick();
  }
  practiceIndex ??= createPracticeIndex(profiles, catalog.practicePaths);
  return practiceIndex;
}

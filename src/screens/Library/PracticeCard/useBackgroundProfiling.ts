import { startTransition, useEffect, useState } from 'react';
import { areAllTricksProfiled, profileNextTrick } from '../../../data/catalogPracticeIndex';
import { scheduleSteps } from '../../../utils/scheduleSteps';

/** Profiles the catalog's tricks in short tasks. Returns true once practice steps are cheap to get. */
export function useBackgroundProfiling(): boolean {
  const [isDone, setIsDone] = useState(areAllTricksProfiled);
  useEffect(
    () =>
      scheduleSteps(() => {
        if (areAllTricksProfiled()) {
          startTransition(() => setIsDone(true));
          return true;
        }
        profileNextTrick();
        return false;
      }),
    [],
  );
  return isDone;
}

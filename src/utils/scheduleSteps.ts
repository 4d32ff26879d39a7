/**
 * No new step starts after this much of a task, so that touches and renders can run. On a phone a
 * timer fires once per display frame, so a shorter slice would leave the thread idle.
 */
const TIME_SLICE_MS = 12;

/** Calls `runStep` in later tasks until it returns true. Returns a function that stops it. */
export function scheduleSteps(runStep: () => boolean): () => void {
  let timeoutId = setTimeout(runTimeSlice, 0);

  function runTimeSlice(): void {
    const deadline = Date.now() + TIME_SLICE_MS;
    while (!runStep()) {
      if (Date.now() >= deadline) {
        timeoutId = setTimeout(runTimeSlice, 0);
        return;
      }
    }
  }

  return () => clearTimeout(timeoutId);
}

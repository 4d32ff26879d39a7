/** No new step starts after this much of a task, so that touches and renders can run. */
const TIME_SLICE_MS = 6;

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

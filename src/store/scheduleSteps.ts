/** No new step starts after this much of a task, so touches and frames get their turn. */
const TIME_SLICE_MS = 6;

/** Calls `runStep` in later tasks until it returns true. Returns a function that stops it. */
export function scheduleSteps(runStep: () => boolean): () => void {
  let timer = setTimeout(runTimeSlice, 0);

  function runTimeSlice(): void {
    const deadline = Date.now() + TIME_SLICE_MS;
    while (!runStep()) {
      if (Date.now() >= deadline) {
        timer = setTimeout(runTimeSlice, 0);
        return;
      }
    }
  }

  return () => clearTimeout(timer);
}

import { startTransition, useEffect, useState } from 'react';

/**
 * Returns false in the first render, and true from a background render after it, which React splits
 * into short tasks. Unlike `useDeferredValue`, it lets descendants defer their content once more.
 */
export function useIsMountComplete(): boolean {
  const [isMountComplete, setIsMountComplete] = useState(false);
  useEffect(() => startTransition(() => setIsMountComplete(true)), []);
  return isMountComplete;
}

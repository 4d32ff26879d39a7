import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts its children in a background render after its own, which React splits into short tasks
 * and interrupts for touches. A `Deferred` that mounts during such a render does not wait again.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

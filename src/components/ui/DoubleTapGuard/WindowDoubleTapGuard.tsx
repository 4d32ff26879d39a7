import type { ReactNode } from 'react';
import { useDoubleTapStore } from '../../../store/doubleTapStore';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Covers the screens, sheets and toasts after each call of `blockSecondTap`. */
export function WindowDoubleTapGuard(): ReactNode {
  const blockCount = useDoubleTapStore(state => state.blockCount);
  return blockCount > 0 && <DoubleTapGuard key={blockCount} />;
}

import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../components/ui/Screen/Screen';
import { useIsMountComplete } from '../hooks/useIsMountComplete';
import { Failure } from '../screens/Failure/Failure';

interface ScreenLayoutProps extends PropsWithChildren {
  onGoBack?: () => void;
}

/**
 * Wraps every screen. It confines an error to its screen, and renders the screen in the background,
 * so that a transition starts at once.
 */
export function ScreenLayout({ onGoBack, children }: ScreenLayoutProps): ReactElement {
  const isMountComplete = useIsMountComplete();
  return (
    <ErrorBoundary fallback={<Failure onGoBack={onGoBack} />}>
      {isMountComplete ? children : <Screen>{null}</Screen>}
    </ErrorBoundary>
  );
}

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { DroppedBalls } from './DroppedBalls';
import { styles } from './Failure.style';

interface FailureProps {
  /** Absent when there is no previous screen. */
  onGoBack?: () => void;
}

/** The fallback of an `ErrorBoundary`. */
export function Failure({ onGoBack }: FailureProps): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          illustration={<DroppedBalls />}
          title="We dropped that one"
          message="This screen stopped working. Your lists and favourites are untouched."
        >
          {onGoBack && <Button label="Go back" icon={ArrowLeft} onPress={onGoBack} />}
          <Button
            label="Try again"
            icon={RotateCcw}
            variant={onGoBack ? 'secondary' : 'primary'}
            onPress={resetBoundary}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail/Thumbnail';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { RootScreenProps } from '../../navigation/routes';
import { Checklist } from './Checklist/Checklist';
import { FollowUps } from './FollowUps/FollowUps';
import { GoalCard } from './GoalCard/GoalCard';
import { styles } from './Practice.style';
import { useInitialScroll } from './useInitialScroll';
import { usePractice, type PracticeModel } from './usePractice';

const ILLUSTRATION_SIZE = 84;

interface PracticeContentProps {
  model: PracticeModel;
  onNextStepLayout: (event: LayoutChangeEvent) => void;
}

function PracticeContent({ model, onNextStepLayout }: PracticeContentProps): ReactElement {
  const { goal, progress } = model;
  if (!goal || !progress) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={goal ? 'This pattern can’t be juggled' : 'This trick was deleted'}
        message={
          goal
            ? 'Correct its siteswap in the Editor to get practice steps.'
            : 'Choose another trick to practise.'
        }
      >
        <Button label="Go back" onPress={model.goBack} />
      </EmptyState>
    );
  }
  if (progress.steps.length === 0) {
    return (
      <EmptyState
        illustration={<Thumbnail trick={goal} size={ILLUSTRATION_SIZE} />}
        title="Nothing to learn first"
        message={`“${goal.name}” is a starting point. Watch it, then have a go.`}
      >
        <Button icon={Play} label="Watch it" onPress={model.openGoal} />
      </EmptyState>
    );
  }
  return (
    <>
      <GoalCard name={goal.name} progress={progress} />
      <Checklist
        goal={goal}
        progress={progress}
        onMarkStep={model.markStep}
        onOpenStep={model.openStep}
        onOpenGoal={model.openGoal}
        onNextStepLayout={onNextStepLayout}
      />
    </>
  );
}

export function Practice({ route }: RootScreenProps<'Practice'>): ReactElement {
  const model = usePractice(route.params);
  const { scrollViewRef, revealRow } = useInitialScroll();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <StackHeader
        title="Practice steps"
        action={
          model.progress && (
            <IconButton icon={Play} label="Watch the goal" onPress={model.openGoal} />
          )
        }
      />

      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PracticeContent model={model} onNextStepLayout={revealRow} />
        {model.followUpTricks.length > 0 && (
          <FollowUps tricks={model.followUpTricks} onOpen={model.openFollowUp} />
        )}
      </ScrollView>
    </Screen>
  );
}

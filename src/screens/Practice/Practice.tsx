import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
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
import { usePractice, type PracticeModel } from './usePractice';

const ILLUSTRATION_SIZE = 84;

function PracticeContent({ model }: { model: PracticeModel }): ReactElement {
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
        onToggleStep={model.toggleStep}
        onOpenStep={model.openStep}
        onOpenGoal={model.openGoal}
      />
    </>
  );
}

export function Practice({ route }: RootScreenProps<'Practice'>): ReactElement {
  const model = usePractice(route.params);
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
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PracticeContent model={model} />
        {model.followUpTricks.length > 0 && (
          <FollowUps tricks={model.followUpTricks} onOpen={model.openFollowUp} />
        )}
      </ScrollView>
    </Screen>
  );
}

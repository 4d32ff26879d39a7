import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { colors } from '../../constants/theme';
import { useTrick } from '../../hooks/useTrick';
import { useTrickAnalysis } from '../../hooks/useTrickAnalysis';
import type { RootScreenProps } from '../../navigation/routes';
import type { Trick } from '../../store/trickLookup';
import type { TrickReference } from '../../types/trick';
import { styles } from './Animation.style';
import { TrickPlayer } from './TrickPlayer';
import { useEditAction } from './useEditAction';

function MessageScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>
    </Screen>
  );
}

function TrickAnimation({
  reference,
  trick,
}: {
  reference: TrickReference;
  trick: Trick;
}): ReactElement {
  const analysis = useTrickAnalysis(trick);
  const editAction = useEditAction(trick);
  if (analysis.isValid) {
    return <TrickPlayer reference={reference} trick={trick} animatedTrick={analysis} />;
  }
  return (
    <MessageScreen title={trick.name}>
      <EmptyState
        icon={CircleAlert}
        iconColor={colors.error}
        title="This pattern can’t be juggled"
        message={analysis.error.message}
      >
        <Button label={editAction.label} icon={Pencil} onPress={editAction.onPress} />
      </EmptyState>
    </MessageScreen>
  );
}

export function Animation({ route, navigation }: RootScreenProps<'Animation'>): ReactElement {
  const trick = useTrick(route.params);
  if (trick !== undefined) {
    return <TrickAnimation reference={route.params} trick={trick} />;
  }
  return (
    <MessageScreen title="Trick not found">
      <EmptyState
        icon={SearchX}
        title="This trick was deleted"
        message="It is no longer in any of your lists."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </MessageScreen>
  );
}

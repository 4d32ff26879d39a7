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
import { styles } from './Animation.style';
import { TrickPlayer } from './TrickPlayer';
import type { PlayedTrick } from './types';
import { useEditAction } from './useEditAction';

function MessageScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>
    </Screen>
  );
}

function TrickAnimation(props: Omit<PlayedTrick, 'animatedTrick'>): ReactElement {
  const { trick } = props;
  const analysis = useTrickAnalysis(trick);
  const editAction = useEditAction(trick);
  if (analysis.isValid) {
    // The camera and the chosen juggler belong to one pattern, so an edit starts a new player.
    return <TrickPlayer key={trick.siteswap} {...props} animatedTrick={analysis} />;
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
    return (
      <TrickAnimation
        reference={route.params}
        trick={trick}
        practiceStep={route.params.practiceStep}
      />
    );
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

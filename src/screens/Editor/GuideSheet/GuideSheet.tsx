import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { PressableCard } from '../../../components/ui/Card/Card';
import { Sheet } from '../../../components/ui/Sheet/Sheet';
import { colors } from '../../../constants/theme';
import type { GuideEntry } from '../examples';
import { styles } from './GuideSheet.style';

interface GuideSheetProps {
  isOpen: boolean;
  title: string;
  entries: GuideEntry[];
  renderExample: (example: string) => ReactElement;
  onSelectExample: (example: string) => void;
  onClose: () => void;
}

export function GuideSheet({
  isOpen,
  title,
  entries,
  renderExample,
  onSelectExample,
  onClose,
}: GuideSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color={colors.textSecondary}>Tap an example to watch it.</AppText>
      {entries.map(entry => (
        <PressableCard
          key={entry.title}
          aria-label={`${entry.title}. ${entry.explanation} Example: ${entry.example}`}
          pressedScale={0.98}
          style={styles.entry}
          onPress={() => {
            onClose();
            onSelectExample(entry.example);
          }}
        >
          <View style={styles.titleRow}>
            <AppText variant="row">{entry.title}</AppText>
            <View style={styles.example}>{renderExample(entry.example)}</View>
          </View>
          <AppText variant="detail" color={colors.textSecondary}>
            {entry.explanation}
          </AppText>
        </PressableCard>
      ))}
    </Sheet>
  );
}

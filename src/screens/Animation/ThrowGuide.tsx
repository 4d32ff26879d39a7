import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { colors, getThrowColor } from '../../constants/theme';
import type { ParsedPattern } from '../../engine/notation/types';
import { describeThrows } from './describeThrows';
import { styles } from './TrickInfo.style';

/** The guide is for learners, so it is omitted for a pattern with more distinct throws. */
const MAX_THROW_COUNT = 12;

export function ThrowGuide({ pattern }: { pattern: ParsedPattern }): ReactElement | null {
  const descriptions = describeThrows(pattern);
  if (descriptions.length > MAX_THROW_COUNT) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title="Reading the numbers" />
      <AppText variant="detail" color={colors.textSecondary}>
        Each number is one throw. It counts the beats until that ball is thrown again, so a bigger
        number needs more time in the air.
      </AppText>
      {descriptions.map(({ notation, height, text }) => (
        <View key={`${notation} ${text}`} accessible style={styles.centeredRow}>
          <View style={styles.throwNotation}>
            <AppText variant="notation" color={getThrowColor(height)}>
              {notation}
            </AppText>
          </View>
          <AppText style={styles.grow}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

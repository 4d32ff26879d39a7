import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JugglerBadge } from '../../components/canvas/JugglerBadge';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { colors } from '../../constants/theme';
import { countStartingProps } from '../../engine/motion/countStartingProps';
import { isFlight } from '../../engine/notation/throwKinds';
import type { Hand, ParsedPattern } from '../../engine/notation/types';
import { styles } from './TrickInfo.style';

const HAND_LABELS = [
  ['L', 'Left hand'],
  ['R', 'Right hand'],
] as const;

/** Returns the hands that make the juggler's first throw: both in a synchronous pattern. */
function findFirstHands({ beats }: ParsedPattern, jugglerIndex: number): Hand[] {
  const handsByBeat = beats.map(throws =>
    throws
      .filter(toss => toss.fromJuggler === jugglerIndex && isFlight(toss))
      .map(toss => toss.fromHand),
  );
  return handsByBeat.find(hands => hands.length > 0) ?? [];
}

interface HandCardProps {
  label: string;
  /** Read before `label` by a screen reader. */
  spokenPrefix: string;
  propCount: number;
  isFirst: boolean;
}

function HandCard({ label, spokenPrefix, propCount, isFirst }: HandCardProps): ReactElement {
  return (
    <Card
      accessible
      aria-label={`${spokenPrefix}${label}: ${propCount}${isFirst ? ', throws first' : ''}`}
      style={styles.handCard}
    >
      <AppText variant="heading" color={colors.accent}>
        {propCount}
      </AppText>
      <View style={styles.handTexts}>
        <AppText variant="label">{label}</AppText>
        {isFirst && (
          <AppText variant="detail" color={colors.textSecondary}>
            throws first
          </AppText>
        )}
      </View>
    </Card>
  );
}

export function StartingProps({ pattern }: { pattern: ParsedPattern }): ReactElement {
  const isPassing = pattern.jugglers > 1;
  return (
    <View style={styles.section}>
      <SectionTitle title="Props at the start" />
      {countStartingProps(pattern).map((propCounts, jugglerIndex) => {
        const firstHands = findFirstHands(pattern, jugglerIndex);
        return (
          <View key={jugglerIndex} style={styles.centeredRow}>
            {isPassing && <JugglerBadge jugglerIndex={jugglerIndex} />}
            {HAND_LABELS.map(([hand, label]) => (
              <HandCard
                key={hand}
                label={label}
                spokenPrefix={isPassing ? `Juggler ${jugglerIndex + 1}, ` : ''}
                propCount={propCounts[hand]}
                isFirst={firstHands.includes(hand)}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

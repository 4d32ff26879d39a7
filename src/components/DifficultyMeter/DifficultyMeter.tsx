import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, maxFontScales } from '../../constants/theme';
import { AppText } from '../ui/AppText/AppText';
import { styles } from './DifficultyMeter.style';

const MAX_DIFFICULTY = 10;
/** Each band covers two ratings. */
const BANDS = [
  { name: 'Beginner', color: colors.info },
  { name: 'Improver', color: colors.success },
  { name: 'Intermediate', color: colors.accent },
  { name: 'Advanced', color: colors.warning },
  { name: 'Expert', color: colors.error },
];

function getBand(difficulty: number): (typeof BANDS)[number] {
  return BANDS[Math.ceil(difficulty / 2) - 1];
}

export function describeDifficulty(difficulty: number): string {
  return `${getBand(difficulty).name}, difficulty ${difficulty} of ${MAX_DIFFICULTY}`;
}

export function DifficultyMeter({ difficulty }: { difficulty: number }): ReactElement {
  const { name, color } = getBand(difficulty);
  const width = `${(100 * difficulty) / MAX_DIFFICULTY}%` as const;
  return (
    <View style={styles.meter}>
      <View style={styles.track}>
        <View style={[styles.fill, { width, backgroundColor: color }]} />
      </View>
      <AppText
        variant="detail"
        color={colors.textSecondary}
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.label}
      >
        {`${name} · ${difficulty}/${MAX_DIFFICULTY}`}
      </AppText>
    </View>
  );
}

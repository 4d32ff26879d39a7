import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { AppText } from '../../components/ui/AppText/AppText';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { colors } from '../../constants/theme';
import type { ParsedPattern } from '../../engine/notation/types';
import { formatCount } from '../../utils/formatCount';
import { applySiteswapExample } from './applyExample';
import { styles } from './Editor.style';
import { SITESWAP_GUIDE } from './examples';
import { GuideSheet } from './GuideSheet/GuideSheet';
import { NotationField, type TextSize } from './NotationField/NotationField';
import type { DraftAnalysis } from './useDraftAnalysis';
import { useDraftField } from './useDraftField';
import type { FieldScrollProps } from './useFieldScroll';

const KEY_CHARACTERS = Array.from('[](),x*<|>pBFHL!^{}');
const MAX_LARGE_TEXT_LENGTH = 11;
const MAX_MEDIUM_TEXT_LENGTH = 32;

interface SiteswapSectionProps {
  analysis: DraftAnalysis;
  scrollProps: FieldScrollProps;
}

function getTextSize({ length }: string): TextSize {
  if (length <= MAX_LARGE_TEXT_LENGTH) {
    return 'large';
  }
  return length <= MAX_MEDIUM_TEXT_LENGTH ? 'medium' : 'small';
}

function describePattern({ period, balls }: ParsedPattern): string {
  return `valid, period ${period}, ${formatCount(balls, 'prop')}`;
}

function CleanedNotation({ notation }: { notation: string }): ReactElement {
  return (
    <View style={styles.cleanedNotation}>
      <AppText variant="detail" color={colors.textSecondary}>
        Read as
      </AppText>
      <AppText variant="notationDetail" numberOfLines={3} style={styles.cleanedText}>
        {notation}
      </AppText>
    </View>
  );
}

export function SiteswapSection({ analysis, scrollProps }: SiteswapSectionProps): ReactElement {
  const field = useDraftField('siteswap');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { siteswapAnalysis, loopError, warnings } = analysis;
  const typedText = field.inputProps.value;
  const pattern = siteswapAnalysis.isValid && !loopError ? siteswapAnalysis.pattern : undefined;

  return (
    <>
      <NotationField
        label="Siteswap"
        placeholder="e.g. 531"
        field={field}
        scrollProps={scrollProps}
        textSize={getTextSize(typedText)}
        keyCharacters={KEY_CHARACTERS}
        error={siteswapAnalysis.isValid ? loopError : siteswapAnalysis.error}
        guideLabel="Notation guide"
        onOpenGuide={() => setIsGuideOpen(true)}
      >
        {pattern && <StatusMessage tone="success" message={describePattern(pattern)} />}
        {pattern && pattern.notation !== typedText.trim() && (
          <CleanedNotation notation={pattern.notation} />
        )}
        {warnings.map(warning => (
          <StatusMessage key={warning} tone="info" message={warning} />
        ))}
      </NotationField>
      <GuideSheet
        isOpen={isGuideOpen}
        title="Notation guide"
        entries={SITESWAP_GUIDE}
        renderExample={example => <SiteswapText siteswap={example} />}
        onSelectExample={applySiteswapExample}
        onClose={() => setIsGuideOpen(false)}
      />
    </>
  );
}

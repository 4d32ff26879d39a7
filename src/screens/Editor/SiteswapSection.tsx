import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { AppText } from '../../components/ui/AppText/AppText';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { colors } from '../../constants/theme';
import type { ParsedPattern } from '../../engine/notation/types';
import { formatCount } from '../../utils/formatCount';
import { applySiteswapExample } from './applyExample';
import { DraftActions } from './DraftActions/DraftActions';
import { styles } from './Editor.style';
import { SITESWAP_GUIDE } from './examples';
import { GuideSheet } from './GuideSheet/GuideSheet';
import { NotationField, type TextSize } from './NotationField/NotationField';
import { LAST_PASSING_CHARACTER, SITESWAP_KEYS } from './NotationKeys/keys';
import type { DraftAnalysis } from './useDraftAnalysis';
import { useDraftField } from './useDraftField';
import { Warnings } from './Warnings';

const GUIDE_TITLE = 'Notation guide';
/** One line of the narrowest screen, at the default text size. */
const MAX_LARGE_TEXT_LENGTH = 11;
/** Two lines. */
const MAX_MEDIUM_TEXT_LENGTH = 32;

function getTextSize(text: string, fontScale: number): TextSize {
  const length = text.length * fontScale;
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

export const SiteswapSection = memo(function SiteswapSectionContent({
  analysis: { siteswap, handPreset, pattern, siteswapError, warnings },
}: {
  analysis: DraftAnalysis;
}): ReactElement {
  const field = useDraftField('siteswap');
  const { fontScale } = useWindowDimensions();
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <>
      <NotationField
        label="Siteswap"
        actions={<DraftActions />}
        placeholder="e.g. 531"
        emptyMessage="Type a siteswap, or paste a shared trick."
        field={field}
        textSize={getTextSize(field.inputProps.value, fontScale)}
        keys={SITESWAP_KEYS}
        revealedCharacter={siteswap.includes('<') ? LAST_PASSING_CHARACTER : undefined}
        error={siteswapError}
        guideLabel={GUIDE_TITLE}
        onOpenGuide={() => setIsGuideOpen(true)}
      >
        {pattern && <StatusMessage tone="success" message={describePattern(pattern)} />}
        {pattern && pattern.notation !== siteswap.trim() && (
          <CleanedNotation notation={pattern.notation} />
        )}
        {handPreset !== 'custom' && <Warnings warnings={warnings} />}
      </NotationField>
      <GuideSheet
        isOpen={isGuideOpen}
        title={GUIDE_TITLE}
        entries={SITESWAP_GUIDE}
        renderExample={example => <SiteswapText siteswap={example} />}
        onSelectExample={applySiteswapExample}
        onClose={() => setIsGuideOpen(false)}
      />
    </>
  );
});

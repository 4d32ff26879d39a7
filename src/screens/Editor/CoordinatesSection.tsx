import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Chip } from '../../components/ui/Chip/Chip';
import { ScrollRow } from '../../components/ui/ScrollRow/ScrollRow';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { colors } from '../../constants/theme';
import { applyCoordinatesExample } from './applyExample';
import { styles } from './Editor.style';
import { COORDINATES_GUIDE, STARTING_POINTS } from './examples';
import { GuideSheet } from './GuideSheet/GuideSheet';
import { NotationField } from './NotationField/NotationField';
import { COORDINATE_KEYS } from './NotationKeys/keys';
import type { DraftAnalysis } from './useDraftAnalysis';
import { useDraftField } from './useDraftField';
import { Warnings } from './Warnings';

const GUIDE_TITLE = 'Coordinates guide';

const StartingPoints = memo(function StartingPointsContent(): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title="Start from" />
      <ScrollRow>
        {STARTING_POINTS.map(({ name, customHands, siteswap }) => (
          <Chip
            key={name}
            label={name}
            onPress={() => applyCoordinatesExample(customHands, siteswap)}
          />
        ))}
      </ScrollRow>
    </View>
  );
});

interface CoordinatesSectionProps {
  analysis: DraftAnalysis;
  isRevealedOnMount: boolean;
}

export function CoordinatesSection({
  analysis: { coordinatesError, warnings },
  isRevealedOnMount,
}: CoordinatesSectionProps): ReactElement {
  const field = useDraftField('customHands');
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <>
      <StartingPoints />
      <NotationField
        label="Coordinates"
        placeholder="e.g. (32)(10)."
        emptyMessage="Tap an example, or type your own."
        field={field}
        textSize="small"
        keys={COORDINATE_KEYS}
        error={coordinatesError}
        isRevealedOnMount={isRevealedOnMount}
        guideLabel={GUIDE_TITLE}
        onOpenGuide={() => setIsGuideOpen(true)}
      >
        {warnings.length > 0 ? (
          <Warnings warnings={warnings} />
        ) : (
          <StatusMessage tone="success" message="The coordinates are ready." />
        )}
      </NotationField>
      <GuideSheet
        isOpen={isGuideOpen}
        title={GUIDE_TITLE}
        entries={COORDINATES_GUIDE}
        renderExample={example => (
          <AppText variant="notationDetail" color={colors.accent}>
            {example}
          </AppText>
        )}
        onSelectExample={applyCoordinatesExample}
        onClose={() => setIsGuideOpen(false)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Chip } from '../../components/ui/Chip/Chip';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { colors } from '../../constants/theme';
import type { SiteswapError } from '../../engine/notation/types';
import { applyCoordinatesExample } from './applyExample';
import { styles } from './Editor.style';
import { COORDINATES_GUIDE, STARTING_POINTS } from './examples';
import { GuideSheet } from './GuideSheet/GuideSheet';
import { NotationField } from './NotationField/NotationField';
import { ScrollRow } from '../../components/ui/ScrollRow/ScrollRow';
import { useDraftField } from './useDraftField';
import type { FieldScrollProps } from './useFieldScroll';

const KEY_CHARACTERS = Array.from('(),.-C|;=^');

interface CoordinatesSectionProps {
  error: SiteswapError | undefined;
  scrollProps: FieldScrollProps;
}

export function CoordinatesSection({ error, scrollProps }: CoordinatesSectionProps): ReactElement {
  const field = useDraftField('customHands');
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <>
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
      <NotationField
        label="Coordinates"
        placeholder="e.g. (32)(10)."
        field={field}
        scrollProps={scrollProps}
        textSize="small"
        keyCharacters={KEY_CHARACTERS}
        error={error}
        guideLabel="Coordinates guide"
        onOpenGuide={() => setIsGuideOpen(true)}
      >
        <StatusMessage tone="success" message="The coordinates are ready." />
      </NotationField>
      <GuideSheet
        isOpen={isGuideOpen}
        title="Coordinates guide"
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

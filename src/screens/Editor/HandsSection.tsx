import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { updateDraft, useDraftStore } from '../../store/draftStore';
import type { HandPreset } from '../../types/trick';
import { CoordinatesSection } from './CoordinatesSection';
import { styles } from './Editor.style';
import { PresetPicker } from './PresetPicker/PresetPicker';
import type { DraftAnalysis } from './useDraftAnalysis';

export const HandsSection = memo(function HandsSectionContent({
  analysis,
}: {
  analysis: DraftAnalysis;
}): ReactElement {
  const selectedPreset = useDraftStore(state => state.draft.handPreset);
  const [isSelectedByUser, setIsSelectedByUser] = useState(false);

  const selectPreset = useCallback((handPreset: HandPreset) => {
    setIsSelectedByUser(true);
    updateDraft({ handPreset });
  }, []);

  return (
    <>
      <View style={styles.section}>
        <SectionTitle title="Hands" />
        <PresetPicker selectedPreset={selectedPreset} onSelect={selectPreset} />
      </View>
      {analysis.handPreset === 'custom' && (
        <CoordinatesSection analysis={analysis} isRevealedOnMount={isSelectedByUser} />
      )}
    </>
  );
});

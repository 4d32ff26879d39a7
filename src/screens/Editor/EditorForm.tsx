import Eraser from 'lucide-react-native/icons/eraser';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/ui/Card/Card';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { TextField } from '../../components/ui/TextField/TextField';
import { updateDraft } from '../../store/draftStore';
import type { HandPreset } from '../../types/trick';
import { CoordinatesSection } from './CoordinatesSection';
import { isDraftEmpty } from './draftContent';
import { styles } from './Editor.style';
import { PresetPicker } from './PresetPicker/PresetPicker';
import { SiteswapSection } from './SiteswapSection';
import { useDraftField } from './useDraftField';
import type { EditorModel } from './useEditor';
import { useFieldScroll } from './useFieldScroll';

export function EditorForm({ editor }: { editor: EditorModel }): ReactElement {
  const { draft, analysis } = editor;
  const nameField = useDraftField('name');
  const { scrollRef, onViewportLayout, revealOnLayout, getFieldProps } = useFieldScroll();
  const { onLayout: onNameLayout, ...nameFocusProps } = getFieldProps('name');
  const { onLayout: onDescriptionLayout, ...descriptionFocusProps } = getFieldProps('description');

  function selectPreset(handPreset: HandPreset): void {
    if (handPreset === 'custom' && draft.handPreset !== 'custom') {
      revealOnLayout('coordinates');
    }
    updateDraft({ handPreset });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
      onLayout={onViewportLayout}
    >
      <SiteswapSection analysis={analysis} scrollProps={getFieldProps('siteswap')} />
      <View onLayout={onNameLayout}>
        <TextField
          label="Name"
          placeholder="Name your trick"
          returnKeyType="done"
          errorMessage={editor.nameError}
          {...nameField.inputProps}
          {...nameFocusProps}
        />
      </View>
      <View style={styles.section}>
        <SectionTitle title="Hands" />
        <PresetPicker selectedPreset={draft.handPreset} onSelect={selectPreset} />
      </View>
      {draft.handPreset === 'custom' && (
        <CoordinatesSection
          error={analysis.coordinatesError}
          scrollProps={getFieldProps('coordinates')}
        />
      )}
      <View onLayout={onDescriptionLayout}>
        <TextField
          label="Description"
          placeholder="Optional"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={draft.description}
          errorMessage={editor.descriptionError}
          style={styles.description}
          onChangeText={description => updateDraft({ description })}
          {...descriptionFocusProps}
        />
      </View>
      <Card style={styles.menu}>
        <MenuRow
          icon={WandSparkles}
          label="Generator"
          aria-label="Generator"
          detail="Find patterns by balls, height and period"
          onPress={editor.openGenerator}
        />
        {!isDraftEmpty(draft) && (
          <MenuRow
            icon={Eraser}
            label="Clear draft"
            aria-label="Clear draft"
            detail="Start a new trick"
            onPress={editor.discardDraft}
          />
        )}
      </Card>
    </ScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { isUserOwnedTrick, type Trick } from '../../store/trickLookup';
import { useIsEditorPreview } from './useIsEditorPreview';

interface EditAction {
  label: 'Edit' | 'Edit copy';
  onPress: () => void;
}

/** Returns a preview to its Editor, edits the user's own trick in place, and copies any other. */
export function useEditAction(trick: Trick): EditAction {
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const isEditorPreview = useIsEditorPreview();

  if (isEditorPreview) {
    return { label: 'Edit', onPress: () => navigation.goBack() };
  }
  if ('id' in trick && trick.source !== 'bundled' && isUserOwnedTrick(trick)) {
    return { label: 'Edit', onPress: () => openEditor({ editedTrickId: trick.id }) };
  }
  const { name, siteswap, description, handPreset, customHands } = trick;
  const copiedTrick = { name, siteswap, description, handPreset, customHands };
  return { label: 'Edit copy', onPress: () => openEditor({ copiedTrick }) };
}

import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { Trick } from '../../store/trickLookup';

interface EditAction {
  label: 'Edit' | 'Edit copy';
  openEditor: () => void;
}

/** Edits a trick of the user's lists in place, returns a preview to its Editor, and copies any other. */
export function useEditAction(trick: Trick): EditAction {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isEditorPreview = useNavigationState(
    ({ routes }) => routes[routes.findIndex(route => route.key === key) - 1]?.name === 'Editor',
  );

  if (isEditorPreview) {
    return { label: 'Edit', openEditor: () => navigation.goBack() };
  }
  if ('listId' in trick && trick.listId !== undefined) {
    return {
      label: 'Edit',
      openEditor: () => navigation.navigate('Editor', { editedTrickId: trick.id }),
    };
  }
  const { name, siteswap, description, handPreset, customHands } = trick;
  const copiedTrick = { name, siteswap, description, handPreset, customHands };
  return { label: 'Edit copy', openEditor: () => navigation.navigate('Editor', { copiedTrick }) };
}

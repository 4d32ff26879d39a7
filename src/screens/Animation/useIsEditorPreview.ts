import { useNavigationState, useRoute } from '@react-navigation/native';

/** True when the Editor opened this screen, which then shows the draft. */
export function useIsEditorPreview(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex(route => route.key === key) - 1]?.name === 'Editor',
  );
}

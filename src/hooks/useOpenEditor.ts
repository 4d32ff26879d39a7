import { useNavigation } from '@react-navigation/native';
import type { EditorParams } from '../navigation/routes';

/** There is one draft, so the returned function goes back to an open Editor instead of adding one. */
export function useOpenEditor(): (params?: EditorParams) => void {
  const navigation = useNavigation();
  return params => navigation.navigate('Editor', params, { pop: true });
}

import { showErrorToast } from '../utils/showToast';
import { useServices } from './useServices';

/**
 * Returns a function that plays the haptic for the result of a save, shows a toast when
 * `savedTrickId` is undefined, and returns whether the save succeeded.
 */
export function useSaveFeedback(): (savedTrickId: string | undefined) => boolean {
  const { haptics } = useServices();
  return savedTrickId => {
    const isSaved = savedTrickId !== undefined;
    if (isSaved) {
      haptics.playEvent('save');
    } else {
      showErrorToast(haptics, 'The trick could not be saved to that list.');
    }
    return isSaved;
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastAnchorStore } from '../store/toastAnchorStore';

/**
 * While the screen is focused, toasts appear above the bottom `anchorHeight` points of the window.
 * With undefined they keep their usual position, which clears a tab bar or a row of buttons.
 */
export function useToastAnchor(anchorHeight: number | undefined): void {
  useFocusEffect(
    useCallback(() => {
      useToastAnchorStore.setState({ anchorHeight });
      return () => useToastAnchorStore.setState({ anchorHeight: undefined });
    }, [anchorHeight]),
  );
}

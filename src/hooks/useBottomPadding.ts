import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';

/** Clears the part of the create button that rises above the tab bar. */
const TAB_SCREEN_PADDING = 40;

/** Returns the padding that keeps the end of a screen's content clear of the tab bar or home bar. */
export function useBottomPadding(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isTabScreen ? TAB_SCREEN_PADDING : bottom + spacing.large;
}

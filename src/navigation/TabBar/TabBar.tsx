import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { SpringPressable } from '../../components/ui/SpringPressable/SpringPressable';
import { colors, maxFontScales, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { TabParamList } from '../routes';
import { styles } from './TabBar.style';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const isKeyboardVisible = useIsKeyboardVisible();

  function renderTab(routeName: keyof TabParamList, label: string, Icon: LucideIcon): ReactElement {
    const isSelected = state.routes[state.index].name === routeName;
    const color = isSelected ? colors.accent : colors.textPlaceholder;
    return (
      <SpringPressable
        role="tab"
        aria-selected={isSelected}
        pressedScale={0.92}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon size={24} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontScales.title}>
          {label}
        </AppText>
      </SpringPressable>
    );
  }

  // Where the window shrinks for the keyboard, the bar would cover the search results.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}>
      {renderTab('Library', 'Library', LibraryBig)}
      <SpringPressable
        aria-label="New trick"
        pressedScale={0.9}
        onPress={() => navigation.navigate('Editor')}
        style={styles.createButton}
      >
        <Plus size={26} color={colors.onAccent} strokeWidth={2.4} />
      </SpringPressable>
      {renderTab('MyLists', 'My Lists', ListVideo)}
    </View>
  );
}

import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Library } from '../screens/Library/Library';
import { MyLists } from '../screens/MyLists/MyLists';
import type { TabParamList } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar/TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" component={Library} />
      <Tabs.Screen name="MyLists" component={MyLists} />
    </Tabs.Navigator>
  );
}

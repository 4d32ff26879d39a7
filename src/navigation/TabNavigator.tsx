import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Library } from '../screens/Library/Library';
import { MyLists } from '../screens/MyLists/MyLists';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar/TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Library" component={Library} />
      <Tabs.Screen name="MyLists" component={MyLists} />
    </Tabs.Navigator>
  );
}

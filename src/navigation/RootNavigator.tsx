import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard/DoubleTapGuard';
import { Animation } from '../screens/Animation/Animation';
import { Category } from '../screens/Category/Category';
import { Editor } from '../screens/Editor/Editor';
import { Favourites } from '../screens/Favourites/Favourites';
import { Generator } from '../screens/Generator/Generator';
import { List } from '../screens/List/List';
import { Practice } from '../screens/Practice/Practice';
import { Settings } from '../screens/Settings/Settings';
import type { RootStackParamList } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  statusBarStyle: 'light',
};

// A full-screen back swipe would take the horizontal drags of the canvas and the sliders.
const DRAGGABLE_CONTENT_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

function renderScreenLayout({
  navigation,
  children,
}: {
  navigation: { goBack(): void };
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenLayout onGoBack={() => navigation.goBack()}>
      {children}
      <DoubleTapGuard />
    </ScreenLayout>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderScreenLayout}>
        <Stack.Screen name="Category" component={Category} />
        <Stack.Screen name="Favourites" component={Favourites} />
        <Stack.Screen name="List" component={List} />
        <Stack.Screen
          name="Animation"
          component={Animation}
          options={{ ...DRAGGABLE_CONTENT_OPTIONS, orientation: 'default' }}
        />
        <Stack.Screen name="Practice" component={Practice} />
        <Stack.Screen name="Editor" component={Editor} />
        <Stack.Screen name="Generator" component={Generator} />
        <Stack.Screen name="Settings" component={Settings} options={DRAGGABLE_CONTENT_OPTIONS} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

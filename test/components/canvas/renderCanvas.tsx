import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PatternCanvas } from '../../../src/components/canvas/PatternCanvas';
import { usePlayer, type Player } from '../../../src/components/canvas/usePlayer';
import { DEFAULT_SETTINGS } from '../../../src/constants/storedDefaults';
import { buildPresetTimeline } from '../../support/motionHelpers';
import { INSETS, VIEWPORT } from '../../support/sceneHelpers';
import { advanceMilliseconds } from '../../support/uiHelpers';

type Routes = { Canvas: undefined; Other: undefined };

const Stack = createNativeStackNavigator<Routes>();

function OtherScreen(): null {
  return null;
}

/** Renders `Screen`, and gives the one view that matches `measuredTestId` a phone's size. */
export async function renderScreen(Screen: () => ReactElement, measuredTestId = /^pattern-/) {
  const navigation = createNavigationContainerRef<Routes>();
  const onCommit = jest.fn();
  await render(
    <Profiler id="app" onRender={onCommit}>
      <GestureHandlerRootView>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Canvas" component={Screen} />
            <Stack.Screen name="Other" component={OtherScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </Profiler>,
  );
  await fireEvent(screen.getByTestId(measuredTestId), 'layout', {
    nativeEvent: { layout: VIEWPORT },
  });
  await advanceMilliseconds(100);
  return { navigation, onCommit };
}

export async function renderCanvas(siteswap: string, speed = 1) {
  const timeline = buildPresetTimeline(siteswap);
  let player!: Player;
  function CanvasScreen(): ReactElement {
    player = usePlayer(timeline, speed);
    return <PatternCanvas player={player} colors={DEFAULT_SETTINGS} insets={INSETS} />;
  }
  return { ...(await renderScreen(CanvasScreen)), player };
}

/** Returns the timeline seconds that pass in one second. */
export async function measureClockRate({ time }: Player): Promise<number> {
  await advanceMilliseconds(100);
  const startTime = time.get();
  await advanceMilliseconds(1000);
  return time.get() - startTime;
}

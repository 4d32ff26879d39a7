import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './src/components/ui/Screen/Screen';
import { SheetProvider } from './src/components/ui/Sheet/SheetProvider';
import { ToastHost } from './src/components/ui/ToastHost/ToastHost';
import { usePersistence } from './src/hooks/usePersistence';
import { ServicesContext } from './src/hooks/useServices';
import { navigationTheme } from './src/navigation/navigationTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/types';

export default function App({ services }: { services: Services }): ReactElement {
  const isLoaded = usePersistence(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <NavigationContainer theme={navigationTheme}>
            <SheetProvider>{isLoaded ? <RootNavigator /> : <Screen>{null}</Screen>}</SheetProvider>
          </NavigationContainer>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

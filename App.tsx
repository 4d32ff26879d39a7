import { NavigationContainer } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetProvider } from './src/components/ui/Sheet/SheetProvider';
import { ToastHost } from './src/components/ui/ToastHost/ToastHost';
import { colors } from './src/constants/theme';
import { usePersistence } from './src/hooks/usePersistence';
import { ServicesContext } from './src/hooks/useServices';
import { navigationTheme } from './src/navigation/navigationTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Failure } from './src/screens/Failure/Failure';
import type { Services } from './src/services/types';

export default function App({ services }: { services: Services }): ReactElement {
  const isLoaded = useDeferredValue(usePersistence(services));
  // The native launch screen shows through until the data is loaded.
  return (
    <GestureHandlerRootView style={[styles.root, isLoaded && styles.opaque]}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {isLoaded && (
            // Catches errors outside a screen, such as in a sheet. A retry starts at the Library.
            <ErrorBoundary fallback={<Failure />}>
              <NavigationContainer theme={navigationTheme}>
                <SheetProvider>
                  <RootNavigator />
                </SheetProvider>
              </NavigationContainer>
            </ErrorBoundary>
          )}
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  opaque: { backgroundColor: colors.background },
});

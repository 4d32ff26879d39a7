import { NavigationContainer } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { WindowDoubleTapGuard } from './src/components/ui/DoubleTapGuard/WindowDoubleTapGuard';
import { SheetProvider } from './src/components/ui/Sheet/SheetProvider';
import { ToastHost } from './src/components/ui/ToastHost/ToastHost';
import { colors } from './src/constants/theme';
import { usePersistence } from './src/hooks/usePersistence';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { navigationTheme } from './src/navigation/navigationTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Failure } from './src/screens/Failure/Failure';
import type { Services } from './src/services/types';

/** Renders nothing until the stored data is loaded, so the native launch screen shows through. */
function AppContent(): ReactNode {
  const isLoaded = useDeferredValue(usePersistence(useServices()));
  return (
    isLoaded && (
      <View style={styles.content}>
        {/* Catches errors outside a screen, such as in a sheet. A retry starts at the Library. */}
        <ErrorBoundary fallback={<Failure />}>
          <NavigationContainer theme={navigationTheme}>
            <SheetProvider>
              <RootNavigator />
            </SheetProvider>
          </NavigationContainer>
        </ErrorBoundary>
      </View>
    )
  );
}

export default function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AppContent />
          <ToastHost />
          <WindowDoubleTapGuard />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.background },
});

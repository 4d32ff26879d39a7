import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../../src/components/ui/ToastHost/ToastHost';
import { ServicesContext } from '../../src/hooks/useServices';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/navigation/routes';
import { createFakeServices } from './fakeServices';

/** Renders the navigator with one route open, on the stores as they are. */
export async function renderRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  const services = createFakeServices();
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <NavigationContainer initialState={{ routes: [{ name, params }] }}>
          <RootNavigator />
        </NavigationContainer>
        <ToastHost />
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return services;
}

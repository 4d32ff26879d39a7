import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export default function App(): ReactElement {
  return <SafeAreaProvider />;
}

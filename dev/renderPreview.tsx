import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import type { Services } from '../src/services/types';
import { flushWrites } from '../src/store/persistence';

/**
 * Metro evaluates each module at its first use, while a browser evaluates a whole import graph in
 * one task. Importing the graph's largest branches in turn keeps the preview's tasks short too.
 */
async function importApp() {
  await import('../src/components/ui/Screen/Screen');
  await import('../src/components/ui/Entrance/Entrance');
  await import('../src/components/ui/Sheet/Sheet');
  await import('../src/navigation/TabNavigator');
  await import('../src/screens/Animation/Animation');
  return (await import('../App')).default;
}

export async function renderPreview(services: Services): Promise<void> {
  // A phone lets an app finish its writes in the background. A page reload does not, so the
  // end-to-end tests await this function before they restart the app.
  Object.assign(window, { flushWrites });
  // Detaches the inactive tab, which is the default only on a phone.
  enableScreens();
  const App = await importApp();
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}

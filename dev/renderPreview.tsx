import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Services } from '../src/services/types';
import { flushWrites } from '../src/store/persistence';

export function renderPreview(services: Services): void {
  // A phone lets an app finish its writes in the background. A page reload does not, so the
  // end-to-end tests await this function before they restart the app.
  Object.assign(window, { flushWrites });
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}

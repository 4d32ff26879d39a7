import { createRoot } from 'react-dom/client';
import App from '../App';
import { flushWrites } from '../src/store/persistence';
import { emulatePinchWithWheel } from './emulatePinch';
import { previewServices } from './previewServices';

// A phone lets an app finish its writes in the background. A page reload does not, so the
// end-to-end tests await this function before they restart the app.
Object.assign(window, { flushWrites });

emulatePinchWithWheel();
createRoot(document.getElementById('root')!).render(<App services={previewServices} />);

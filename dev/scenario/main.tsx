// The entry point of the screenshots, the interaction benchmark and the random-tap test.
import { createPreviewServices } from '../previewServices';
import { renderPreview } from '../renderPreview';
import { createDataSet } from './createDataSet';
import { emulateFontScale } from './emulateFontScale';
import { emulateKeyboardEvents } from './emulateKeyboardEvents';
import { injectFault } from './injectFault';
import { overwriteSiteswap } from './overwriteSiteswap';
import { parseScenarioUrl } from './Scenario';
import { takeDataSnapshot } from './takeDataSnapshot';

const { data, fault, fontScale } = parseScenarioUrl(window.location.href);
// A separate file, so that a scenario never replaces what a developer stored in the preview.
const services = createPreviewServices('scenario.sqlite');

if (data) {
  await services.storageRepo.loadData();
  await services.storageRepo.replaceData(createDataSet(data));
}
if (fontScale) {
  emulateFontScale(fontScale);
}
emulateKeyboardEvents();
Object.assign(window, { overwriteSiteswap, takeDataSnapshot });
await renderPreview(fault ? injectFault(services, fault) : services);

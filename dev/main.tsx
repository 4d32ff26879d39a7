import { DATABASE_NAME } from '../src/db/SqliteStorageRepo';
import { emulatePinchWithWheel } from './emulatePinch';
import { createPreviewServices } from './previewServices';
import { renderPreview } from './renderPreview';

emulatePinchWithWheel();
await renderPreview(createPreviewServices(DATABASE_NAME));

import { openAsync } from '@op-engineering/op-sqlite';
import { SqliteStorageRepo } from '../src/db/SqliteStorageRepo';
import type { Services } from '../src/services/types';

/** Shows `text` in a dialog that stands in for the system share sheet. */
function showShareDialog(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.innerHTML =
    '<h3>Share sheet</h3><pre></pre><form method="dialog"><button>Done</button></form>';
  dialog.querySelector('pre')?.append(text);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

export function createPreviewServices(databaseName: string): Services {
  return {
    // In a browser op-sqlite runs SQLite as WebAssembly, on a file in the origin's private storage.
    storageRepo: new SqliteStorageRepo(() => openAsync({ name: databaseName })),
    sharer: { shareText: showShareDialog },
    haptics: { playEvent: () => {} },
    clipboard: { readText: () => navigator.clipboard.readText() },
    wakeLock: { acquire: () => {}, release: () => {} },
  };
}

import type { CollectionId } from '../types/catalog';

interface Collection {
  name: string;
  credit: string;
}

export const COLLECTIONS: Record<CollectionId, Collection> = {
  jugglemaster: {
    name: 'JuggleMaster classics',
    credit:
      'Tricks from JuggleMaster, the juggling simulator by Ken Matsuoka, animated anew for Throwlight.',
  },
};

import type { CollectionId } from '../types/catalog';

interface Collection {
  name: string;
  credit: string;
}

export const COLLECTIONS: Record<CollectionId, Collection> = {
  jugglemaster: {
    name: 'JuggleMaster classics',
    credit:
      'Tricks from the repertoire of JuggleMaster, the juggling simulator by Ken Matsuoka. The movements, descriptions and tips were written anew for Throwlight.',
  },
};

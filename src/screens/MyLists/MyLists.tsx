import type { ReactElement } from 'react';
import { TabHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';

export function MyLists(): ReactElement {
  return (
    <Screen>
      <TabHeader title="MyLists" />
    </Screen>
  );
}

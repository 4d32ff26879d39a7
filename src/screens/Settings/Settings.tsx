import type { ReactElement } from 'react';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';

export function Settings(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
    </Screen>
  );
}

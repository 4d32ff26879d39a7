import type { ReactElement } from 'react';
import { StackHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';

export function Category(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Category" />
    </Screen>
  );
}

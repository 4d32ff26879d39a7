import type { ReactNode } from 'react';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';

export function Warnings({ warnings }: { warnings: string[] }): ReactNode {
  return warnings.map(warning => <StatusMessage key={warning} tone="warning" message={warning} />);
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { styles } from './Editor.style';

export function Warnings({ warnings }: { warnings: string[] }): ReactNode {
  return warnings.map(warning => (
    <View key={warning} style={styles.warning}>
      <StatusMessage tone="warning" message={warning} />
    </View>
  ));
}

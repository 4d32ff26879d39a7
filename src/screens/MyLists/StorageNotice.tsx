import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { STORAGE_MESSAGES } from '../../constants/storageMessages';
import { colors } from '../../constants/theme';
import { flushWrites } from '../../store/persistence';
import { useStorageStatusStore } from '../../store/storageStatusStore';
import { styles } from './MyLists.style';

/** Stays visible for as long as changes exist only in memory. */
export function StorageNotice(): ReactElement | null {
  const problem = useStorageStatusStore(state => state.problem);
  if (problem === undefined) {
    return null;
  }
  return (
    <Card style={[styles.item, styles.notice]}>
      <View style={styles.noticeTitleRow}>
        <Icon icon={TriangleAlert} color={colors.error} />
        <AppText variant="row" role="heading" style={styles.texts}>
          Changes are not being saved
        </AppText>
      </View>
      <AppText variant="detail" color={colors.textSecondary}>
        {STORAGE_MESSAGES[problem].notice}
      </AppText>
      {problem === 'writeFailed' && (
        <Button
          icon={RotateCw}
          label="Retry saving"
          variant="secondary"
          isCompact
          onPress={flushWrites}
        />
      )}
    </Card>
  );
}

import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { TrickBrowser } from '../../components/TrickBrowser/TrickBrowser';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { Screen } from '../../components/ui/Screen/Screen';
import { colors } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { RootScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/formatCount';
import { styles } from './Category.style';
import { FilterChips } from './FilterChips';
import { useCategory } from './useCategory';

function CreditCard({ credit }: { credit: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.creditCard}>
      {!hasLargeText && <IconBubble icon={Award} color={colors.accent} />}
      <AppText variant="detail" style={styles.credit}>
        {credit}
      </AppText>
    </Card>
  );
}

export function Category({ route }: RootScreenProps<'Category'>): ReactElement {
  const { name, credit, filters, filterIndex, setFilterIndex, tricks } = useCategory(route.params);
  return (
    <Screen>
      <StackHeader
        title={name}
        subtitle={`${formatCount(tricks.length, 'trick')} · easiest first`}
      />
      <Entrance style={styles.list}>
        <TrickBrowser
          tricks={tricks}
          ListHeaderComponent={
            <>
              {credit !== undefined && <CreditCard credit={credit} />}
              {filters.length > 1 && (
                <FilterChips
                  filters={filters}
                  selectedIndex={filterIndex}
                  onSelect={setFilterIndex}
                />
              )}
            </>
          }
        />
      </Entrance>
    </Screen>
  );
}

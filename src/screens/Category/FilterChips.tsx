import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/ui/Chip/Chip';
import { ScrollRow } from '../../components/ui/ScrollRow/ScrollRow';
import { styles } from './Category.style';
import type { TrickFilter } from './trickFilters';

interface FilterChipsProps {
  filters: TrickFilter[];
  selectedIndex: number;
  onSelect: (filterIndex: number) => void;
}

export function FilterChips({ filters, selectedIndex, onSelect }: FilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Show tricks for" style={styles.filters}>
      <ScrollRow>
        {filters.map(({ label }, filterIndex) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isChecked={filterIndex === selectedIndex}
            onPress={() => onSelect(filterIndex)}
            style={styles.chip}
          />
        ))}
      </ScrollRow>
    </View>
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon/Icon';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { TextField } from '../../../components/ui/TextField/TextField';
import { colors } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { styles } from './SearchField.style';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onFocus: () => void;
}

export function SearchField({ query, onChangeQuery, onFocus }: SearchFieldProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        label="Search tricks"
        placeholder={hasLargeText ? 'Name or siteswap' : 'Search by name or siteswap'}
        role="searchbox"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        onFocus={onFocus}
        style={[styles.input, query !== '' && styles.clearableInput]}
      />
      <View aria-hidden style={styles.searchIcon}>
        <Icon icon={Search} color={colors.textPlaceholder} />
      </View>
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color={colors.textSecondary}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

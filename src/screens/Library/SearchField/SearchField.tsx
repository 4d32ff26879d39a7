import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon/Icon';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { TextField } from '../../../components/ui/TextField/TextField';
import { colors } from '../../../constants/theme';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { styles } from './SearchField.style';

/** Android's back button clears the search too. */
function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  useAndroidBackButton(useIsFocused(), onPress);
  return (
    <IconButton
      icon={X}
      label="Clear search"
      variant="plain"
      color={colors.textSecondary}
      onPress={onPress}
      style={styles.clearButton}
    />
  );
}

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
        smartInsertDelete={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        onFocus={onFocus}
        style={[styles.input, query !== '' && styles.clearableInput]}
      />
      <View aria-hidden style={styles.searchIcon}>
        <Icon icon={Search} color={colors.textPlaceholder} />
      </View>
      {query !== '' && <ClearButton onPress={() => onChangeQuery('')} />}
    </View>
  );
}

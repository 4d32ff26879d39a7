import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { colors } from '../../../constants/theme';
import { analyzeSiteswap } from '../../../engine/notation/analyzeSiteswap';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { styles } from './SearchResults.style';

/** Every letter is a throw too, so only a query that starts like this is taken for notation. */
const NOTATION_START = /^[([<]|^\d(?! *[a-z]{3})/i;

function getExplanation(query: string): { title: string; message: string } {
  const analysis = analyzeSiteswap(query);
  if (analysis.isValid) {
    return {
      title: 'Not in the library yet',
      message: 'It is a valid siteswap, though. Animate it, then save it to one of your lists.',
    };
  }
  if (NOTATION_START.test(query)) {
    return { title: 'Not a valid siteswap', message: analysis.error.message };
  }
  return {
    title: 'No tricks match',
    message:
      'Check the spelling, or try part of a name, such as “mess”, or a siteswap, such as 531.',
  };
}

export function NoMatches({ query }: { query: string }): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { title, message } = getExplanation(query);
  if (!isKeyboardVisible) {
    return (
      <EmptyState icon={SearchX} iconColor={colors.textSecondary} title={title} message={message} />
    );
  }
  // The artwork would push the text under the keyboard.
  return (
    <View aria-live="polite" style={styles.briefMessage}>
      <AppText variant="row" role="heading" style={styles.centeredText}>
        {title}
      </AppText>
      <AppText variant="detail" color={colors.textSecondary} style={styles.centeredText}>
        {message}
      </AppText>
    </View>
  );
}

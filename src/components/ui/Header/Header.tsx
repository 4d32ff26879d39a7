import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, maxFontScales } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Heading } from '../Heading/Heading';
import { IconButton } from '../IconButton/IconButton';
import { styles } from './Header.style';

/** A longer title is set smaller, so that a name of 40 characters fits on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** One icon button at the right edge. */
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.centeredTitles}>
        <Heading
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'row' : 'heading'}

          numberOfLines={3}

          style={styles.centeredText}
        >
          {title}
        </Heading>
        {subtitle !== undefined && (
          <AppText
            variant="detail"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}
            style={styles.centeredText}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function TabHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Heading
        variant="title"

        numberOfLines={1}

        style={styles.tabTitle}
      >
        {title}
      </Heading>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

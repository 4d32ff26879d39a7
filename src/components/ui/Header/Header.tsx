import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../../constants/theme';
import { AppText, MAX_TITLE_FONT_SCALE } from '../AppText/AppText';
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
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'row' : 'heading'}
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.centeredText}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="detail"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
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

interface TabHeaderProps {
  title: string;
  /** Icon buttons before the Settings button. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {actions}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TrickRow } from '../../../components/TrickRow/TrickRow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Icon } from '../../../components/ui/Icon/Icon';
import { colors, maxFontScales } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { UnsavedTrick } from '../../../types/trick';
import { styles } from './SearchResults.style';

const ICON_SIZE = 12;

/** Opens a typed siteswap as an unsaved trick. */
export function AnimateRow({ siteswap }: { siteswap: string }): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const unsavedTrick: UnsavedTrick = {
    name: siteswap,
    siteswap,
    handPreset: 'normal',
    source: 'user',
  };
  const pill = (
    <View style={styles.animatePill}>
      <Icon icon={Play} size={ICON_SIZE} color={colors.onAccent} isFilled />
      <AppText
        variant="label"
        color={colors.onAccent}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        Animate it
      </AppText>
    </View>
  );
  return (
    <TrickRow
      trick={unsavedTrick}
      aria-label={`Animate it: ${siteswap}`}
      onPress={() => navigation.navigate('Animation', { unsavedTrick })}
      style={styles.animateRow}
      accessory={hasLargeText ? undefined : pill}
      footer={hasLargeText && pill}
    />
  );
}

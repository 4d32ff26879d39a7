import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FavouriteButton } from '../../components/FavouriteButton/FavouriteButton';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { TrickRow } from '../../components/TrickRow/TrickRow';
import { NOTATION_CHARACTER_WIDTH, typography } from '../../constants/theme';
import type { GeneratorResult } from '../../store/generatorStore';
import { getStoredTrickName } from '../../store/textRules';
import type { UnsavedTrick } from '../../types/trick';
import { styles } from './Generator.style';

/** The screen's margins and a row's thumbnail, star and padding. */
const RESERVED_WIDTH = 160;
const CHARACTER_WIDTH = NOTATION_CHARACTER_WIDTH * typography.notation.fontSize;

/** Shows the whole siteswap, because neighbouring results can differ in a single throw. */
export const ResultRow = memo(function ResultRowContent({
  result,
}: {
  result: GeneratorResult;
}): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { siteswap, isGroundState } = result;
  const name = getStoredTrickName('', siteswap);
  const unsavedTrick: UnsavedTrick = { name, siteswap, handPreset: 'normal', source: 'generated' };
  const maxLineLength = (width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
  const isLong = siteswap.split('|').some(line => line.length >= maxLineLength);

  return (
    <TrickRow
      trick={{ ...unsavedTrick, name: siteswap }}
      title={
        <SiteswapText siteswap={siteswap} hasLinePerJuggler style={isLong && styles.longSiteswap} />
      }
      note={isGroundState ? 'Ground state' : 'Excited state'}
      onPress={() => navigation.navigate('Animation', { unsavedTrick })}
      trailing={<FavouriteButton reference={{ unsavedTrick }} trickName={siteswap} />}
      style={styles.resultRow}
    />
  );
});

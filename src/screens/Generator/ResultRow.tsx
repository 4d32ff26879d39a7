import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton/FavouriteButton';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { TrickRow } from '../../components/TrickRow/TrickRow';
import type { GeneratorResult } from '../../store/generatorStore';
import { getStoredTrickName } from '../../store/textRules';
import type { UnsavedTrick } from '../../types/trick';
import { styles } from './Generator.style';

/** A longer line would wrap at the normal size on most phones. */
const MAX_SHORT_LINE_LENGTH = 19;

/** Shows the whole siteswap, because neighbouring results can differ in a single throw. */
export const ResultRow = memo(function ResultRowContent({
  result,
}: {
  result: GeneratorResult;
}): ReactElement {
  const navigation = useNavigation();
  const { siteswap, isGroundState } = result;
  const name = getStoredTrickName('', siteswap);
  const unsavedTrick: UnsavedTrick = { name, siteswap, handPreset: 'normal', source: 'generated' };
  const isLong = siteswap.split('|').some(line => line.length > MAX_SHORT_LINE_LENGTH);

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

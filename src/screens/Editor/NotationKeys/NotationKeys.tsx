import type { ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText/AppText';
import { SpringPressable } from '../../../components/ui/SpringPressable/SpringPressable';
import { ScrollRow } from '../../../components/ui/ScrollRow/ScrollRow';
import { styles } from './NotationKeys.style';

interface NotationKeysProps {
  characters: string[];
  onPressKey: (character: string) => void;
}

export function NotationKeys({ characters, onPressKey }: NotationKeysProps): ReactElement {
  return (
    <ScrollRow>
      {characters.map(character => (
        <SpringPressable
          key={character}
          aria-label={`Insert ${character}`}
          pressedScale={0.88}
          style={styles.key}
          onPress={() => onPressKey(character)}
        >
          <AppText variant="notation">{character}</AppText>
        </SpringPressable>
      ))}
    </ScrollRow>
  );
}

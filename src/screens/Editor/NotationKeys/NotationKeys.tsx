import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ScrollRow } from '../../../components/ui/ScrollRow/ScrollRow';
import type { NotationKey } from './keys';
import { styles } from './NotationKeys.style';

interface NotationKeysProps {
  keys: NotationKey[];
  onPressKey: (character: string) => void;
}

/** Like a keyboard's, these keys highlight at once instead of springing. */
export const NotationKeys = memo(function NotationKeysContent({
  keys,
  onPressKey,
}: NotationKeysProps): ReactElement {
  return (
    <ScrollRow>
      {keys.map(({ character, spokenName }) => (
        <Pressable
          key={character}
          role="button"
          aria-label={`Insert ${spokenName}`}
          style={({ pressed }) => [styles.key, pressed && styles.pressed]}
          onPress={() => onPressKey(character)}
        >
          <AppText variant="notation">{character}</AppText>
        </Pressable>
      ))}
    </ScrollRow>
  );
});

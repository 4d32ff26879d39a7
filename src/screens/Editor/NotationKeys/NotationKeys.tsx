import { memo, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ScrollRow } from '../../../components/ui/ScrollRow/ScrollRow';
import { sizes, spacing } from '../../../constants/theme';
import type { NotationKey } from './keys';
import { styles } from './NotationKeys.style';

/** The distance from the left edge of one key to that of the next. */
const KEY_PITCH = sizes.touchTarget + spacing.tiny;

interface NotationKeysProps {
  keys: NotationKey[];
  /** The row scrolls to this key, and back to its start when this becomes undefined. */
  revealedCharacter?: string;
  onPressKey: (character: string) => void;
}

/** Like a keyboard's, these keys highlight at once instead of springing. */
export const NotationKeys = memo(function NotationKeysContent({
  keys,
  revealedCharacter,
  onPressKey,
}: NotationKeysProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const revealedIndex = keys.findIndex(({ character }) => character === revealedCharacter);
  // Half of the following key stays visible, to show that the row continues.
  const offset = Math.max(0, spacing.screenEdge + (revealedIndex + 1.5) * KEY_PITCH - width);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollRow ref={scrollRef}>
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

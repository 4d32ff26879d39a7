import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { CharacterRange } from '../../../engine/notation/types';
import { styles } from './NotationField.style';
import { splitMarkedText } from './splitMarkedText';

/** Gives an empty or newline-terminated text a last line. */
const ZERO_WIDTH_SPACE = '\u200b';

interface MarkedTextProps extends TextProps {
  text: string;
  markedRanges: CharacterRange[];
}

/** A transparent copy of `text` that shows only a background behind `markedRanges`. */
export function MarkedText({
  text,
  markedRanges,
  style,
  ...textProps
}: MarkedTextProps): ReactElement {
  return (
    <Text aria-hidden {...textProps} style={[style, styles.markLayer]}>
      {splitMarkedText(text, markedRanges).map((span, spanIndex) =>
        span.isMarked ? (
          <Text key={spanIndex} testID="marked-characters" style={styles.mark}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
      {ZERO_WIDTH_SPACE}
    </Text>
  );
}

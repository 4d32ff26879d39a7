import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Text, TextInput, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { StatusMessage } from '../../../components/ui/StatusMessage/StatusMessage';
import {
  INPUT_COLOR_PROPS,
  NOTATION_INPUT_PROPS,
} from '../../../components/ui/TextField/TextField';
import { colors } from '../../../constants/theme';
import type { SiteswapError } from '../../../engine/notation/types';
import { NotationKeys } from '../NotationKeys/NotationKeys';
import { splitMarkedText } from '../textEdits';
import type { DraftField } from '../useDraftField';
import type { FieldScrollProps } from '../useFieldScroll';
import { styles, textSizes } from './NotationField.style';

/** Gives an empty or newline-terminated text a last line. */
const ZERO_WIDTH_SPACE = '\u200b';

export type TextSize = keyof typeof textSizes;

interface NotationFieldProps {
  label: string;
  placeholder: string;
  field: DraftField;
  scrollProps: FieldScrollProps;
  textSize: TextSize;
  keyCharacters: string[];
  /** Undefined for valid text. */
  error: SiteswapError | undefined;
  guideLabel: string;
  onOpenGuide: () => void;
  /** The messages shown while the text is valid. */
  children: ReactNode;
}

function getBorderColor(error: SiteswapError | undefined, isFocused: boolean): string {
  if (error?.code === 'empty') {
    return isFocused ? colors.textPlaceholder : colors.border;
  }
  return error ? colors.error : colors.success;
}

/**
 * A text input that marks the faulty characters, with its message and notation keys. A transparent
 * copy of the text lies under the input: it carries the marks and sets the height.
 */
export function NotationField({
  label,
  placeholder,
  field,
  scrollProps,
  textSize,
  keyCharacters,
  error,
  guideLabel,
  onOpenGuide,
  children,
}: NotationFieldProps): ReactElement {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  // No single throw is responsible for the average.
  const markedRanges = error && error.code !== 'average' ? error.ranges : [];
  const textStyle = [styles.text, textSizes[textSize]];

  return (
    <View onLayout={scrollProps.onLayout}>
      <AppText variant="section" color={colors.textSecondary} aria-hidden style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.box, { borderColor: getBorderColor(error, isFocused) }]}>
        <View style={styles.layers}>
          <Text aria-hidden textBreakStrategy="simple" style={[textStyle, styles.markLayer]}>
            {splitMarkedText(field.inputProps.value, markedRanges).map((span, spanIndex) =>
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
          <TextInput
            ref={inputRef}
            aria-label={label}
            {...INPUT_COLOR_PROPS}
            {...NOTATION_INPUT_PROPS}
            {...field.inputProps}
            multiline
            scrollEnabled={false}
            textBreakStrategy="simple"
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            keyboardType="numbers-and-punctuation"
            placeholder={placeholder}
            style={[textStyle, styles.input]}
            onFocus={() => {
              setIsFocused(true);
              scrollProps.onFocus();
            }}
            onBlur={() => {
              setIsFocused(false);
              scrollProps.onBlur();
            }}
          />
        </View>
        <IconButton
          icon={CircleQuestionMark}
          label={guideLabel}
          variant="plain"
          color={colors.textSecondary}
          style={styles.guideButton}
          onPress={onOpenGuide}
        />
      </View>
      <View style={styles.messages}>
        {error ? (
          <StatusMessage tone={error.code === 'empty' ? 'info' : 'error'} message={error.message} />
        ) : (
          children
        )}
      </View>
      <NotationKeys
        characters={keyCharacters}
        onPressKey={character => {
          field.insertText(character);
          inputRef.current?.focus();
        }}
      />
    </View>
  );
}

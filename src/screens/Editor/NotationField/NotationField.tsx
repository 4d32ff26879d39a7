import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { AppTextInput } from '../../../components/ui/AppTextInput/AppTextInput';
import { FormField } from '../../../components/ui/FormScrollView/FormField';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { StatusMessage } from '../../../components/ui/StatusMessage/StatusMessage';
import { colors, maxFontScales } from '../../../constants/theme';
import type { SiteswapError } from '../../../engine/notation/types';
import type { NotationKey } from '../NotationKeys/keys';
import { NotationKeys } from '../NotationKeys/NotationKeys';
import type { DraftField } from '../useDraftField';
import { MarkedText } from './MarkedText';
import { styles, textSizes } from './NotationField.style';

/** The input and the marks under it must break their lines at the same characters. */
const TEXT_LAYOUT_PROPS = {
  textBreakStrategy: 'simple',
  maxFontSizeMultiplier: maxFontScales.title,
} as const;

export type TextSize = keyof typeof textSizes;

interface NotationFieldProps {
  label: string;
  /** Buttons at the right of the label. */
  actions?: ReactNode;
  placeholder: string;
  emptyMessage: string;
  field: DraftField;
  textSize: TextSize;
  keys: NotationKey[];
  /** The key that the row of keys scrolls to. */
  revealedCharacter?: string;
  /** Undefined for valid text. */
  error: SiteswapError | undefined;
  isRevealedOnMount?: boolean;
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
 * A text input that marks the faulty characters, with its message and notation keys. The marks are
 * a layer under the input, which also sets its height.
 */
export function NotationField({
  label,
  actions,
  placeholder,
  emptyMessage,
  field,
  textSize,
  keys,
  revealedCharacter,
  error,
  isRevealedOnMount,
  guideLabel,
  onOpenGuide,
  children,
}: NotationFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // No single throw is responsible for the average.
  const markedRanges = error && error.code !== 'average' ? error.ranges : [];
  const textStyle = [styles.text, textSizes[textSize]];
  const isEmpty = error?.code === 'empty';

  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="section" color={colors.textSecondary} aria-hidden style={styles.label}>
          {label}
        </AppText>
        {actions}
      </View>
      <FormField isRevealedOnMount={isRevealedOnMount} onFocusChange={setIsFocused}>
        <View style={[styles.box, { borderColor: getBorderColor(error, isFocused) }]}>
          <View style={styles.layers}>
            <MarkedText
              {...TEXT_LAYOUT_PROPS}
              text={field.inputProps.value}
              markedRanges={markedRanges}
              style={textStyle}
            />
            <AppTextInput
              {...TEXT_LAYOUT_PROPS}
              {...field.inputProps}
              aria-label={label}
              isNotation
              multiline
              scrollEnabled={false}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              placeholder={placeholder}
              style={[textStyle, styles.input]}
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
            <StatusMessage
              tone={isEmpty ? 'info' : 'error'}
              message={isEmpty ? emptyMessage : error.message}
            />
          ) : (
            children
          )}
        </View>
        <NotationKeys
          keys={keys}
          revealedCharacter={revealedCharacter}
          onPressKey={field.insertText}
        />
      </FormField>
    </View>
  );
}

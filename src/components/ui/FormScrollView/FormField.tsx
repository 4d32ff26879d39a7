import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { FieldTrackerContext, type FieldRef } from './FieldTrackerContext';

interface FormFieldProps {
  /** Scrolls to the field when it appears, although it has no focus. */
  isRevealedOnMount?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A text input with the label and messages that a `FormScrollView` keeps in view together. */
export function FormField({
  isRevealedOnMount = false,
  onFocusChange,
  style,
  children,
}: FormFieldProps): ReactElement {
  const tracker = useContext(FieldTrackerContext);
  const fieldRef: FieldRef = useRef(null);
  const heightRef = useRef<number>(undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (heightRef.current === undefined && isRevealedOnMount) {
      tracker?.trackField(fieldRef);
    } else if (heightRef.current !== layout.height) {
      tracker?.reportResize(fieldRef);
    }
    heightRef.current = layout.height;
  }

  // Focus and blur events bubble from the text input.
  return (
    <View
      ref={fieldRef}
      style={style}
      onLayout={handleLayout}
      onFocus={() => {
        tracker?.trackField(fieldRef);
        onFocusChange?.(true);
      }}
      onBlur={() => {
        tracker?.releaseField(fieldRef);
        onFocusChange?.(false);
      }}
    >
      {children}
    </View>
  );
}

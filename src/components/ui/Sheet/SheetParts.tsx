// Screen readers focus the library's own backdrop, background and handle, which have labels
// such as "Bottom Sheet, adjustable". They skip these, because the header has a Close button.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './Sheet.style';

export const NO_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

export function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactElement {
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        opacity={0.6}
        {...props}
        {...NO_ACCESSIBILITY_PROPS}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

export function FaintBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={0.1} />;
}

export function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { pointerEvents }]} />;
}

export function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

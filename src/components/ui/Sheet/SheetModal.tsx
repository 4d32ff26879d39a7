import { BottomSheetModal } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  useWindowDimensions,
  View,
  type StyleProp,
  type Text,
  type ViewStyle,
} from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { blockSecondTap } from '../../../store/doubleTapStore';
import { registerVisibleSheet } from '../../../store/sheetStore';
import { hideToast } from '../../../utils/showToast';
import { Deferred } from '../../Deferred/Deferred';
import { DoubleTapGuard } from '../DoubleTapGuard/DoubleTapGuard';
import { Heading } from '../Heading/Heading';
import { IconButton } from '../IconButton/IconButton';
import { styles } from './Sheet.style';
import { Backdrop, Background, FaintBackdrop, Handle, NO_ACCESSIBILITY_PROPS } from './SheetParts';

/** In landscape a sheet is aligned to the right edge, where it leaves the canvas visible. */
const LANDSCAPE_SHEET_WIDTH = 360;

/** The library's iOS spring ends by thresholds that Reanimated 4 ignores, so it reports late. */
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetModalProps {
  title: string;
  /** Called when the user closes the sheet: by dragging, the backdrop, Close or Android's back button. */
  onClose: () => void;
  /** Dims the screen less, for a sheet whose controls change what is behind it. */
  revealsScreen?: boolean;
  maxHeight?: number;
  /** Returns one of the library's scrollable components, with `header` as its first child. */
  renderScrollable: (
    header: ReactElement,
    scrollableProps: { stickyHeaderIndices: number[]; contentContainerStyle: StyleProp<ViewStyle> },
  ) => ReactElement;
}

/** Mounted from when a sheet starts to open until it has closed. Renders it in the background. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  useEffect(registerVisibleSheet, []);
  return (
    <>
      <Deferred>{children}</Deferred>
      <DoubleTapGuard />
    </>
  );
}

/**
 * Presents when it mounts and dismisses when it unmounts. Each opening has a modal of its own,
 * because the library ignores `present` while a modal closes and after a repeated `dismiss`.
 */
export function SheetModal({
  title,
  onClose,
  revealsScreen = false,
  maxHeight = Infinity,
  renderScrollable,
}: SheetModalProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<ComponentRef<typeof Text>>(null);
  const { top, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const topInset = top + spacing.section;

  useAndroidBackButton(true, onClose);

  useEffect(hideToast, []);

  // Closing slides other rows under the finger, and then uncovers the screen.
  useLayoutEffect(() => blockSecondTap, []);

  // The cleanup must precede the portal's own, which would leave a sheet that has yet to slide in.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  // The library also reports the end of the slide that follows an unmount.
  function handleDismiss(): void {
    if (sheetRef.current) {
      onClose();
    }
  }

  // A sticky header's own style moves to a wrapper, so the row is a child of it.
  const header = (
    <View>
      <View style={styles.header}>
        <Heading
          ref={titleRef}

          numberOfLines={2}

          style={styles.fill}
        >
          {title}
        </Heading>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...NO_ACCESSIBILITY_PROPS}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={Math.min(maxHeight, height - topInset)}
      animationConfigs={SLIDE_TIMING}
      containerComponent={SheetContainer}
      backdropComponent={revealsScreen ? FaintBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={
        width > height && { marginLeft: width - right - LANDSCAPE_SHEET_WIDTH, marginRight: right }
      }
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.fill}>
        {renderScrollable(header, {
          stickyHeaderIndices: [0],
          contentContainerStyle: [styles.content, { paddingBottom: bottom + spacing.large }],
        })}
      </View>
    </BottomSheetModal>
  );
}

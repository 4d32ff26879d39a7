import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { registerVisibleSheet } from '../../../store/sheetStore';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { DoubleTapGuard } from './DoubleTapGuard';
import { styles } from './Sheet.style';

/** In landscape a sheet stands at the right edge, where it leaves the canvas visible. */
const LANDSCAPE_SHEET_WIDTH = 360;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user closes the sheet: by dragging, the backdrop, Close or Android's back button. */
  onClose: () => void;
  /** Dims the screen less, for a sheet whose controls change what is behind it. */
  revealsScreen?: boolean;
  children: ReactNode;
}

/** Mounted from when a sheet starts to open until it has closed. */
function Container({ children }: PropsWithChildren): ReactElement {
  useEffect(registerVisibleSheet, []);
  return <DoubleTapGuard>{children}</DoubleTapGuard>;
}

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactElement {
  return <BottomSheetBackdrop opacity={0.6} {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function FaintBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={0.1} />;
}

/**
 * Presents when it mounts and dismisses when it unmounts. Each opening has a modal of its own,
 * because the library ignores `present` during or after some sequences of `dismiss`.
 */
function PresentedSheet({
  title,
  onClose,
  revealsScreen = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const { top, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const topInset = top + spacing.section;

  useAndroidBackButton(true, onClose);

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  // The library also reports the end of the slide that follows an unmount.
  function handleDismiss(): void {
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      containerComponent={Container}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      backdropComponent={revealsScreen ? FaintBackdrop : Backdrop}
      style={
        width > height && { marginLeft: width - right - LANDSCAPE_SHEET_WIDTH, marginRight: right }
      }
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: bottom + spacing.large }]}
        >
          <View style={styles.titleRow}>
            <AppText variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Its children render in a portal, outside the screen's contexts. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

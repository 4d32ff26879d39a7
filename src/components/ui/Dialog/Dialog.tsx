import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../constants/theme';
import { blockSecondTap } from '../../../store/doubleTapStore';
import { Deferred } from '../../Deferred/Deferred';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { DoubleTapGuard } from '../DoubleTapGuard/DoubleTapGuard';
import { Entrance } from '../Entrance/Entrance';
import { FormScrollView } from '../FormScrollView/FormScrollView';
import { Heading } from '../Heading/Heading';
import { IconBubble } from '../IconBubble/IconBubble';
import { getPromptPosition, styles } from './Dialog.style';

export interface DialogProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Positions the dialog near the top, because Android may not report a modal's keyboard. */
  isAboveKeyboard?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
  onShow?: () => void;
  children?: ReactNode;
}

/**
 * A modal question. It is visible while it is mounted. The native modal does not animate, because
 * iOS ignores a presentation or dismissal that starts during the animation of another.
 */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isAboveKeyboard = false,
  onConfirm,
  onCancel,
  onShow,
  children,
}: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // On iOS the modal decides the orientation, which must not turn a portrait screen behind it.
  const [isLandscape] = useState(width > height);
  // Closing uncovers the controls behind the buttons.
  useLayoutEffect(() => blockSecondTap, []);
  return (
    <Deferred>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={isLandscape ? ['portrait', 'landscape'] : ['portrait']}
        aria-label={title}
        onRequestClose={onCancel}
        onShow={onShow}
      >
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onCancel}
          style={styles.scrim}
        >
          <FormScrollView
            style={{ marginTop: top, marginBottom: bottom }}
            contentContainerStyle={[
              styles.scrollContent,
              isAboveKeyboard && getPromptPosition(height),
            ]}
          >
            <Entrance style={styles.dialog}>
              <View style={styles.titleRow}>
                <IconBubble icon={icon} color={isDestructive ? colors.error : colors.accent} />
                <Heading style={styles.title}>{title}</Heading>
              </View>
              {message !== undefined && <AppText color={colors.textSecondary}>{message}</AppText>}
              {children}
              <View style={styles.buttons}>
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  onPress={onCancel}
                  style={styles.button}
                />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  onPress={onConfirm}
                  style={styles.button}
                />
              </View>
            </Entrance>
          </FormScrollView>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </Modal>
    </Deferred>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconBubble } from '../IconBubble/IconBubble';
import { styles } from './Dialog.style';

export interface DialogProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Places the dialog near the top, because Android may not report a modal's keyboard. */
  isAboveKeyboard?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
  onShow?: () => void;
  children?: ReactNode;
}

/** A modal question. It is visible while it is mounted. */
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={[styles.scrollContent, isAboveKeyboard && styles.aboveKeyboard]}
        >
          <View style={styles.dialog}>
            <View style={styles.titleRow}>
              <IconBubble icon={icon} color={isDestructive ? colors.error : colors.accent} />
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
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
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

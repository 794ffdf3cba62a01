import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { useColors } from './theme';

export type OverlayProps = {
  isVisible: boolean;
  /** Called for a press on the scrim, the Android back button and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  /**
   * Called once the overlay has left the screen. Open a system sheet from here: iOS ignores a
   * presentation that starts while another one is being dismissed.
   */
  onClosed?: () => void;
  children: ReactNode;
};

/** A modal layer with a scrim: the base of dialogs and sheets. */
export function Overlay({ isVisible, onRequestClose, onClosed, children }: OverlayProps) {
  const colors = useColors();

  // Android does not call Modal's onDismiss; it removes the dialog when `visible` turns false.
  const wasVisible = useRef(isVisible);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyClosed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <View style={styles.layer} onAccessibilityEscape={onRequestClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });

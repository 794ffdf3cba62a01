import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect } from '../services';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// Android 11. expo-haptics rejects Confirm and Reject on earlier versions.
const CONFIRM_AND_REJECT_API_LEVEL = 30;

function getAndroidEffect(effect: HapticEffect, apiLevel: number): AndroidHaptics {
  const hasConfirmAndReject = apiLevel >= CONFIRM_AND_REJECT_API_LEVEL;
  switch (effect) {
    case 'selection':
      return AndroidHaptics.Clock_Tick;
    case 'light':
      return AndroidHaptics.Virtual_Key;
    case 'medium':
    case 'warning':
      return AndroidHaptics.Long_Press;
    case 'success':
      return hasConfirmAndReject ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key;
    case 'error':
      return hasConfirmAndReject ? AndroidHaptics.Reject : AndroidHaptics.Long_Press;
  }
}

export function playHaptic(effect: HapticEffect): void {
  if (Platform.OS === 'android') {
    // The other expo-haptics functions need the VIBRATE permission.
    void performAndroidHapticsAsync(getAndroidEffect(effect, Platform.Version));
  } else {
    void IOS_EFFECTS[effect]();
  }
}

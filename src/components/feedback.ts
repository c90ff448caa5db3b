import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import {AccessibilityInfo} from 'react-native';

const hapticPlayers = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export async function triggerHaptic(
  kind: keyof typeof hapticPlayers,
): Promise<void> {
  try {
    await hapticPlayers[kind]();
  } catch {
    // A device without a vibration motor rejects; the result is also on screen.
  }
}

/** Speaks `message` through VoiceOver or TalkBack. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

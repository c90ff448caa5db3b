import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// Every list row reads this setting, so all share one native subscription.
const listeners = new Set<() => void>();
let subscription: {remove(): void} | undefined;
let isReducedMotionEnabled = false;

function updateSetting(isEnabled: boolean): void {
  isReducedMotionEnabled = isEnabled;
  listeners.forEach(listener => listener());
}

function subscribeToSetting(listener: () => void): () => void {
  if (listeners.size === 0) {
    AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateSetting,
    );
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      subscription?.remove();
    }
  };
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReducedMotionEnabled);
}

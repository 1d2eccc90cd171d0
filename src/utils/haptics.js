import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

/** `type` is 'success', 'warning' or 'error'. */
export function playNotificationHaptic(type) {
  Haptics.notificationAsync(type);
}

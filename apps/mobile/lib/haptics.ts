import * as Haptics from "expo-haptics";

export function playKeyFeedback(): void {
  void Haptics.selectionAsync();
}

export function playSuccessFeedback(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playFailureFeedback(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

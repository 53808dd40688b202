import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const VERDICT_FEEDBACK = {
  red: () => notificationAsync(NotificationFeedbackType.Error),
  orange: () => notificationAsync(NotificationFeedbackType.Warning),
  green: () => notificationAsync(NotificationFeedbackType.Success),
  grey: () => impactAsync(ImpactFeedbackStyle.Medium),
};

// A device without a vibrator rejects the call. That must not fail the action that triggered the feedback.
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playTapHaptic(): void {
  ignoreRejection(impactAsync(ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Error));
}

export function playVerdictHaptic(level: keyof typeof VERDICT_FEEDBACK): void {
  ignoreRejection(VERDICT_FEEDBACK[level]());
}

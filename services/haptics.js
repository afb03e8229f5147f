import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
};

import { AccessibilityInfo } from 'react-native';

/** Queued, so that VoiceOver does not cut `message` off when its focus moves. */
export const announce = message =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });

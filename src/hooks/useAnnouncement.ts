import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out in VoiceOver and TalkBack. Browsers need a `status` or `alert` role instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

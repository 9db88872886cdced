import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

type Options = {
  /** Waits for the current speech, which VoiceOver otherwise interrupts. */
  isQueued?: boolean;
};

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(
  message: string | null | undefined,
  {isQueued = false}: Options = {},
): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isQueued, message]);
}

import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

// For the text of a live region, which only Android announces by itself.
export function useVoiceOverAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}

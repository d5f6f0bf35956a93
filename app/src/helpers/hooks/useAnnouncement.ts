import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say each new `text`: only a browser heeds `aria-live` on text. */
export const useAnnouncement = (text: string | false | null | undefined) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Skips a text that changes with each keystroke, and lets a screen transition end first. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Has a screen reader say `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}

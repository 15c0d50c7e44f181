import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader hears about a long run this many times, not once per item. */
const PROGRESS_ANNOUNCEMENT_COUNT = 5;

export function announceMessage(message: string): void {
  // Without the queue, VoiceOver would cut off "Do not fly" to read the next message.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Reads `message` to a screen reader once, as soon as the screen is focused. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const announcedMessage = useRef<string | null>(null);
  useEffect(() => {
    if (message === null) {
      announcedMessage.current = null;
    } else if (isFocused && message !== announcedMessage.current) {
      announcedMessage.current = message;
      announceMessage(message);
    }
  }, [isFocused, message]);
}

/** Rounds `settledCount` down to the last count that is worth announcing. */
export function getAnnouncedCount(settledCount: number, totalCount: number): number {
  return settledCount - (settledCount % Math.ceil(totalCount / PROGRESS_ANNOUNCEMENT_COUNT));
}

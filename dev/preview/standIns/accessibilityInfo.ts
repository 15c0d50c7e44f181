import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks this method. Its own `announceForAccessibility` does nothing. */
export function addAnnouncementStandIn(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
}

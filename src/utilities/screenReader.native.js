import { AccessibilityInfo } from 'react-native';

/** Whether the platform speaks a view with role="alert" by itself. */
export const announcesAlerts = false;

export function announceText(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Resolves to true if the user steps through the controls one by one, which takes time. */
export const isNavigatingSequentially = () => AccessibilityInfo.isScreenReaderEnabled();

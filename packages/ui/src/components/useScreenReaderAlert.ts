import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` aloud when it changes. VoiceOver and TalkBack do not announce `role="alert"`. */
export function useScreenReaderAlert(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

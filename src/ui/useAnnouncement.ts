import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

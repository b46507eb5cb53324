import { atom, useAtom, useSetAtom } from "jotai";
import { type PropsWithChildren, useEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { getUptimeMs } from "../core/getUptimeMs";

const SHIELD_DURATION_MS = 350;
/** A press event can follow the release that causes it. */
const RELEASE_DELAY_MS = 50;
const SHIELD_RADIUS = 24;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

interface ShieldState extends TouchPoint {
  expiryUptimeMs: number;
  /** The shield outlasts its expiry while this is true. */
  isPressed: boolean;
}

const latestTouchAtom = atom<TouchPoint | null>(null);
const shieldAtom = atom<ShieldState | null>(null);

/**
 * Briefly covers the point of the latest touch, so that the second half of a double tap
 * does not reach whatever the first half has brought under the finger.
 */
export const shieldLatestTouchAtom = atom(null, (get, set) => {
  const point = get(latestTouchAtom);
  if (point) {
    set(latestTouchAtom, null);
    set(shieldAtom, {
      ...point,
      expiryUptimeMs: getUptimeMs() + SHIELD_DURATION_MS,
      isPressed: false,
    });
  }
});

/** Returns true if the shield takes the touch, which may have landed before it was drawn. */
const handleTouchStartAtom = atom(
  null,
  (get, set, { nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const shield = get(shieldAtom);
    if (
      shield &&
      Math.hypot(pageX - shield.pageX, pageY - shield.pageY) <= SHIELD_RADIUS
    ) {
      set(shieldAtom, { ...shield, isPressed: true });
      return true;
    }
    set(latestTouchAtom, { pageX, pageY });
    return false;
  },
);

const handleTouchEndAtom = atom(null, (_get, set) =>
  set(shieldAtom, (shield) => shield && { ...shield, isPressed: false }),
);

/** A view, so that it also covers native controls and text fields. */
function Shield() {
  const [shield, setShield] = useAtom(shieldAtom);

  useEffect(() => {
    if (shield && !shield.isPressed) {
      const timer = setTimeout(
        () => setShield(null),
        Math.max(RELEASE_DELAY_MS, shield.expiryUptimeMs - getUptimeMs()),
      );
      return () => clearTimeout(timer);
    }
  }, [shield, setShield]);

  return (
    shield && (
      <View
        collapsable={false}
        style={[styles.shield, { left: shield.pageX, top: shield.pageY }]}
      />
    )
  );
}

/** Wraps the content of a window: the app's own, or a modal's. */
export function TapShieldArea({ children }: PropsWithChildren) {
  const handleTouchStart = useSetAtom(handleTouchStartAtom);
  const handleTouchEnd = useSetAtom(handleTouchEndAtom);

  // A modal can close under the finger, and then reports no end of the touch.
  useEffect(() => handleTouchEnd, [handleTouchEnd]);

  return (
    <View
      onStartShouldSetResponderCapture={handleTouchStart}
      onResponderRelease={handleTouchEnd}
      onResponderTerminate={handleTouchEnd}
      style={styles.area}
    >
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: "hidden" },
  shield: {
    position: "absolute",
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    margin: -SHIELD_RADIUS,
    borderRadius: SHIELD_RADIUS,
    pointerEvents: "box-only",
  },
});

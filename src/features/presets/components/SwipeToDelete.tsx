import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, spacing } from "../../../ui/spacing";

const DELETE_THRESHOLD = 96;

/** Critically damped. The default spring takes over half a second to come to rest. */
const SPRING = { mass: 1, stiffness: 1600, damping: 80 };

interface SwipeToDeleteProps {
  onSwipingChange: (isSwiping: boolean) => void;
  onDelete: () => void;
}

function renderDeleteBackground() {
  return (
    <Card color="error" style={styles.background}>
      <Icon source="delete-outline" color="onError" />
    </Card>
  );
}

export function SwipeToDelete({
  onSwipingChange,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  return (
    <Swipeable
      renderRightActions={renderDeleteBackground}
      animationOptions={SPRING}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.lg },
  background: {
    flex: 1,
    // Otherwise it shows through the anti-aliased corners of the card.
    margin: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingEnd: spacing.xl,
  },
});

import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, spacing } from "../../../ui/spacing";

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  onDelete: () => void;
}

function renderDeleteBackground() {
  return (
    <Card color="error" style={styles.background}>
      <Icon name="delete-outline" color="onError" />
    </Card>
  );
}

export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {/* The card moves with the finger, so the release would otherwise count as a press. */}
      <View pointerEvents={isSwiping ? "none" : "auto"}>{children}</View>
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

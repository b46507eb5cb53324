import type { FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";

import { Button } from "../ui/Button";
import { MessageView } from "../ui/MessageView";
import { spacing } from "../ui/spacing";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <MessageView
      icon="alert-circle-outline"
      title="Something went wrong"
      message="The metronome has stopped. Your presets and settings are unchanged."
    >
      <Button
        label="Try again"
        icon="refresh"
        onPress={() => resetErrorBoundary()}
        style={styles.button}
      />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

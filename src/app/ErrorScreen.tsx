import type { FallbackProps } from "react-error-boundary";

import { Button } from "../ui/Button";
import { MessageView } from "../ui/MessageView";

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
      />
    </MessageView>
  );
}

import { useAtomValue, useSetAtom } from "jotai";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import {
  isStoppedAtom,
  startWithUndoAtom,
  stopPlaybackAtom,
  togglePlaybackAtom,
} from "../atoms/playbackAtoms";
import { Button } from "./Button";
import { useTouchDown } from "./useTouchDown";

interface PlayButtonProps {
  testID: string;
}

/** Play acts when the finger lands, and Stop when it lifts. */
export function PlayButton({ testID }: PlayButtonProps) {
  const isStopped = useAtomValue(isStoppedAtom);
  const startWithUndo = useSetAtom(startWithUndoAtom);
  const stopPlayback = useSetAtom(stopPlaybackAtom);
  const togglePlayback = useSetAtom(togglePlaybackAtom);
  /** Set if the latest touch started playback. */
  const undoStart = useRef<(() => void) | null>(null);

  const touchProps = useTouchDown({
    onTouchDown: (_uptimeMs, isFirstFinger) => {
      if (isFirstFinger || isStopped) {
        undoStart.current = isStopped ? startWithUndo() : null;
      }
    },
    onTouchUp: () => {
      if (!undoStart.current) {
        stopPlayback();
      }
      undoStart.current = null;
    },
    onActivate: () => togglePlayback(),
  });

  return (
    <Button
      testID={testID}
      label={isStopped ? "Play" : "Stop"}
      icon={isStopped ? "play" : "stop"}
      variant={isStopped ? "filled" : "tonal"}
      {...touchProps}
      cancelable={false}
      onTouchCancel={() => undoStart.current?.()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 2 },
});

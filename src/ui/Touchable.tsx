import { useSetAtom } from "jotai";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { shieldLatestTouchAtom } from "./TapShield";
import { opacity } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** True for a control that stays under the finger and counts every tap. */
  isRepeatable?: boolean;
}

export function Touchable({
  style,
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps) {
  const shieldLatestTouch = useSetAtom(shieldLatestTouchAtom);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!isRepeatable) {
          shieldLatestTouch();
        }
        onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

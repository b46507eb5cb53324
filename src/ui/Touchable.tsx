import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { opacity } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Phones report a press at once. React Native Web waits 50 ms without this prop. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...NO_PRESS_DELAY}
      {...props}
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

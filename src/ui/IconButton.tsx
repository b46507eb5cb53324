import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { sizes } from "./spacing";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon source={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});

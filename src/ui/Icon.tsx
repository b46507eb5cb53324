import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";

import { sizes } from "./spacing";
import type { ColorRole } from "./theme";
import { useTheme } from "./ThemeProvider";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

export function Icon({
  name,
  color = "onSurfaceVariant",
  size = sizes.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactElement } from "react";

import { sizes } from "./spacing";
import type { ColorRole } from "./theme";
import { useTheme } from "./ThemeProvider";

export type IconName = MaterialDesignIconsIconName;

/** A glyph of the icon font, or a drawing that has its own size and colour. */
export type IconSource = IconName | ReactElement;

interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: number;
}

export function Icon({
  source,
  color = "onSurfaceVariant",
  size = sizes.icon,
}: IconProps) {
  const { colors } = useTheme();
  if (typeof source !== "string") {
    return source;
  }
  return (
    <MaterialDesignIcons
      aria-hidden
      name={source}
      color={colors[color]}
      size={size}
    />
  );
}

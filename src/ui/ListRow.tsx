import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconSource } from "./Icon";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";

/** At the default text size. With less room, `trailing` wraps to its own line. */
const MIN_TEXT_WIDTH = 80;

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconSource;
  trailing?: ReactNode;
}

export function ListRow({ title, caption, icon, trailing }: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {icon && <Icon source={icon} />}
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text>{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});

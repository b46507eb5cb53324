import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function ListRow({ title, caption, icon, trailing }: ListRowProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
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
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});

import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "./spacing";

export function Row({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
});

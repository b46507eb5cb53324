import { StyleSheet } from "react-native";

import { spacing } from "./spacing";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps) {
  return (
    <Text role="heading" variant="label" color="primary" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
});

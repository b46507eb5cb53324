import { StyleSheet, View } from "react-native";

import { ListButton } from "./ListButton";
import type { ListRowProps } from "./ListRow";
import { radius, spacing } from "./spacing";
import { useTheme } from "./ThemeProvider";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceHigh, borderColor: colors.outline };
  const thumbStyle = value
    ? [styles.thumbOn, { backgroundColor: colors.onPrimary }]
    : [styles.thumbOff, { backgroundColor: colors.outline }];
  return (
    <ListButton
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <View style={thumbStyle} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: "center",
    width: 52,
    height: 32,
    paddingHorizontal: spacing.xxs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  thumbOn: {
    alignSelf: "flex-end",
    width: 24,
    height: 24,
    borderRadius: radius.full,
  },
  thumbOff: {
    marginStart: spacing.xs,
    width: 16,
    height: 16,
    borderRadius: radius.full,
  },
});

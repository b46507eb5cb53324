import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../ui/IconButton";
import { spacing } from "../../../ui/spacing";
import { useOpenScreen } from "../../../ui/useOpenScreen";
import { PresetStepper } from "../../presets/components/PresetStepper";

export function TopBar() {
  const openSettings = useOpenScreen("Settings");
  const openPresets = useOpenScreen("Presets");
  return (
    <View style={styles.bar}>
      <IconButton
        testID="open-presets"
        icon="playlist-music"
        label="Presets"
        onPress={openPresets}
      />
      <PresetStepper onPressName={openPresets} />
      <IconButton
        testID="open-settings"
        icon="cog-outline"
        label="Settings"
        onPress={openSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.md,
  },
});

import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { MeterScreen } from "../features/meter/screens/MeterScreen";
import { MetronomeScreen } from "../features/metronome/screens/MetronomeScreen";
import { PresetsScreen } from "../features/presets/screens/PresetsScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { useTheme } from "../ui/ThemeProvider";

const Stack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    statusBarStyle: theme.dark ? "light" : "dark",
  }),
  screens: {
    Metronome: MetronomeScreen,
    Meter: MeterScreen,
    Presets: PresetsScreen,
    Settings: SettingsScreen,
    About: AboutScreen,
  },
});

type StackType = typeof Stack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation by declaration merging.
  interface RootNavigator extends StackType {}
}

const Navigation = createStaticNavigation(Stack);

export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <Navigation theme={theme} documentTitle={{ enabled: false }} />;
}

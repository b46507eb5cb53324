import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSetAtom } from "jotai";

import { MeterScreen } from "../features/meter/screens/MeterScreen";
import { MetronomeScreen } from "../features/metronome/screens/MetronomeScreen";
import { PresetsScreen } from "../features/presets/screens/PresetsScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { shieldLatestTouchAtom } from "../ui/TapShield";
import { typography } from "../ui/theme";
import { useTheme } from "../ui/ThemeProvider";

const Stack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    headerTintColor: theme.colors.text,
    headerTitleStyle: typography.button,
    statusBarStyle: theme.dark ? "light" : "dark",
  }),
  screens: {
    Metronome: {
      screen: MetronomeScreen,
      options: { title: "Tactwell", headerShown: false },
    },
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
  const shieldLatestTouch = useSetAtom(shieldLatestTouchAtom);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      primary: colors.primary,
    },
  };
  // The header's Back button is not a Touchable.
  return <Navigation theme={theme} onStateChange={() => shieldLatestTouch()} />;
}

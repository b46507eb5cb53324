import { useAtomValue } from "jotai";
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
} from "react";
import { Appearance, useColorScheme } from "react-native";

import { themeSettingAtom } from "../atoms/settingsAtoms";
import { DARK_THEME, LIGHT_THEME, type Theme } from "./theme";

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren) {
  const setting = useAtomValue(themeSettingAtom);
  const systemScheme = useColorScheme();
  const scheme = setting === "system" ? systemScheme : setting;

  // The keyboard and the system bars take their theme from the platform.
  useEffect(() => {
    Appearance.setColorScheme(setting === "system" ? "auto" : setting);
  }, [setting]);

  return (
    <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

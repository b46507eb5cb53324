const LIGHT_COLORS = {
  primary: "#00695F",
  onPrimary: "#FFFFFF",
  primaryContainer: "#B4ECE2",
  onPrimaryContainer: "#00201C",
  accent: "#B84A00",
  onAccent: "#FFFFFF",
  background: "#F6FAF8",
  surface: "#E3ECE9",
  surfaceHigh: "#D5E0DC",
  sheet: "#F6FAF8",
  onSurface: "#161D1C",
  onSurfaceVariant: "#3F4947",
  inverseSurface: "#2B3230",
  inverseOnSurface: "#ECF2EF",
  inversePrimary: "#7FD7C9",
  outline: "#6F7977",
  outlineVariant: "#BEC9C6",
  error: "#BA1A1A",
  onError: "#FFFFFF",
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  primary: "#7FD7C9",
  onPrimary: "#003731",
  primaryContainer: "#005048",
  onPrimaryContainer: "#B4ECE2",
  accent: "#FFB876",
  onAccent: "#4B2800",
  background: "#0E1514",
  surface: "#1A2120",
  surfaceHigh: "#252C2A",
  sheet: "#1A2120",
  onSurface: "#DDE4E1",
  onSurfaceVariant: "#BEC9C6",
  inverseSurface: "#303735",
  inverseOnSurface: "#ECF2EF",
  inversePrimary: "#7FD7C9",
  outline: "#899390",
  outlineVariant: "#3F4947",
  error: "#FFB4AB",
  onError: "#690005",
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** One family per weight: Android falls back to a system font if `fontWeight` is set. */
export const fonts = {
  regular: "Inter-Regular",
  semiBold: "Inter-SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.semiBold, fontSize: 48 },
  headline: { fontFamily: fonts.semiBold, fontSize: 22 },
  input: { fontFamily: fonts.regular, fontSize: 20 },
  button: { fontFamily: fonts.semiBold, fontSize: 18 },
  title: { fontFamily: fonts.semiBold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 13 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13 },
} as const;

/** Limits the system text size where text sits in a shape of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const opacity = { pressed: 0.6, disabled: 0.38 } as const;

export const SCRIM_COLOR = "rgba(0, 0, 0, 0.5)";

export const RAISED_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.3)";

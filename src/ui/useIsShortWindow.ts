import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 500;

/** True on a phone in landscape, where a sheet's parts go side by side. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_SHORT_HEIGHT && width > MAX_SHORT_HEIGHT;
}

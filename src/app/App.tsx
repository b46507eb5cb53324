import { Provider, useAtomValue } from "jotai";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { stopPlaybackAtom } from "../atoms/playbackAtoms";
import { isStorageLoadingAtom } from "../atoms/storageAtoms";
import { AppNavigator } from "../navigation/AppNavigator";
import { TapShieldArea } from "../ui/TapShield";
import { ThemeProvider } from "../ui/ThemeProvider";
import type { AppStore } from "./createAppStore";
import { ErrorScreen } from "./ErrorScreen";

interface AppProps {
  store: AppStore;
}

export function App({ store }: AppProps) {
  const isLoading = useAtomValue(isStorageLoadingAtom, { store });

  // Rendering earlier would flash the default tempo and theme.
  if (isLoading) {
    return null;
  }
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {/* React itself logs the error that a boundary catches. */}
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={() => store.set(stopPlaybackAtom)}
            >
              <TapShieldArea>
                <AppNavigator />
              </TapShieldArea>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

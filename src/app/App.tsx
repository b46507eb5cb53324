import { createStore, Provider, useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { isStorageLoadingAtom } from "../atoms/storageAtoms";
import type { Services } from "../core/services/Services";
import { AppNavigator } from "../navigation/AppNavigator";
import { ThemeProvider } from "../ui/ThemeProvider";
import { connectServices } from "./connectServices";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(createStore);
  const isLoading = useAtomValue(isStorageLoadingAtom, { store });

  useEffect(() => connectServices(store, services), [store, services]);

  // Rendering earlier would flash the default tempo and theme.
  if (isLoading) {
    return null;
  }
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <AppNavigator />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

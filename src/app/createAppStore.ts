import { createStore } from "jotai";
import { AppState } from "react-native";

import { isInBackgroundAtom } from "../atoms/appStateAtoms";
import {
  isWakeLockHeldAtom,
  playBeatHapticAtom,
  shouldKeepAwakeAtom,
} from "../atoms/deviceAtoms";
import { handleEngineEventAtom } from "../atoms/engineEventAtoms";
import { engineRequestAtom } from "../atoms/engineRequestAtoms";
import { handleDriftChangeAtom } from "../atoms/modeAtoms";
import { refreshStatusAtom, syncEngineAtom } from "../atoms/playbackAtoms";
import { servicesAtom } from "../atoms/servicesAtom";
import { activeDriftAtom } from "../atoms/setupAtoms";
import { retryFailedWritesAtom, syncStorageAtom } from "../atoms/storageAtoms";
import type { Services } from "../core/services/Services";

export type AppStore = ReturnType<typeof createStore>;

/**
 * Loads the stored data and wires a store to the platform. It lives as long as the
 * JavaScript runtime, because playback goes on after the platform destroys the view.
 */
export function createAppStore(services: Services): AppStore {
  const { clickEngine, keepAwake } = services;
  const store = createStore();
  store.set(servicesAtom, services);

  async function handleForeground() {
    await store.set(refreshStatusAtom);
    // The platform may have dropped the wake lock while the app was in the background.
    if (store.get(shouldKeepAwakeAtom)) {
      keepAwake.set(true);
    }
  }

  AppState.addEventListener("change", (appState) => {
    store.set(isInBackgroundAtom, appState === "background");
    if (appState === "active") {
      void handleForeground();
    } else {
      store.set(retryFailedWritesAtom);
    }
  });

  clickEngine.subscribe((event) => {
    store.set(playBeatHapticAtom, event);
    store.set(handleEngineEventAtom, event);
  });
  keepAwake.subscribe((isHeld) => store.set(isWakeLockHeldAtom, isHeld));
  store.sub(shouldKeepAwakeAtom, () =>
    keepAwake.set(store.get(shouldKeepAwakeAtom)),
  );
  store.sub(engineRequestAtom, () => store.set(syncEngineAtom));
  store.sub(activeDriftAtom, () => store.set(handleDriftChangeAtom));

  store.set(syncStorageAtom);
  return store;
}

import type { createStore } from "jotai";
import { AppState } from "react-native";

import { isInBackgroundAtom } from "../atoms/beatAtoms";
import {
  isScreenHeldAtom,
  pulseOnBeatAtom,
  shouldKeepAwakeAtom,
} from "../atoms/deviceAtoms";
import {
  handleEngineEventAtom,
  refreshStatusAtom,
} from "../atoms/playbackAtoms";
import { servicesAtom } from "../atoms/servicesAtom";
import { syncStorageAtom } from "../atoms/storageAtoms";
import type { Services } from "../core/services/Services";

type Store = ReturnType<typeof createStore>;

/** Loads the stored data and wires `store` to the platform. Returns the function that disconnects it. */
export function connectServices(store: Store, services: Services): () => void {
  const { clickEngine, keepAwake } = services;
  store.set(servicesAtom, services);

  async function handleForeground() {
    await store.set(refreshStatusAtom);
    // The platform may have dropped the lock while the app was in the background.
    if (store.get(shouldKeepAwakeAtom)) {
      keepAwake.set(true);
    }
  }

  const appStateSubscription = AppState.addEventListener(
    "change",
    (appState) => {
      store.set(isInBackgroundAtom, appState === "background");
      if (appState === "active") {
        void handleForeground();
      }
    },
  );

  // Subscriptions rather than effects: React would batch a quick Stop and Play into no change.
  const unsubscribers = [
    clickEngine.subscribe((event) => {
      store.set(pulseOnBeatAtom, event);
      store.set(handleEngineEventAtom, event);
    }),
    keepAwake.subscribe((isHeld) => store.set(isScreenHeldAtom, isHeld)),
    store.sub(shouldKeepAwakeAtom, () =>
      keepAwake.set(store.get(shouldKeepAwakeAtom)),
    ),
    () => appStateSubscription.remove(),
  ];

  // Android can recreate the app's view while the engine plays on.
  void store.set(syncStorageAtom).then(() => store.set(refreshStatusAtom));

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    if (store.get(shouldKeepAwakeAtom)) {
      keepAwake.set(false);
    }
  };
}

import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { createAppStore } from "../src/app/createAppStore";
import type { Services } from "../src/core/services/Services";
import { createScreenWakeLock } from "./createScreenWakeLock";
import { createWorkletEngine } from "./engine/createWorkletEngine";
import { vibrationHaptics } from "./vibrationHaptics";

const services: Services = {
  clickEngine: createWorkletEngine(),
  haptics: vibrationHaptics,
  keepAwake: createScreenWakeLock(navigator.wakeLock),
  storage: createAsyncStorage("tactwell"),
};

function renderApp(): Promise<never> {
  const root = createRoot(document.getElementById("root") as HTMLElement);
  root.render(<App store={createAppStore(services)} />);
  return new Promise(() => {});
}

// Two tabs would overwrite each other's presets, so the newest takes over.
navigator.locks
  .request("tactwell", { steal: true }, renderApp)
  .catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
    location.replace("/inactive.html");
  });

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

createRoot(document.getElementById("root") as HTMLElement).render(
  <App store={createAppStore(services)} />,
);

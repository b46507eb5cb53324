import type { ClickEngine } from "./ClickEngine";
import type { Haptics } from "./Haptics";
import type { KeepAwake } from "./KeepAwake";
import type { KeyValueStorage } from "./KeyValueStorage";

/** The platform dependencies, injected by each entry point. */
export interface Services {
  clickEngine: ClickEngine;
  haptics: Haptics;
  keepAwake: KeepAwake;
  storage: KeyValueStorage;
}

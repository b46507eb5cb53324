import { FakeClickEngine } from "../standIns/FakeClickEngine";
import { InMemoryStorage } from "../standIns/InMemoryStorage";
import { RecordingHaptics } from "../standIns/RecordingHaptics";
import { RecordingKeepAwake } from "../standIns/RecordingKeepAwake";

export type TestServices = ReturnType<typeof createServices>;

export function createServices(storedEntries: Record<string, unknown> = {}) {
  return {
    clickEngine: new FakeClickEngine(),
    haptics: new RecordingHaptics(),
    keepAwake: new RecordingKeepAwake(),
    storage: new InMemoryStorage(storedEntries),
  };
}

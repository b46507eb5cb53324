import { createAppStore } from "../../src/app/createAppStore";
import { createServices, type TestServices } from "./createServices";

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** The app without its screens, which is fast enough for property tests. */
export async function launchStore(overrides: Partial<TestServices> = {}) {
  const services = { ...createServices(), ...overrides };
  const store = createAppStore(services);
  await flushPromises();
  return { ...services, store };
}

import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function setAppState(status: AppStateStatus) {
  listeners.forEach((listener) => listener(status));
}

/** A store never unsubscribes, so the stores of earlier tests would keep listening. */
export function removeAppStateListeners() {
  listeners.clear();
}

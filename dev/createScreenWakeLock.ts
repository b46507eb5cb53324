import type { KeepAwake } from "../src/core/services/KeepAwake";

export function createScreenWakeLock(wakeLock: WakeLock): KeepAwake {
  const listeners = new Set<(isHeld: boolean) => void>();
  let sentinel: WakeLockSentinel | null = null;
  let isRequested = false;
  let queue = Promise.resolve();

  function isHeld() {
    return sentinel !== null && !sentinel.released;
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener(isHeld()));
  }

  async function applyRequest() {
    if (!isRequested) {
      await sentinel?.release();
    } else if (!isHeld()) {
      sentinel = await wakeLock.request("screen");
      sentinel.addEventListener("release", notifyListeners);
    }
  }

  return {
    set(on) {
      isRequested = on;
      // Queued, so that a release waits for the request before it. A refusal reports "not held".
      queue = queue.then(applyRequest).then(notifyListeners, notifyListeners);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

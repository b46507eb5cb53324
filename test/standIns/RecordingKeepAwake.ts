import type { KeepAwake } from "../../src/core/services/KeepAwake";

export class RecordingKeepAwake implements KeepAwake {
  readonly calls: boolean[] = [];
  isHeld = false;
  isRefusing = false;

  private readonly listeners = new Set<(isHeld: boolean) => void>();

  set(on: boolean) {
    this.calls.push(on);
    this.setHeld(on && !this.isRefusing);
  }

  subscribe(listener: (isHeld: boolean) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Releases the lock without a request, as the platform does in the background. */
  revokeLock() {
    this.setHeld(false);
  }

  private setHeld(isHeld: boolean) {
    this.isHeld = isHeld;
    this.listeners.forEach((listener) => listener(isHeld));
  }
}

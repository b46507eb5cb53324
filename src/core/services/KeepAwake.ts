export interface KeepAwake {
  /** Requests or releases the wake lock. Idempotent; a refusal never throws. */
  set(on: boolean): void;
  /** Reports whether the wake lock is really held. Returns the unsubscribe function. */
  subscribe(listener: (isHeld: boolean) => void): () => void;
}

export interface KeepAwake {
  /** Requests or releases the screen lock. Idempotent; a refusal never throws. */
  set(on: boolean): void;
  /** Reports whether the screen is really held. Returns the unsubscribe function. */
  subscribe(listener: (isHeld: boolean) => void): () => void;
}

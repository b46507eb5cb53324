import type { KeyValueStorage } from "../../src/core/services/KeyValueStorage";

export class InMemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  readonly unwritableKeys = new Set<string>();
  readonly writtenKeys: string[] = [];
  /** Delays of the next calls, in order. Further calls have none. */
  delaysMs: number[] = [];

  /** A string is stored as it is, and any other value as JSON. */
  constructor(entries: Record<string, unknown> = {}) {
    for (const [key, value] of Object.entries(entries)) {
      this.items.set(
        key,
        typeof value === "string" ? value : JSON.stringify(value),
      );
    }
  }

  async getItem(key: string) {
    await this.waitForDelay();
    if (this.unreadableKeys.has(key)) throw new Error(`Cannot read ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.writtenKeys.push(key);
    await this.waitForDelay();
    if (this.unwritableKeys.has(key)) throw new Error(`Cannot write ${key}`);
    this.items.set(key, value);
  }

  readJson(key: string) {
    return JSON.parse(this.items.get(key) ?? "null");
  }

  private async waitForDelay() {
    const delayMs = this.delaysMs.shift();
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

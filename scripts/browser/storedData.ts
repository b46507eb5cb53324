import type { Page } from "@playwright/test";

type StoredEntries = Partial<Record<"settings" | "presets", unknown>>;

/** Writes `text` to AsyncStorage's IndexedDB store, if it is given, and returns what `key` holds. */
function accessKey(page: Page, key: string, text?: string) {
  return page.evaluate(
    async (entry) => {
      const opening = indexedDB.open("tactwell");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const storeName = opening.result.objectStoreNames[0] ?? "";
      const transaction = opening.result.transaction(storeName, "readwrite");
      if (entry.text !== undefined) {
        transaction.objectStore(storeName).put(entry.text, entry.key);
      }
      const reading = transaction.objectStore(storeName).get(entry.key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      return reading.result as string | undefined;
    },
    { key, text },
  );
}

export async function readStoredJson(
  page: Page,
  key: keyof StoredEntries,
): Promise<unknown> {
  return JSON.parse((await accessKey(page, key)) ?? "null");
}

/** Opens the app as a user who has `entries` stored. A string is stored as it is. */
export async function openApp(page: Page, entries?: StoredEntries) {
  await page.goto("/");
  await page.getByTestId("play-button").waitFor();
  if (entries) {
    for (const [key, value] of Object.entries(entries)) {
      await accessKey(
        page,
        key,
        typeof value === "string" ? value : JSON.stringify(value),
      );
    }
    await openApp(page);
  }
}

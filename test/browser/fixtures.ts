import { expect, type Page, test as baseTest } from "@playwright/test";

import type { Point, Pointer } from "../../scripts/browser/pointers";
import { recordAudio } from "../../scripts/browser/recordAudio";
import { getDifferences } from "../../src/core/statistics";

export const test = baseTest.extend({
  /** A test removes the errors that it expects. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  errors: ({}, use) => use([]),

  /** Fails the test on a console error, an exception or a request to another origin. */
  page: async ({ page, baseURL, errors }, use) => {
    page.on("pageerror", (error) => errors.push(String(error)));
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text()),
    );
    page.on(
      "request",
      (request) =>
        new URL(request.url()).origin !== baseURL && errors.push(request.url()),
    );
    await use(page);
    expect(errors).toEqual([]);
  },

  /** Resolves to the first `clickCount` clicks in the rendered audio, timed from the first. */
  waitForClicks: async ({ page }, use) => {
    const audio = await recordAudio(page);
    await use(async (clickCount: number) => {
      await expect
        .poll(() => audio.getOnsetTimesMs().length, {
          timeout: 90_000,
          intervals: [50],
        })
        .toBeGreaterThan(clickCount);
      const onsets = audio.getOnsetTimesMs().slice(0, clickCount);
      return {
        timesMs: onsets.map((timeMs) => Math.round(timeMs - onsets[0])),
        tempos: getDifferences(onsets).map((intervalMs) =>
          Math.round(60_000 / intervalMs),
        ),
        peaks: onsets.map(audio.getPeakAt),
      };
    });
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getOption(page: Page, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true });
}

export function getBackButton(page: Page) {
  return page.getByLabel(/back$/i).last();
}

export async function pressControls(page: Page, names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).or(getOption(page, name)).last().click();
  }
}

export async function waitForSheet(page: Page) {
  await expect(page.getByTestId("sheet-content")).toBeInViewport({
    ratio: 0.999,
  });
}

export async function startTrainer(page: Page, fields: Record<string, string>) {
  await getOption(page, "Trainer").click();
  await waitForSheet(page);
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await getButton(page, "Start").click();
}

export async function dragBetween(pointer: Pointer, from: Point, to: Point) {
  await pointer.pressAt(from);
  for (let step = 1; step <= 12; step++) {
    await pointer.moveTo({
      x: from.x + ((to.x - from.x) * step) / 12,
      y: from.y + ((to.y - from.y) * step) / 12,
    });
  }
  await pointer.release();
}

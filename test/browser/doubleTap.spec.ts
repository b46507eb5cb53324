import { expect, type Locator, type Page } from "@playwright/test";

import { createPointer, getCenter } from "../../scripts/browser/pointers";
import { openApp, readStoredJson } from "../../scripts/browser/storedData";
import {
  getBackButton,
  getButton,
  getOption,
  pressControls,
  test,
} from "./fixtures";

/** Longer than the shield, and than any transition. */
const SETTLE_MS = 1000;

const PRESETS = Array.from({ length: 12 }, (_, index) => ({
  id: `${index}`,
  name: `Song ${index + 1}`,
  state: { bpm: 60 + index },
}));

async function captureOutcome(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  const presets = await readStoredJson(page, "presets");
  return {
    settings: await readStoredJson(page, "settings"),
    presets: presets.map(({ name, state }) => ({ name, state })),
    headings: await page.getByRole("heading").allTextContents(),
    isPlaying: await page.getByTestId("play-button").getAttribute("aria-label"),
  };
}

/** With the page's clock paused, a busy machine cannot lengthen a gap between taps. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + SETTLE_MS);
}

async function tapControl(page: Page, control: Locator, gapsMs: number[]) {
  await control.click({ trial: true });
  const { x, y } = await getCenter(control);
  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  for (const gapMs of gapsMs) {
    // CSS transitions run on the real clock.
    await Promise.all([page.clock.runFor(gapMs), page.waitForTimeout(gapMs)]);
    await page.touchscreen.tap(x + 3, y - 3);
  }
  await page.clock.resume();
}

/** The last control is the one that is tapped twice. */
const CASES = {
  "Overwrite with current setup": [
    "Presets",
    "Options for Song 2",
    /^Overwrite/,
  ],
  "the Subdivision chip": [/^Subdivision/],
  "the Sound chip": [/^Sound/],
  "the Trainer's X": ["Trainer", "Start", "Exit Trainer"],
  "a preset's card": ["Presets", /^Load Song 2,/],
  "Set tempo": [/type a tempo/, "9", "0", "Set tempo"],
  "the Meter's Save": [/^Meter/, "Save"],
  "the Trainer's Start": ["Trainer", "Start"],
  "the number": [/type a tempo/],
  Trainer: ["Trainer"],
  "Move up": ["Presets", "Options for Song 4", "Move up"],
  Undo: ["Presets", "Options for Song 4", "Delete", "Undo"],
  Presets: ["Presets"],
  Back: ["Presets", "Back"],
};

for (const [title, names] of Object.entries(CASES)) {
  test(`a double tap on ${title} does what one tap does`, async ({ page }) => {
    await page.clock.install();
    const name = names.at(-1)!;
    const control =
      name === "Back"
        ? getBackButton(page)
        : getButton(page, name).or(getOption(page, name));
    const outcomes = [];
    for (const gapsMs of [[], [30], [150], [300]]) {
      await openApp(page, { presets: PRESETS, settings: {} });
      await pressControls(page, names.slice(0, -1));
      await tapControl(page, control, gapsMs);
      outcomes.push(await captureOutcome(page));
    }
    expect(outcomes.slice(1)).toEqual(Array(3).fill(outcomes[0]));
  });
}

test("a control that is meant to be tapped repeatedly loses no tap", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { presets: PRESETS });
  for (const testId of ["preset-next", "bpm-up", "beat-cell-2"]) {
    await tapControl(page, page.getByTestId(testId), [100]);
  }
  expect((await captureOutcome(page)).settings.lastState).toMatchObject({
    bpm: 63,
    accents: ["strong", "silent", "normal", "normal"],
  });
});

test("a quick tap elsewhere counts", async ({ page }) => {
  await openApp(page);
  const cellCenter = await getCenter(page.getByTestId("beat-cell-2"));
  await pressControls(page, [/^Sound/, "Done"]);
  await page.touchscreen.tap(cellCenter.x, cellCenter.y);
  await expect(getButton(page, "Beat 2, strong")).toBeVisible();
});

test("a third tap counts once 350 ms have passed since the first", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { presets: PRESETS });
  // Back comes under the finger.
  await tapControl(page, getButton(page, "Presets"), [250, 250]);
  expect((await captureOutcome(page)).headings).toEqual([]);
});

test("a second tap that is held beyond 350 ms does nothing", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { presets: PRESETS });
  const center = await getCenter(getButton(page, "Presets"));
  const pointer = await createPointer(page, "touch");
  await pauseClock(page);
  await page.touchscreen.tap(center.x, center.y);
  await page.clock.runFor(300);
  await pointer.pressAt(center);
  await page.clock.runFor(200);
  await page.clock.resume();
  await pointer.release();
  expect((await captureOutcome(page)).headings).toEqual(["Presets"]);
});

import { expect } from "@playwright/test";

import { openApp } from "../../scripts/browser/storedData";
import { test } from "./fixtures";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];

const LARGEST_PRESETS = ["standard", "trainer", "poly", "drift"].map(
  (mode) => ({
    name: mode.padEnd(40, "W"),
    state: {
      mode,
      bpm: 399.9,
      meterNum: 32,
      meterDen: 16,
      subdivision: "sixteenth",
    },
  }),
);

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) =>
      openApp(page, {
        presets: LARGEST_PRESETS,
        settings: { decimalBpm: true },
      }),
    );

    test("Play is in view, at one position in every mode", async ({ page }) => {
      const playButton = page.getByTestId("play-button");
      await expect(playButton).toBeInViewport({ ratio: 1 });
      const expectedBox = await playButton.boundingBox();
      for (const { name } of LARGEST_PRESETS) {
        await page.getByTestId("preset-next").click();
        await expect(page.getByTestId("preset-name")).toHaveText(name);
        expect(await playButton.boundingBox()).toEqual(expectedBox);
      }
    });

    test("the last of 32 beats can be tapped with a thumb", async ({
      page,
    }) => {
      await page.getByTestId("preset-previous").click();
      const cell = page.getByTestId("beat-cell-32");
      await cell.tap();
      await expect(cell).toHaveAccessibleName("Beat 32, strong");
      const { width, height } = await cell.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    });
  });
}

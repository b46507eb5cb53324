import { expect } from "@playwright/test";

import { openApp } from "../../scripts/browser/storedData";
import {
  getButton,
  getOption,
  pressControls,
  test,
  waitForSheet,
} from "./fixtures";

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

const PHONES = [
  { width: 375, height: 667, insets: { top: 20 }, scrollingModes: [] },
  { width: 360, height: 568, insets: { top: 24 }, scrollingModes: ["drift"] },
  {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    scrollingModes: [],
  },
  {
    width: 780,
    height: 360,
    insets: { top: 24, right: 48 },
    scrollingModes: ["drift"],
  },
];

async function expectWholeControls(container) {
  const controls = await container
    .locator("[role=button], [role=radio], [role=slider]")
    .all();
  expect(controls.length).toBeGreaterThan(2);
  // The transparent margin of an outer beat cell is clipped.
  for (const control of controls)
    await expect(control).toBeInViewport({ ratio: 0.97 });
}

for (const { insets, scrollingModes, ...viewport } of PHONES) {
  test.describe(`${viewport.width} × ${viewport.height} with insets`, () => {
    test.use({ viewport });
    test.beforeEach(async ({ page }) => {
      const client = await page.context().newCDPSession(page);
      await client.send("Emulation.setSafeAreaInsetsOverride", { insets });
    });

    test("each mode's controls are whole, or it shows that it scrolls", async ({
      page,
    }) => {
      const modes = ["standard", "trainer", "poly", "drift"];
      await openApp(page, {
        presets: modes.map((mode) => ({
          name: `Cello Suite No. 1 - ${mode}`,
          state: { mode },
        })),
      });
      for (const mode of modes) {
        await page.getByTestId("preset-next").click();
        const visible = scrollingModes.includes(mode);
        if (!visible) await expectWholeControls(page);
        await expect(page.getByTestId("scroll-hint")).toBeVisible({ visible });
      }
    });

    for (const [view, controlNames] of Object.entries({
      "the keypad": [/type a tempo/],
      "Match a recording": [/type a tempo/, "Match a recording"],
      "the Sound sheet": [/^Sound/],
      "the Trainer sheet": ["Trainer"],
    })) {
      test(`the controls of ${view} are whole`, async ({ page }) => {
        await openApp(page);
        await pressControls(page, controlNames);
        await waitForSheet(page);
        await expectWholeControls(page.getByTestId("sheet-content"));
      });
    }
  });
}

test("Stop brings the Drift summary into view", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 568 });
  await openApp(page, {
    settings: { lastState: { mode: "drift", meterNum: 32 } },
  });
  await pressControls(page, ["Play"]);
  await page.getByText(/^Now \d/).waitFor();
  await getButton(page, /^Sound/).scrollIntoViewIfNeeded();
  await pressControls(page, ["Stop"]);
  await expect(page.getByTestId("drift-summary")).toBeInViewport({ ratio: 1 });
});

test("the Grouping field stays in view when the keyboard takes its space", async ({
  page,
}) => {
  await openApp(page);
  await pressControls(page, [/^Meter/]);
  await page.getByLabel("Grouping (optional)").focus();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(page.getByLabel("Grouping (optional)")).toBeInViewport({
    ratio: 1,
  });
});

test("rotating keeps the Sound sheet open", async ({ page }) => {
  await openApp(page);
  await pressControls(page, [/^Sound/]);
  await waitForSheet(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await pressControls(page, ["Rim"]);
  await expect(getOption(page, "Rim")).toBeChecked();
});

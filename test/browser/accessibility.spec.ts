import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { openApp } from "../../scripts/browser/storedData";
import release from "../fixtures/stored-1.0.0.json";
import { getButton, pressControls, test, waitForSheet } from "./fixtures";

/** The names of the controls that lead to each view. */
const VIEWS = {
  Standard: ["Next preset"],
  Trainer: ["Next preset", "Next preset"],
  Polyrhythm: ["Polyrhythm"],
  Drift: ["Drift"],
  "the keypad": [/type a tempo/],
  "Match a recording": [/type a tempo/, "Match a recording"],
  "the Sound sheet": [/^Sound/],
  "a compound meter": [/^Meter/, "9/8"],
  "the Trainer sheet": ["Trainer"],
  "a choice sheet": [/^Subdivision/],
  Meter: [/^Meter/],
  Presets: ["Presets"],
  "the preset menu": ["Presets", "Options for Night Drive"],
  "the name sheet": ["Presets", "Save current"],
  Settings: ["Settings"],
  About: ["Settings", /^Tactwell/],
};

for (const theme of ["light", "dark"]) {
  for (const [view, controlNames] of Object.entries(VIEWS)) {
    test(`axe finds no serious violation on ${view}, ${theme}`, async ({
      page,
    }) => {
      await page.emulateMedia({ reducedMotion: "reduce" });
      // The corrupt swingPercent puts a notice on every screen.
      await openApp(page, {
        presets: release.presets,
        settings: { theme, swingPercent: 0 },
      });
      await pressControls(page, controlNames);
      if (await getButton(page, "Close").count()) await waitForSheet(page);

      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect(
        serious.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        ),
      ).toEqual([]);
    });
  }
}

import { expect } from "@playwright/test";

import {
  createPointer,
  getCenter,
  measureWheel,
  POINTER_TYPES,
} from "../../scripts/browser/pointers";
import { openApp, readStoredJson } from "../../scripts/browser/storedData";
import {
  dragBetween,
  getBackButton,
  getButton,
  getOption,
  startTrainer,
  test,
  waitForSheet,
} from "./fixtures";

const THREE_PRESETS = [
  { id: "1", name: "First", state: { bpm: 60 } },
  { id: "2", name: "Second", state: { bpm: 90 } },
  { id: "3", name: "Third", state: { bpm: 150 } },
];

test("1. Default start", async ({ page, waitForClicks }) => {
  await openApp(page);
  await page.getByTestId("play-button").click();

  const { timesMs, peaks } = await waitForClicks(5);
  expect(timesMs).toEqual([0, 500, 1000, 1500, 2000]);
  expect(peaks.map((peak) => peak > 1.2 * peaks[1])).toEqual([
    true,
    false,
    false,
    false,
    true,
  ]);
  await expect(page.getByTestId("preset-next")).toBeDisabled();
  await page.getByTestId("open-presets").click();
  await expect(page.getByText("No presets yet")).toBeVisible();
});

for (const pointerType of POINTER_TYPES) {
  test(`2. Decimal BPM (${pointerType})`, async ({ page }) => {
    await openApp(page, { settings: { decimalBpm: true } });
    await expect(page.getByTestId("bpm-value")).toHaveText("120.0");

    const getNotchPoint = await measureWheel(page);
    await dragBetween(
      await createPointer(page, pointerType),
      getNotchPoint(0),
      getNotchPoint(1),
    );
    await expect(page.getByTestId("bpm-value")).toHaveText("120.1");

    await page.getByTestId("open-settings").click();
    await page.getByTestId("setting-decimal").click();
    await getBackButton(page).click();
    await expect(page.getByTestId("bpm-value")).toHaveText("120");
  });
}

test("3. Tap tempo", async ({ page }) => {
  await openApp(page, { settings: { lastState: { bpm: 80 } } });
  const point = await getCenter(page.getByTestId("tap-button"));
  const client = await page.context().newCDPSession(page);

  // The events carry their own timestamps, so the machine's load cannot change the result.
  const startSeconds = Date.now() / 1000;
  for (let tapIndex = 0; tapIndex < 8; tapIndex++) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await client.send("Input.dispatchMouseEvent", {
        type,
        ...point,
        button: "left",
        clickCount: 1,
        timestamp: startSeconds + tapIndex * 0.5,
      });
    }
  }
  await expect(page.getByTestId("bpm-value")).toHaveText("120");
});

test("4. Accent cycle", async ({ page, waitForClicks }) => {
  await openApp(page);
  const cell = page.getByTestId("beat-cell-3");
  await cell.tap();
  await cell.tap();
  await expect(cell).toHaveAccessibleName("Beat 3, silent");

  await page.getByTestId("play-button").tap();
  await page.waitForFunction(() =>
    document.querySelector(
      "[data-testid=beat-cell-3] [data-testid=beat-light]",
    ),
  );
  expect((await waitForClicks(4)).timesMs).toEqual([0, 500, 1500, 2000]);
});

test("5. Custom meter", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Meter, 4/4").click();
  await getButton(page, "Increase beats per bar").click({ clickCount: 3 });
  await getOption(page, "8").click();
  await page.getByLabel("Grouping").fill("2+2+3");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Meter, 7/8")).toBeVisible();
  await expect(page.getByTestId(/^beat-cell-/)).toHaveCount(7);
  await expect(getButton(page, /starts a group/)).toHaveText(["1", "3", "5"]);
});

test("6. Tempo ramp", async ({ page, waitForClicks }) => {
  await openApp(page);
  await startTrainer(page, {
    "Start BPM": "100",
    "End BPM": "110",
    Step: "5",
    "Bars per step": "2",
  });

  const barTempos = [100, 100, 105, 105, 110, 110, 110];
  const { tempos } = await waitForClicks(4 * barTempos.length + 1);
  expect(tempos).toEqual(barTempos.flatMap((bpm) => [bpm, bpm, bpm, bpm]));
});

test("7. Trainer exit", async ({ page, waitForClicks }) => {
  await openApp(page);
  await startTrainer(page, {
    "Start BPM": "200",
    "End BPM": "100",
    Step: "50",
    "Bars per step": "3",
  });
  await expect(page.getByTestId("bpm-value")).toHaveText("150");
  await getButton(page, "Exit Trainer").click();

  await expect(getOption(page, "Standard")).toBeChecked();
  await expect(page.getByTestId("trainer-banner")).toBeHidden();
  expect((await waitForClicks(27)).tempos.slice(12)).toEqual(
    Array(14).fill(150),
  );
  await expect(page.getByTestId("bpm-value")).toHaveText("150");
});

test("8. Polyrhythm 3:4", async ({ page, waitForClicks }) => {
  await openApp(page);
  await getOption(page, "Polyrhythm").click();
  await page.getByTestId("play-button").click();

  const { timesMs, peaks } = await waitForClicks(7);
  expect(timesMs).toEqual([0, 375, 500, 750, 1000, 1125, 1500]);
  expect(peaks[0]).toBeGreaterThan(Math.max(...peaks.slice(1, 6)));
  await expect(page.getByTestId("playhead")).toBeVisible();
});

test("9. Drift graph", async ({ page, waitForClicks }) => {
  await openApp(page, { settings: { lastState: { bpm: 100 } } });
  await getOption(page, "Drift").click();
  await getButton(page, /^Drift amount/).click();
  await waitForSheet(page);
  await getOption(page, "10%").click();
  await page.getByTestId("play-button").click();
  await waitForClicks(52);

  const graph = page.getByTestId("drift-graph");
  await expect(graph.locator("text")).toHaveText(["100", "90", "110"]);
  const [targetY, minY, maxY] = await graph
    .locator("line")
    .evaluateAll((lines) => lines.map((line) => line.getCTM().f));
  const pointYs = await graph
    .locator("polyline")
    .evaluate((line) => Array.from(line.points, ({ y }) => y));
  expect(pointYs.filter((y) => y > minY || y < maxY)).toEqual([]);
  expect(Math.min(...pointYs)).toBeLessThan(targetY);
  expect(Math.max(...pointYs)).toBeGreaterThan(targetY);

  await page.getByTestId("play-button").click();
  await expect(page.getByTestId("drift-summary")).toHaveText(
    /Mean deviation[1-9]\.\d BPM.*Maximum deviation\d+\.\d BPM/,
  );
});

test("10. Preset save and card", async ({ page }) => {
  await openApp(page);
  await startTrainer(page, {
    "Start BPM": "140",
    "End BPM": "190",
    Step: "2",
    "Bars per step": "4",
  });
  await page.getByTestId("play-button").click();
  await page.getByTestId("open-presets").click();
  await getButton(page, "Save current").click();
  await expect(page.getByLabel("Name")).toBeFocused();
  await page.keyboard.type("Etude\n");
  await expect(page.getByTestId("preset-card")).toContainText(
    "140 → 190, +2 every 4 bars",
  );

  await getBackButton(page).click();
  await startTrainer(page, { "Start BPM": "60", Step: "5" });
  await page.getByTestId("play-button").click();
  await page.getByTestId("open-presets").click();
  await getButton(page, /^Load Etude/).click();
  await expect(page.getByTestId("trainer-banner")).toBeVisible();
  await expect(page.getByTestId("trainer-banner")).toContainText(
    "140 → 190 BPM+2 every 4 bars",
  );
});

for (const pointerType of POINTER_TYPES) {
  test(`11. Reorder, delete and undo (${pointerType})`, async ({ page }) => {
    await openApp(page, { presets: THREE_PRESETS });
    await page.getByTestId("open-presets").click();
    const pointer = await createPointer(page, pointerType);
    const names = page.getByTestId("preset-card-name");
    const handles = page.getByTestId("preset-handle");

    await dragBetween(
      pointer,
      await getCenter(handles.last()),
      await getCenter(handles.first()),
    );
    await expect(names).toHaveText(["Third", "First", "Second"]);

    const { y } = await getCenter(handles.first());
    await dragBetween(pointer, { x: 290, y }, { x: 90, y });
    await expect(names).toHaveText(["First", "Second"]);

    await getButton(page, "Undo").click();
    await expect.poll(() => readStoredJson(page, "presets")).toHaveLength(3);
    await page.reload();
    await page.getByTestId("open-presets").click();
    await expect(names).toHaveText(["Third", "First", "Second"]);
  });
}

test("12. Preset stepping", async ({ page }) => {
  await openApp(page, {
    presets: THREE_PRESETS,
    settings: { currentPresetId: "2" },
  });
  for (const { name, state } of [THREE_PRESETS[2], THREE_PRESETS[0]]) {
    await page.getByTestId("preset-next").click();
    await expect(page.getByTestId("preset-name")).toHaveText(name);
    await expect(page.getByTestId("bpm-value")).toHaveText(String(state.bpm));
  }
});

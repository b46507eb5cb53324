import { expect } from "@playwright/test";

import {
  createPointer,
  getCenter,
  POINTER_TYPES,
} from "../../scripts/browser/pointers";
import { openApp } from "../../scripts/browser/storedData";
import { dragBetween, pressControls, test, waitForSheet } from "./fixtures";

for (const type of POINTER_TYPES) {
  test(`Play starts when the ${type} lands, and its release does not stop`, async ({
    page,
    waitForClicks,
  }) => {
    await openApp(page);
    const pointer = await createPointer(page, type);
    await pointer.pressAt(await getCenter(page.getByTestId("play-button")));
    await expect(page.getByTestId("play-button")).toHaveAccessibleName("Stop");
    await pointer.release();
    expect((await waitForClicks(3)).tempos).toEqual([120, 120]);
  });

  test(`a ${type} drag sets the volume`, async ({ page }) => {
    await openApp(page);
    await pressControls(page, [/^Sound/]);
    await waitForSheet(page);
    const center = await getCenter(page.getByTestId("volume-slider"));
    await dragBetween(
      await createPointer(page, type),
      { ...center, x: 60 },
      center,
    );
    await expect(page.getByRole("slider", { name: "Volume" })).toHaveAttribute(
      "aria-valuenow",
      "50",
    );
  });

  test(`a ${type} drag turns a polyrhythm dial`, async ({ page }) => {
    await openApp(page, { settings: { lastState: { mode: "poly" } } });
    const { x, y } = await getCenter(page.getByTestId("voice-dial-a"));
    const pointer = await createPointer(page, type);
    await pointer.pressAt({ x: x + 29, y });
    for (let step = 1; step <= 12; step++) {
      const radians = (step * Math.PI) / 24;
      await pointer.moveTo({
        x: x + 29 * Math.cos(radians),
        y: y + 29 * Math.sin(radians),
      });
    }
    await pointer.release();
    await expect(page.getByText("BPM · 7:4")).toBeVisible();
  });
}

for (const key of ["Enter", "Space"]) {
  test(`${key} activates Play once`, async ({ page }) => {
    await openApp(page);
    for (const expectedName of ["Stop", "Play"]) {
      await page.getByTestId("play-button").press(key);
      await expect(page.getByTestId("play-button")).toHaveAccessibleName(
        expectedName,
      );
    }
  });
}

test("Tap counts a finger that lands while another is down", async ({
  page,
}) => {
  await openApp(page);
  const { x, y } = await getCenter(page.getByTestId("tap-button"));
  const client = await page.context().newCDPSession(page);
  const getFinger = (index: number) => ({
    id: index % 2,
    x: x + 20 * (index % 2),
    y,
  });
  const startSeconds = Date.now() / 1000;
  await page.waitForTimeout(3300);
  for (let index = 0; index < 8; index++) {
    const timestamp = startSeconds + 0.4 * index;
    const heldFingers = index === 0 ? [] : [getFinger(index - 1)];
    await client.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [...heldFingers, getFinger(index)],
      timestamp,
    });
    if (index > 0) {
      await client.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: heldFingers,
        timestamp: timestamp + 0.05,
      });
    }
  }
  await expect(page.getByTestId("bpm-value")).toHaveText("150");
});

test.describe("a held +", () => {
  async function holdAndRoll(page) {
    await openApp(page, { settings: { decimalBpm: true } });
    const { x, y } = await getCenter(page.getByTestId("bpm-up"));
    const pointer = await createPointer(page, "touch");
    const readBpm = async () =>
      Number(await page.getByTestId("bpm-value").textContent());
    await pointer.pressAt({ x, y });
    await pointer.moveTo({ x: x + 17, y });
    return { readBpm, slideAway: () => pointer.moveTo({ x: x - 150, y }) };
  }

  test("repeats after the finger has rolled", async ({ page }) => {
    const { readBpm } = await holdAndRoll(page);
    await expect.poll(readBpm).toBeGreaterThan(122);
  });

  test("stops once the finger has slid away", async ({ page }) => {
    const { readBpm, slideAway } = await holdAndRoll(page);
    await expect.poll(readBpm).toBeGreaterThan(120);
    await slideAway();
    await page.waitForTimeout(300);
    const expectedBpm = await readBpm();
    await page.waitForTimeout(600);
    expect(await readBpm()).toBe(expectedBpm);
  });
});

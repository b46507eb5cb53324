import { expect } from "@playwright/test";

import { createPointer, getCenter } from "../../scripts/browser/pointers";
import { openApp } from "../../scripts/browser/storedData";
import {
  dragBetween,
  getButton,
  getOption,
  test,
  waitForSheet,
} from "./fixtures";

/** What a keyboard leaves of a small phone. */
const SIZE_ABOVE_KEYBOARD = { width: 390, height: 300 };

const getHeading = (page) =>
  page.getByRole("heading", { name: "Tempo Trainer" });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getOption(page, "Trainer").click();
  await waitForSheet(page);
});

test("a sheet's fields stay in view when the keyboard takes its space", async ({
  page,
}) => {
  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);
  await expect(page.getByLabel("Bars per step")).toBeInViewport({ ratio: 1 });
});

test("a sheet that does not fit scrolls to its button", async ({ page }) => {
  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);
  await expect(getHeading(page)).toBeInViewport();
  await dragBetween(
    await createPointer(page, "touch"),
    { x: 8, y: 290 },
    { x: 8, y: 30 },
  );
  await expect(getButton(page, "Start")).toBeInViewport({ ratio: 1 });
});

test("a drag down closes a sheet", async ({ page }) => {
  const start = await getCenter(getHeading(page));
  await dragBetween(await createPointer(page, "touch"), start, {
    x: start.x,
    y: 830,
  });
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a tap outside closes a sheet", async ({ page }) => {
  await page.touchscreen.tap(195, 100);
  await expect(page.getByRole("dialog")).toBeHidden();
});

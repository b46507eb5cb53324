import { expect } from "@playwright/test";

import { recordAudio } from "../../scripts/browser/recordAudio";
import { openApp, readStoredJson } from "../../scripts/browser/storedData";
import { getButton, test } from "./fixtures";

test("the browser's wake lock is taken on Play and released on Stop", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const requestLock = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async (type) =>
      (window.sentinel = await requestLock(type));
  });
  const isReleased = () => page.evaluate(() => window.sentinel?.released);
  await openApp(page);

  await page.getByTestId("play-button").click();
  await expect(page.getByText("Screen stays on")).toBeVisible();
  expect(await isReleased()).toBe(false);

  await page.getByTestId("play-button").click();
  await expect(page.getByText("Screen stays on")).toBeHidden();
  expect(await isReleased()).toBe(true);
});

test("a refused wake lock does not disturb playback", async ({
  page,
  context,
  waitForClicks,
}) => {
  // Granting one permission denies all others.
  await context.grantPermissions(["geolocation"]);
  await openApp(page);
  await page.getByTestId("play-button").click();
  expect((await waitForClicks(3)).timesMs).toEqual([0, 500, 1000]);
  await expect(page.getByText("Screen stays on")).toBeHidden();
});

test("the System theme follows the device live", async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId("bpm-value")).toHaveCSS(
    "color",
    "rgb(22, 29, 28)",
  );
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(page.getByTestId("bpm-value")).toHaveCSS(
    "color",
    "rgb(221, 228, 225)",
  );
});

test("a corrupt record is reported on one launch only", async ({ page }) => {
  await openApp(page, { settings: '{"theme":' });
  await expect(page.getByTestId("notice")).toContainText("damaged");
  expect(await readStoredJson(page, "settings")).toMatchObject({
    lastState: { bpm: 120 },
  });
  await openApp(page);
  await expect(page.getByTestId("notice")).toBeHidden();
});

test("a suspended output stops playback, and the next Play works", async ({
  page,
}) => {
  await recordAudio(page);
  await openApp(page);
  await getButton(page, "Play").click();
  await expect(page.getByTestId("beat-light")).toBeVisible();
  await page.evaluate(() => window.recordedContext.suspend());

  await getButton(page, "Play").click();
  await expect(page.getByTestId("beat-light")).toBeVisible();
});

test("a failed start shows an error, and the next Play works", async ({
  page,
  errors,
}) => {
  await openApp(page);
  await page.evaluate(() => {
    AudioWorklet.prototype.addModule = () =>
      Promise.reject(new Error("No output"));
  });
  await getButton(page, "Play").click();
  await expect(page.getByTestId("notice")).toContainText("Couldn’t start");

  await page.evaluate(() => delete AudioWorklet.prototype.addModule);
  await getButton(page, "Play").click();
  await expect(page.getByTestId("beat-light")).toBeVisible();
  expect(errors.splice(0)).toEqual([expect.stringContaining("No output")]);
});

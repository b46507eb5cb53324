import { expect } from "@playwright/test";

import {
  createPointer,
  getCenter,
  POINTER_TYPES,
} from "../../scripts/browser/pointers";
import { openApp, readStoredJson } from "../../scripts/browser/storedData";
import { dragBetween, getButton, pressControls, test } from "./fixtures";

const NAMES = Array.from({ length: 60 }, (_, index) => `Song ${index}`);

const getHandleCenter = (page, index: number) =>
  getCenter(page.getByTestId("preset-handle").nth(index));

function pollStoredNames(page) {
  return expect.poll(async () =>
    (await readStoredJson(page, "presets")).map(({ name }) => name),
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { presets: NAMES.map((name) => ({ name })) });
  await page.getByTestId("open-presets").click();
});

for (const pointerType of POINTER_TYPES) {
  test.describe(pointerType, () => {
    test("a drag held at the edge scrolls to the end of the list", async ({
      page,
    }) => {
      const pointer = await createPointer(page, pointerType);
      const start = await getHandleCenter(page, 0);
      await pointer.pressAt(start);
      for (const y of [200, 500, 800]) await pointer.moveTo({ x: start.x, y });
      await expect(page.getByText("Song 59")).toBeInViewport({
        timeout: 60_000,
      });
      await page.waitForFunction(() => {
        const list = document.querySelector("[data-testid=preset-list] > div");
        return list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      });
      await pointer.release();
      await pollStoredNames(page).toEqual([...NAMES.slice(1), NAMES[0]]);
    });

    test("a drag works after a swipe has deleted a card", async ({ page }) => {
      const pointer = await createPointer(page, pointerType);
      const { y } = await getHandleCenter(page, 0);
      await dragBetween(pointer, { x: 290, y }, { x: 90, y });
      await pollStoredNames(page).toEqual(NAMES.slice(1));
      await dragBetween(
        pointer,
        await getHandleCenter(page, 0),
        await getHandleCenter(page, 1),
      );
      await pollStoredNames(page).toEqual([
        NAMES[2],
        NAMES[1],
        ...NAMES.slice(3),
      ]);
    });

    test("an abandoned swipe neither deletes nor loads", async ({ page }) => {
      const pointer = await createPointer(page, pointerType);
      const { x, y } = await getHandleCenter(page, 0);
      await dragBetween(pointer, { x: 290, y }, { x: 260, y });
      await expect.poll(() => getHandleCenter(page, 0)).toEqual({ x, y });
      await expect(page.getByTestId("preset-card-name").first()).toHaveText(
        "Song 0",
      );
    });
  });
}

test("a card can be loaded after a cancelled swipe", async ({ page }) => {
  const { x, y } = await getHandleCenter(page, 0);
  const client = await page.context().newCDPSession(page);
  for (const [type, touchX] of [
    ["touchStart", 290],
    ["touchMove", 260],
    ["touchMove", 250],
    ["touchMove", 240],
  ]) {
    await client.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: touchX, y }],
    });
  }
  await client.send("Input.dispatchTouchEvent", {
    type: "touchCancel",
    touchPoints: [],
  });
  await expect.poll(() => getHandleCenter(page, 0)).toEqual({ x, y });
  await page.touchscreen.tap(200, y);
  await expect(page.getByTestId("preset-name")).toHaveText("Song 0");
});

test("a vertical touch on a card scrolls the list", async ({ page }) => {
  await getHandleCenter(page, 0);
  await dragBetween(
    await createPointer(page, "touch"),
    { x: 200, y: 630 },
    { x: 200, y: 200 },
  );
  await expect(page.getByText("Song 0", { exact: true })).not.toBeInViewport();
  await pollStoredNames(page).toEqual(NAMES);
});

test("a new preset is scrolled into view", async ({ page }) => {
  await page.getByRole("button", { name: "Save current" }).click();
  await expect(page.getByLabel("Name")).toBeFocused();
  await page.keyboard.type("Encore\n");
  await expect(
    page.getByRole("button", { name: /^Load Encore/ }),
  ).toBeInViewport();
});

test("a drag that starts in the margin scrolls instead of reordering", async ({
  page,
}) => {
  await getHandleCenter(page, 0);
  await dragBetween(
    await createPointer(page, "touch"),
    { x: 6, y: 560 },
    { x: 6, y: 200 },
  );
  await expect(page.getByText("Song 0")).not.toBeInViewport();
  await pollStoredNames(page).toEqual(NAMES);
});

for (const index of [0, 30, 59]) {
  test(`the list opens at the current preset, index ${index}`, async ({
    page,
  }) => {
    await openApp(page, {
      presets: NAMES.map((id) => ({ id, name: `${id} `.padEnd(40, "W") })),
      settings: { currentPresetId: NAMES[index] },
    });
    await page.getByTestId("open-presets").click();
    await expect(getButton(page, /current$/).first()).toBeInViewport({
      ratio: 1,
    });
    await expect(getButton(page, /current$/).first()).toContainText(
      NAMES[index],
    );
  });
}

test("a new preset that makes the rows taller is shown", async ({ page }) => {
  await pressControls(page, ["Save current"]);
  await page.getByLabel("Name", { exact: true }).fill("W".repeat(40));
  await pressControls(page, ["Save"]);
  await page.waitForTimeout(1000);
  await expect(getButton(page, /^Load WWW/)).toBeInViewport({ ratio: 1 });
});

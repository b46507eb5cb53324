import { expect } from "@playwright/test";

import { openApp } from "../../scripts/browser/storedData";
import { test } from "./fixtures";

test("the preview stops, and says so, when a second tab opens", async ({
  page,
  context,
}) => {
  await openApp(page);
  await openApp(await context.newPage());
  await expect(page.getByText(/open in another tab/)).toBeVisible();
});

import type { Locator, Page } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  pressAt(point: Point): Promise<unknown>;
  moveTo(point: Point): Promise<unknown>;
  release(): Promise<unknown>;
}

export const POINTER_TYPES = ["mouse", "touch"] as const;

export async function createPointer(
  page: Page,
  type: (typeof POINTER_TYPES)[number],
): Promise<Pointer> {
  if (type === "mouse") {
    return {
      pressAt: ({ x, y }) =>
        page.mouse.move(x, y).then(() => page.mouse.down()),
      moveTo: ({ x, y }) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const client = await page.context().newCDPSession(page);
  return {
    pressAt: (point) =>
      client.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [point],
      }),
    moveTo: (point) =>
      client.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [point],
      }),
    release: () =>
      client.send("Input.dispatchTouchEvent", {
        type: "touchEnd",
        touchPoints: [],
      }),
  };
}

/** Waits until the element has stopped moving. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Returns the function that maps a notch, counted clockwise from the top, to its point on the ring. */
export async function measureWheel(page: Page) {
  const wheel = page.getByTestId("bpm-wheel");
  const center = await getCenter(wheel);
  const radius =
    0.44 * (await wheel.evaluate((element) => element.clientWidth));
  return (notchIndex: number): Point => {
    const radians = (2 * Math.PI * notchIndex) / 40;
    return {
      x: center.x + radius * Math.sin(radians),
      y: center.y - radius * Math.cos(radians),
    };
  };
}

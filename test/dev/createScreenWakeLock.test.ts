import { setImmediate as flushPromises } from "node:timers/promises";

import { createScreenWakeLock } from "../../dev/createScreenWakeLock";

class FakeSentinel extends EventTarget {
  released = false;

  async release() {
    this.released = true;
    this.dispatchEvent(new Event("release"));
  }
}

function createFixture() {
  const requests = [];
  const wakeLock = {
    request: () =>
      new Promise((resolve, reject) => requests.push({ resolve, reject })),
  };
  const keepAwake = createScreenWakeLock(wakeLock);
  const onChange = jest.fn();
  keepAwake.subscribe(onChange);
  return {
    onChange,
    async setKeepAwake(on: boolean) {
      keepAwake.set(on);
      await flushPromises();
    },
    async grantRequest() {
      const sentinel = new FakeSentinel();
      requests.shift().resolve(sentinel);
      await flushPromises();
      return sentinel;
    },
    refuseRequest: () => requests.shift().reject(new Error("NotAllowedError")),
  };
}

test("releases a lock that is granted after Stop", async () => {
  const { setKeepAwake, grantRequest, onChange } = createFixture();
  await setKeepAwake(true);
  await setKeepAwake(false);
  const sentinel = await grantRequest();
  expect(sentinel.released).toBe(true);
  expect(onChange).toHaveBeenLastCalledWith(false);
});

test("reports a release by the browser", async () => {
  const { setKeepAwake, grantRequest, onChange } = createFixture();
  await setKeepAwake(true);
  await (await grantRequest()).release();
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test("requests again after a refusal", async () => {
  const { setKeepAwake, grantRequest, refuseRequest, onChange } =
    createFixture();
  await setKeepAwake(true);
  refuseRequest();
  await setKeepAwake(true);
  await grantRequest();
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTimers,
  fillField,
  getBpmValue,
  goBack,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  selectOption,
} from "../support/appDriver";
import { takeLoggedLines } from "../support/consoleLog";
import { createServices } from "../support/createServices";

const PRESETS = [
  { id: "a", name: "Ballad", state: { bpm: 60 } },
  { id: "b", name: "Night Drive", state: { bpm: 127.3 } },
  { id: "c", name: "Waltz", state: { bpm: 150, meterNum: 3 } },
];

const launchWithPresets = () => launchApp({ presets: PRESETS });
const getCardNames = () =>
  screen
    .queryAllByTestId("preset-card-name")
    .map((name) => name.props.children);

async function openList(presets: unknown[] = PRESETS) {
  const app = await launchApp({ presets });
  await pressTestId("open-presets");
  return app;
}

async function chooseMenuItem(presetName: string, item: string | RegExp) {
  await pressButton(`Options for ${presetName}`);
  await pressButton(item);
}

async function saveCurrent(name: string) {
  await pressButton("Save current");
  fillField("Name", name);
  await pressButton("Save");
}

describe("saving", () => {
  test("puts the preset last and makes it current", async () => {
    await openList();
    await saveCurrent("Encore");
    await goBack();
    expect(screen.getByRole("button", { name: /Encore/ })).toHaveTextContent(
      "Encore4 of 4",
    );
  });

  test("keeps the name exactly as typed", async () => {
    const name = 'E\u0301tude <b>"練習"</b> 🥁';
    const { restartApp } = await openList([]);
    await saveCurrent(name);
    await restartApp();
    expect(screen.getByTestId("preset-name").props.children).toBe(name);
  });

  test("keeps a typed name when the sheet is dismissed", async () => {
    await openList();
    await pressButton("Save current");
    fillField("Name", "Encore");
    await pressButton("Close");
    await pressButton("Save current");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Encore");
  });

  test("refuses a name that is taken", async () => {
    const { storage } = await openList();
    await saveCurrent(" Waltz ");
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Another preset has this name",
    );
    expect(storage.readJson("presets")).toMatchObject(PRESETS);
  });

  test("refuses the 1,001st preset", async () => {
    await openList(
      Array.from({ length: 1000 }, (_, index) => ({ name: `Song ${index}` })),
    );
    await pressButton("Save current");
    expect(screen.getByRole("alert")).toHaveTextContent(/up to 1,000 presets/);
    expect(screen.queryByLabelText("Name")).toBeNull();
  });

  test("is disabled until a failed read is retried", async () => {
    const services = createServices({ presets: PRESETS });
    services.storage.unreadableKeys.add("presets");
    await renderApp(services);
    takeLoggedLines();
    await pressTestId("open-presets");
    expect(screen.getByRole("button", { name: "Save current" })).toBeDisabled();

    services.storage.unreadableKeys.clear();
    await pressButton("Retry");
    expect(screen.getByRole("button", { name: "Save current" })).toBeEnabled();
  });
});

describe("the card menu", () => {
  test("renames", async () => {
    await openList();
    await chooseMenuItem("Ballad", "Rename");
    fillField("Name", "Intro");
    await pressButton("Save");
    expect(getCardNames()).toEqual(["Intro", "Night Drive", "Waltz"]);
  });

  test.each([
    ["Move up", ["Night Drive", "Ballad", "Waltz"]],
    ["Move down", ["Ballad", "Waltz", "Night Drive"]],
    ["Delete", ["Ballad", "Waltz"]],
  ])("offers %s without a gesture", async (item, expectedNames) => {
    await openList();
    await chooseMenuItem("Night Drive", item);
    expect(getCardNames()).toEqual(expectedNames);
  });

  test.each([
    ["Waltz", "Move to top", ["Waltz", "Ballad", "Night Drive"]],
    ["Ballad", "Move to bottom", ["Night Drive", "Waltz", "Ballad"]],
  ])("of %s offers %s", async (name, item, expectedNames) => {
    await openList();
    await chooseMenuItem(name, item);
    expect(getCardNames()).toEqual(expectedNames);
  });

  test.each([
    ["Overwrite", 120],
    ["Cancel", 60],
  ])(
    "asks before overwriting: %s stores %i BPM",
    async (answer, expectedBpm) => {
      const { storage } = await openList();
      await chooseMenuItem("Ballad", /^Overwrite/);
      await pressButton(answer);
      expect(storage.readJson("presets")[0].state.bpm).toBe(expectedBpm);
    },
  );
});

describe("deleting", () => {
  test("Undo on another screen restores the preset as current", async () => {
    await launchWithPresets();
    await pressTestId("preset-next");
    await pressTestId("open-presets");
    await chooseMenuItem("Ballad", "Delete");
    await goBack();
    expect(getBpmValue()).toHaveTextContent("60");
    await pressButton("Undo");
    expect(screen.getByTestId("preset-name")).toHaveTextContent("Ballad");
  });

  test("Undo is offered for 5 s", async () => {
    await openList();
    await chooseMenuItem("Ballad", "Delete");
    await advanceTimers(4999);
    expect(screen.getByTestId("notice")).toHaveTextContent(/Deleted “Ballad”/);
    await advanceTimers(1);
    expect(screen.queryByTestId("notice")).toBeNull();
  });

  test("the name stays taken while Undo is offered", async () => {
    await openList();
    await chooseMenuItem("Ballad", "Delete");
    await saveCurrent("Ballad");
    expect(screen.getByText(/just deleted keeps this name/)).toBeOnTheScreen();
  });
});

describe("the preset bar", () => {
  test("opens the list from the name", async () => {
    await launchWithPresets();
    await pressTestId("preset-name");
    expect(getCardNames()).toHaveLength(3);
  });
  test("Previous loads the last preset when none is current", async () => {
    await launchWithPresets();
    await pressTestId("preset-previous");
    expect(getBpmValue()).toHaveTextContent("150");
  });

  test("a loaded preset is announced", async () => {
    await launchWithPresets();
    await pressTestId("preset-previous");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Waltz, preset 3",
    );
  });

  test("a preset starts on the next bar during playback", async () => {
    const { advancePlayback, getClickIntervalsMs } = await launchWithPresets();
    await pressButton("Play");
    await advancePlayback(700);
    await pressTestId("preset-next");
    await advancePlayback(2500);
    expect(getClickIntervalsMs()).toEqual([500, 500, 500, 500, 1000]);
  });

  test("an edit is marked", async () => {
    await launchWithPresets();
    await pressTestId("preset-next");
    await pressTestId("bpm-up");
    expect(screen.getByText("1 of 3 · edited")).toBeOnTheScreen();
  });

  test("an edit is not saved into the preset", async () => {
    const { storage } = await launchWithPresets();
    await pressTestId("preset-next");
    await pressTestId("bpm-up");
    expect(storage.readJson("presets")).toMatchObject(PRESETS);
  });

  test("visiting another mode is no edit", async () => {
    await launchWithPresets();
    await pressTestId("preset-next");
    await selectOption("Polyrhythm");
    await selectOption("Standard");
    expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  });
});

describe("a preset with tenths while decimals are off", () => {
  async function loadNightDrive() {
    const app = await openList();
    await pressButton(/^Load Night Drive/);
    return app;
  }

  async function overwriteNightDrive() {
    await pressTestId("open-presets");
    await chooseMenuItem("Night Drive", /^Overwrite/);
    await pressButton("Overwrite");
  }

  test("plays rounded without counting as edited", async () => {
    await loadNightDrive();
    expect(getBpmValue()).toHaveTextContent("127");
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test("is saved under a new name with its tenths", async () => {
    const { storage } = await loadNightDrive();
    await pressTestId("open-presets");
    await saveCurrent("Copy");
    expect(storage.readJson("presets").at(-1).state.bpm).toBe(127.3);
  });

  test("is overwritten with 127 once the user has set the tempo back to it", async () => {
    const { storage, restartApp } = await loadNightDrive();
    await pressTestId("bpm-up");
    await pressTestId("bpm-down");
    await restartApp();
    await overwriteNightDrive();
    expect(storage.readJson("presets")[1].state.bpm).toBe(127);
  });

  test("is restored in one tap", async () => {
    await loadNightDrive();
    await pressButton("Saved as 127.3 · Turn on decimals");
    expect(getBpmValue()).toHaveTextContent("127.3");
  });

  test.each([
    ["an accent", "beat-cell-2", 127.3],
    ["the tempo", "bpm-up", 128],
  ])(
    "overwriting after an edit to %s (%s) stores %d BPM",
    async (_name, testId, expectedBpm) => {
      const { storage } = await loadNightDrive();
      await pressTestId(testId);
      await overwriteNightDrive();
      expect(storage.readJson("presets")[1].state.bpm).toBe(expectedBpm);
    },
  );
});

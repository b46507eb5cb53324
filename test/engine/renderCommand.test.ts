import { spawnSync } from "node:child_process";
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { renderAudio } from "../../scripts/audio/renderAudio";
import { parseScenario } from "../../scripts/render/parseScenario";

function runCommand(scenarioText: string) {
  const directory = mkdtempSync(path.join(tmpdir(), "tactwell-render-"));
  const scenarioPath = path.join(directory, "scenario.json");
  const wavPath = path.join(directory, "out.wav");
  writeFileSync(scenarioPath, scenarioText);
  const result = spawnSync(
    process.execPath,
    ["--import=tsx", "scripts/render/main.ts", scenarioPath, wavPath],
    { encoding: "utf8" },
  );
  const wav = existsSync(wavPath) ? readFileSync(wavPath) : null;
  rmSync(directory, { recursive: true });
  return { ...result, wav };
}

describe("the command", () => {
  test("prints one JSON line for each event, also for a file with a byte order mark", () => {
    const { stdout, status } = runCommand(
      '\ufeff{"seconds":0.2,"state":{"bpm":127.3,"decimalBpm":true}}',
    );
    expect(stdout).toBe(
      '{"type":"beat","bar":1,"beat":1,"sub":0,"accent":"strong","voice":"a","bpm":127.3,"tMs":100}\n',
    );
    expect(status).toBe(0);
  });

  test("writes a float WAV of the full length, even if the output closes early", async () => {
    const trainer = { endBpm: 120, barsPerStep: 1, endBehaviour: "stop" };
    const scenario = {
      seconds: 45,
      sampleRate: 8000,
      state: { mode: "trainer", trainer },
    };
    const wav = runCommand(JSON.stringify(scenario)).wav!;
    const { samples } = await renderAudio(scenario);

    expect({
      riffBytes: wav.readUInt32LE(4),
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRate: wav.readUInt32LE(24),
    }).toEqual({
      riffBytes: wav.length - 8,
      format: 3,
      channelCount: 1,
      sampleRate: 8000,
    });
    expect(
      wav.subarray(wav.indexOf("data") + 8).equals(Buffer.from(samples.buffer)),
    ).toBe(true);
  });

  test.each([
    ['{"seconds":\n oops', /^render: .* is not valid JSON: .*\n$/],
    [
      '{"seconds":1e9}',
      /^render: a WAV file holds at most 22369 seconds at 48000 Hz\n$/,
    ],
  ])("refuses %j in one line and writes nothing", (text, message) => {
    expect(runCommand(text)).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringMatching(message),
      wav: null,
    });
  });
});

describe("a scenario", () => {
  test.each([
    [[], "scenario: expected a JSON object"],
    [{}, "scenario.seconds: missing field"],
    [{ seconds: 1, samplerate: 8000 }, "scenario.samplerate: unknown field"],
    [{ seconds: 1, sampleRate: 100 }, /^scenario.sampleRate: .*8000/],
    [{ seconds: 1, state: { bpm: 401 } }, /^scenario.state.bpm: .*400/],
    [
      { seconds: 1, state: { poly: { c: 2 } } },
      "scenario.state.poly.c: unknown field",
    ],
    [
      { seconds: 1, updates: [{ atMs: 5, state: { meterNum: 1e9 } }] },
      /^scenario.updates.0.state.meterNum: .*32/,
    ],
    [
      { seconds: 1, updates: [{ atMs: 5, state: { accents: ["strong"] } }] },
      "accents.length must equal meterNum",
    ],
  ])("%j is refused with its cause", (input, message) => {
    expect(() => parseScenario(input)).toThrow(message);
  });

  test("resizes the accents when an update changes meterNum alone", () => {
    const { updates } = parseScenario({
      seconds: 1,
      state: { accents: ["normal", "silent"], grouping: [1, 1] },
      updates: [{ atMs: 5, state: { meterNum: 3 } }],
    });
    expect(updates[0].state).toMatchObject({
      accents: ["normal", "silent", "normal"],
      grouping: null,
    });
  });

  test("lays each update over the state before it in time", () => {
    const { updates } = parseScenario({
      seconds: 1,
      updates: [
        { atMs: 9, state: { poly: { b: 7 } } },
        { atMs: 5, state: { bpm: 90, poly: { a: 5 } } },
      ],
    });
    expect(updates[1]).toMatchObject({
      atMs: 9,
      state: { bpm: 90, poly: { a: 5, b: 7 } },
    });
  });
});

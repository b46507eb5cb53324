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

/** `script` is a Bash script in which `render`, `$scenario` and `$wav` are defined. */
function runCommand(
  scenarioText: string,
  script = 'render "$scenario" "$wav"',
) {
  const directory = mkdtempSync(path.join(tmpdir(), "tactwell-render-"));
  const scenarioPath = path.join(directory, "scenario.json");
  const wavPath = path.join(directory, "out.wav");
  writeFileSync(scenarioPath, scenarioText);
  const result = spawnSync(
    "bash",
    [
      "-o",
      "pipefail",
      "-c",
      `render() { node --import=tsx scripts/render/main.ts "$@"; }; ${script}`,
    ],
    {
      encoding: "utf8",
      env: { ...process.env, scenario: scenarioPath, wav: wavPath },
    },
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
      '{"type":"beat","bar":1,"beat":1,"sub":0,"accent":"strong","voice":"a","bpm":127.3,"tMs":100,"startsBeat":true,"remainingBeatCount":4}\n',
    );
    expect(status).toBe(0);
  });

  test.each([
    'render "$scenario" "$scenario"',
    'ln -s "$scenario" "$wav"; render "$scenario" "$wav"',
  ])("never overwrites its scenario: %s", (script) => {
    expect(
      runCommand('{"seconds":1}', `${script}; cat "$scenario"`),
    ).toMatchObject({
      stdout: '{"seconds":1}',
      stderr: expect.stringContaining("is the scenario file"),
    });
  });

  test("ends quietly, with the whole WAV, when its reader closes the pipe", () => {
    const { status, stderr, wav } = runCommand(
      '{"seconds":600,"sampleRate":8000,"state":{"bpm":400}}',
      'render "$scenario" "$wav" | head -1',
    );
    expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
    expect(wav!.readUInt32LE(4)).toBe(wav!.length - 8);
  });

  test("leaves no WAV after a failed write", () => {
    expect(
      runCommand('{"seconds":60}', 'ulimit -f 1000; render "$scenario" "$wav"'),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^render: EFBIG.*\n$/),
      wav: null,
    });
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

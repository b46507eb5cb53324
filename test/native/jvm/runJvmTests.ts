/** The arguments are the `java` command that jvm-bridge.sh has prepared. */

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";

import { OfflineHost } from "../../../dev/engine/OfflineHost";
import {
  decodeEvents,
  encodeState,
} from "../../../modules/click-engine/src/codec";
import { parsePlaybackState } from "../../../modules/click-engine/src/parsePlaybackState";

const KOTLIN_SIGNAL_NAMES = {
  stop: "STOP",
  interrupted: "INTERRUPTED",
  outputDisconnected: "OUTPUT_DISCONNECTED",
};

type Command =
  | ["start" | "update", number[]]
  | ["signal", keyof typeof KOTLIN_SIGNAL_NAMES]
  | ["advance", number];

function encodeFields(fields: object, header: object = {}) {
  const defaultHeader = {
    runId: 1,
    revision: 0,
    loadCount: 0,
    driftSeed: 7,
    nudgeCount: 0,
    firstStepIndex: 0,
  };
  return encodeState(parsePlaybackState(fields), {
    ...defaultHeader,
    ...header,
  });
}

const TRAINER = {
  startBpm: 200,
  endBpm: 260,
  step: 30,
  barsPerStep: 1,
  endBehaviour: "stop",
};

const SCENARIO: Command[] = [
  [
    "start",
    encodeFields({
      bpm: 127.3,
      decimalBpm: true,
      subdivision: "swing",
      countIn: true,
    }),
  ],
  ["advance", 4030],
  ["update", encodeFields({ bpm: 90 }, { revision: 1 })],
  ["advance", 3000],
  ["signal", "outputDisconnected"],
  ["advance", 3000],
  ["update", encodeFields({ mode: "poly" }, { revision: 2, loadCount: 1 })],
  ["advance", 8000],
  ["signal", "stop"],
  ["start", encodeFields({ mode: "trainer", trainer: TRAINER }, { runId: 2 })],
  ["advance", 5000],
  ["start", encodeFields({ mode: "drift" }, { runId: 3 })],
  ["advance", 20_200],
  ["signal", "interrupted"],
];

function runKotlinMain(className: string, mainArguments: string[], input = "") {
  const [java, ...javaArguments] = process.argv.slice(2);
  return execFileSync(
    java,
    [
      ...javaArguments,
      `app.tactwell.clickengine.${className}`,
      ...mainArguments,
    ],
    { input, encoding: "utf8" },
  );
}

function replayOnJvm() {
  const lines = SCENARIO.map(
    ([name, argument]) =>
      `${name} ${name === "signal" ? KOTLIN_SIGNAL_NAMES[argument] : argument}`,
  );
  return runKotlinMain("ReplayKt", [], lines.join("\n")).split(",").map(Number);
}

function replayOnWasm() {
  const host = new OfflineHost({ sampleRate: 48_000 });
  const eventValues: number[] = [];
  host.onEvents((values) => eventValues.push(...values));
  for (const [name, argument] of SCENARIO) {
    if (name === "advance") host.advanceTo(host.nowMs + argument);
    else if (name === "signal") host.sendSignal(argument);
    else void host[name](argument);
  }
  return eventValues;
}

/** The hosts poll at different times, which changes the rounding error of `ageMs`. */
function decodeForComparison(eventValues: number[]) {
  return decodeEvents(eventValues, 0).map(({ event, ...header }) => ({
    ...header,
    ...event,
    ageMs: event.type === "beat" ? event.ageMs.toFixed(3) : null,
  }));
}

process.stdout.write(runKotlinMain("PlayerTestKt", [encodeFields({}).join()]));

const jvmEvents = decodeForComparison(replayOnJvm());
assert.deepEqual(jvmEvents, decodeForComparison(replayOnWasm()));
assert.deepEqual(
  new Set(jvmEvents.map(({ type }) => type)),
  new Set(["beat", "barComplete", "stopped", "interrupted"]),
);
console.log(
  `${jvmEvents.length} events are the same on the JVM and in WebAssembly`,
);

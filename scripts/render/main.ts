import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { EngineEvent } from "../../src/core/services/ClickEngine";
import { parseScenario, type Scenario } from "./parseScenario";
import { countFrames, renderScenario } from "./renderScenario";
import { writeWav } from "./writeWav";

/** npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD. */
function resolveArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", argument);
}

function readJson(filePath: string): unknown {
  // TextDecoder drops the byte order mark that Windows editors write.
  const text = new TextDecoder().decode(readFileSync(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `${filePath} is not valid JSON: ${(error as Error).message}`,
      { cause: error },
    );
  }
}

/** Also true for two links to one file. */
function isSameFile(existingPath: string, otherPath: string): boolean {
  const existing = statSync(existingPath, { bigint: true });
  const other = statSync(otherPath, { bigint: true, throwIfNoEntry: false });
  return existing.dev === other?.dev && existing.ino === other.ino;
}

function formatEvent(event: EngineEvent): string {
  const json = JSON.stringify(event, (key, value: unknown) =>
    value === null || key === "ageMs" ? undefined : value,
  );
  return `${json}\n`;
}

async function printEvents(scenario: Scenario): Promise<void> {
  async function* formatChunks() {
    for await (const { events } of renderScenario(scenario)) {
      yield events.map(formatEvent).join("");
    }
  }

  try {
    await pipeline(formatChunks, process.stdout);
  } catch (error) {
    // A reader such as `head` closes the pipe once it has enough.
    if ((error as NodeJS.ErrnoException).code !== "EPIPE") throw error;
  }
}

async function renderFile([
  scenarioPath,
  wavPath,
  ...extra
]: string[]): Promise<void> {
  if (!scenarioPath || !wavPath || extra.length > 0) {
    throw new Error("usage: npm run -s render -- scenario.json out.wav");
  }
  const scenario = parseScenario(readJson(scenarioPath));
  if (isSameFile(scenarioPath, wavPath)) {
    throw new Error(`the output ${wavPath} is the scenario file`);
  }
  // Two passes, so that the WAV does not depend on the reader of the events.
  await writeWav(
    wavPath,
    scenario.sampleRate,
    countFrames(scenario),
    renderScenario(scenario),
  );
  await printEvents(scenario);
}

renderFile(process.argv.slice(2).map(resolveArgument)).catch((error: Error) => {
  console.error(`render: ${error.message.replace(/\s+/g, " ")}`);
  process.exitCode = 1;
});

import { readFileSync } from "node:fs";
import path from "node:path";

import type { EngineEvent } from "../../src/core/services/ClickEngine";
import { parseScenario } from "./parseScenario";
import { renderScenario } from "./renderScenario";
import { WavWriter } from "./WavWriter";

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

function printEvent(event: EngineEvent): void {
  console.log(
    JSON.stringify(event, (key, value: unknown) =>
      value === null || key === "ageMs" ? undefined : value,
    ),
  );
}

async function renderFile([
  scenarioPath,
  wavPath,
  ...extra
]: string[]): Promise<void> {
  if (!scenarioPath || !wavPath || extra.length > 0) {
    throw new Error("usage: npm run -s render -- scenario.json out.wav");
  }
  const scenario = parseScenario(readJson(resolveArgument(scenarioPath)));
  const { seconds, sampleRate } = scenario;
  const writer = new WavWriter(
    resolveArgument(wavPath),
    sampleRate,
    Math.round(seconds * sampleRate),
  );
  await renderScenario(scenario, {
    onBlock: (block) => writer.appendBlock(block),
    onEvent: printEvent,
  });
  writer.close();
}

renderFile(process.argv.slice(2)).catch((error: Error) => {
  console.error(`render: ${error.message.replace(/\s+/g, " ")}`);
  process.exitCode = 1;
});

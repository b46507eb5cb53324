import type { OfflineHostOptions } from "../../dev/engine/OfflineHost";
import { OfflineHost } from "../../dev/engine/OfflineHost";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import type { EngineEvent } from "../../src/core/services/ClickEngine";
import type { Scenario } from "./parseScenario";

interface RenderListeners extends Pick<OfflineHostOptions, "onBlock"> {
  onEvent?: (event: EngineEvent) => void;
}

/** Blocks are contiguous from frame 0. They end early if the core closes the output. */
export async function renderScenario(
  scenario: Scenario,
  { onBlock, onEvent }: RenderListeners,
): Promise<void> {
  const { sampleRate, blockFrames, driftSeed } = scenario;
  const endMs = scenario.seconds * 1000;
  const host = new OfflineHost({ sampleRate, blockFrames, onBlock });
  const engine = createClickEngine(host, {
    getUptimeMs: () => host.nowMs,
    createDriftSeed: driftSeed === undefined ? undefined : () => driftSeed,
  });
  engine.subscribe((event) => {
    // A tick just past the end counts as rendered, from its filter's first tap.
    if (!("tMs" in event) || event.tMs < endMs) onEvent?.(event);
  });

  await engine.start(scenario.state);
  for (const { atMs, load, state } of scenario.updates) {
    if (atMs >= endMs) break;
    host.advanceTo(atMs);
    await engine.update(state, { isLoad: load });
  }
  host.advanceTo(endMs);
}

import { OfflineHost } from "../../dev/engine/OfflineHost";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import type { EngineEvent } from "../../src/core/services/ClickEngine";
import type { Scenario } from "./parseScenario";

export interface RenderedChunk {
  samples: Float32Array;
  startFrame: number;
  events: EngineEvent[];
}

export function countFrames({ seconds, sampleRate }: Scenario): number {
  return Math.round(seconds * sampleRate);
}

/** Renders one second at a time, as the consumer asks for it. */
export async function* renderScenario(
  scenario: Scenario,
): AsyncGenerator<RenderedChunk> {
  const { sampleRate, blockFrames, driftSeed } = scenario;
  const frameCount = countFrames(scenario);
  const updates = [...scenario.updates];
  const events: EngineEvent[] = [];
  let samples = new Float32Array();
  let startFrame = 0;

  const host = new OfflineHost({
    sampleRate,
    blockFrames,
    onBlock: (block, frame) => samples.set(block, frame - startFrame),
  });
  const engine = createClickEngine(host, {
    getUptimeMs: () => host.nowMs,
    createDriftSeed: () => driftSeed,
  });
  engine.subscribe((event) => {
    // A tick just past the end counts as rendered, from its filter's first tap.
    if (!("tMs" in event) || event.tMs < scenario.seconds * 1000)
      events.push(event);
  });

  await engine.start(scenario.state);
  for (; startFrame < frameCount; startFrame += sampleRate) {
    samples = new Float32Array(Math.min(sampleRate, frameCount - startFrame));
    const endMs = ((startFrame + samples.length) * 1000) / sampleRate;
    while (updates[0] && updates[0].atMs < endMs) {
      const { atMs, load, state } = updates[0];
      updates.shift();
      host.advanceTo(atMs);
      await engine.update(state, { isLoad: load });
    }
    host.advanceTo(endMs);
    yield { samples, startFrame, events: events.splice(0) };
  }
}

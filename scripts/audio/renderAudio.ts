import type {
  BeatEvent,
  EngineEvent,
} from "../../src/core/services/ClickEngine";
import { parseScenario } from "../render/parseScenario";
import { renderScenario } from "../render/renderScenario";

export interface Rendering {
  sampleRate: number;
  samples: Float32Array;
  events: EngineEvent[];
  beats: BeatEvent[];
}

/** Renders a scenario, in the format of `npm run render`, into memory. */
export async function renderAudio(input: object): Promise<Rendering> {
  const scenario = parseScenario({ blockFrames: 4096, driftSeed: 1, ...input });
  const { seconds, sampleRate } = scenario;
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  const events: EngineEvent[] = [];
  await renderScenario(scenario, {
    onBlock: (block, startFrame) => samples.set(block, startFrame),
    onEvent: (event) => events.push(event),
  });
  const beats = events.filter((event) => event.type === "beat");
  return { sampleRate, samples, events, beats };
}

import type {
  BeatEvent,
  EngineEvent,
} from "../../src/core/services/ClickEngine";
import { parseScenario } from "../render/parseScenario";
import { countFrames, renderScenario } from "../render/renderScenario";

export interface Rendering {
  sampleRate: number;
  samples: Float32Array;
  events: EngineEvent[];
  beats: BeatEvent[];
}

/** Renders a scenario, in the format of `npm run render`, into memory. */
export async function renderAudio(input: object): Promise<Rendering> {
  const scenario = parseScenario({ blockFrames: 4096, driftSeed: 1, ...input });
  const { sampleRate } = scenario;
  const samples = new Float32Array(countFrames(scenario));
  const events: EngineEvent[] = [];
  for await (const chunk of renderScenario(scenario)) {
    samples.set(chunk.samples, chunk.startFrame);
    events.push(...chunk.events);
  }
  const beats = events.filter((event) => event.type === "beat");
  return { sampleRate, samples, events, beats };
}

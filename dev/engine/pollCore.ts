import type { OutputTimestamp, WasmCore } from "./WasmCore";

export interface AudioOutput {
  readonly sampleRate: number;
  /** Returns false if the output cannot be opened. */
  open(): boolean;
  close(): void;
  /** Null while the output is closed. */
  getTimestamp(): OutputTimestamp | null;
}

export interface PollResult {
  eventValues: number[];
  isPlaying: boolean;
  /** Null when nothing is playing and the output is closed. */
  pollDelayMs: number | null;
}

function openOutput(core: WasmCore, output: AudioOutput): void {
  if (output.open() && core.prepareOutput(output.sampleRate)) return;
  output.close();
  core.sendSignal("outputOpenFailed");
}

/** Runs one poll, as tw_engine.h describes it. */
export function pollCore(
  core: WasmCore,
  output: AudioOutput,
  uptimeMs: number,
): PollResult {
  let command;
  while ((command = core.takeOutputCommand(uptimeMs)) !== "none") {
    if (command !== "open") output.close();
    if (command !== "close") openOutput(core, output);
  }
  const timestamp = output.getTimestamp();
  if (timestamp) core.reportTimestamp(timestamp, uptimeMs);
  return {
    eventValues: core.readEvents(),
    isPlaying: core.isPlaying(),
    pollDelayMs: core.getPollDelayMs(),
  };
}

import type { PollResult } from "./pollCore";
import type { Signal } from "./WasmCore";

export const PROCESSOR_NAME = "click-engine";

export interface ProcessorOptions {
  wasmBytes: ArrayBuffer;
}

export type CoreCall =
  | { type: "start" | "update"; state: readonly number[] }
  | { type: "signal"; signal: Signal }
  | { type: "poll" };

/** The processor makes the call, polls, and sends one reply. Replies keep their order. */
export interface ProcessorRequest {
  call: CoreCall;
  uptimeMs: number;
  /** The AudioContext time, in seconds, that is leaving the speaker. 0 while unknown. */
  heardContextTime: number;
}

export interface ProcessorReply extends PollResult {
  errorMessage: string | null;
}

/** An array holds the events of a poll that the processor ran by itself. */
export type ProcessorMessage = ProcessorReply | number[];

/** A typed view of the C API. tw_engine.h documents every function and constant. */

import { decodeEnum } from "../../modules/click-engine/src/codes";

const SIGNAL_CODES = {
  stop: 0,
  interrupted: 1,
  outputDisconnected: 2,
  outputOpenFailed: 3,
  appForeground: 4,
  appBackground: 5,
  outputGap: 6,
};
const OUTPUT_COMMAND_CODES = { none: 0, open: 1, reopen: 2, close: 3 };
const RESULT_OK = 0;
const VALUE_BUFFER_LENGTH = 1024;

export const MAX_BLOCK_FRAMES = 8192;

export type Signal = keyof typeof SIGNAL_CODES;
export type OutputCommand = keyof typeof OUTPUT_COMMAND_CODES;

export interface OutputTimestamp {
  /** Counts from the output's opening. */
  heardFrame: number;
  isMeasured: boolean;
}

type Pointer = number;

interface CoreExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(byteCount: number): Pointer;
  tw_create_engine(): Pointer;
  tw_describe_error(engine: Pointer): Pointer;
  tw_start(engine: Pointer, state: Pointer, length: number): number;
  tw_update(engine: Pointer, state: Pointer, length: number): number;
  tw_send_signal(engine: Pointer, signal: number): void;
  tw_is_playing(engine: Pointer): number;
  tw_take_output_command(engine: Pointer, uptimeMs: number): number;
  tw_prepare_output(engine: Pointer, sampleRate: number): number;
  tw_report_timestamp(
    engine: Pointer,
    heardFrame: number,
    uptimeMs: number,
    isMeasured: number,
  ): void;
  tw_read_events(engine: Pointer, values: Pointer, length: number): number;
  tw_get_poll_delay_ms(engine: Pointer): number;
  tw_render(engine: Pointer, samples: Pointer, frameCount: number): void;
}

/** One engine in its own WebAssembly instance. A refused state throws. */
export class WasmCore {
  private readonly api: CoreExports;
  private readonly engine: Pointer;
  private readonly values: Float64Array;
  private readonly samples: Float32Array;

  constructor(wasmModule: WebAssembly.Module) {
    const api = new WebAssembly.Instance(wasmModule)
      .exports as unknown as CoreExports;
    api._initialize();
    this.api = api;
    this.engine = api.tw_create_engine();
    const values = api.malloc(
      VALUE_BUFFER_LENGTH * Float64Array.BYTES_PER_ELEMENT,
    );
    const samples = api.malloc(
      MAX_BLOCK_FRAMES * Float32Array.BYTES_PER_ELEMENT,
    );
    // Growing the memory detaches views, so they follow the last allocation.
    const { buffer } = api.memory;
    this.values = new Float64Array(buffer, values, VALUE_BUFFER_LENGTH);
    this.samples = new Float32Array(buffer, samples, MAX_BLOCK_FRAMES);
  }

  start(state: readonly number[]): void {
    this.values.set(state);
    this.checkResult(
      this.api.tw_start(this.engine, this.values.byteOffset, state.length),
    );
  }

  update(state: readonly number[]): void {
    this.values.set(state);
    this.checkResult(
      this.api.tw_update(this.engine, this.values.byteOffset, state.length),
    );
  }

  sendSignal(signal: Signal): void {
    this.api.tw_send_signal(this.engine, SIGNAL_CODES[signal]);
  }

  isPlaying(): boolean {
    return this.api.tw_is_playing(this.engine) !== 0;
  }

  takeOutputCommand(uptimeMs: number): OutputCommand {
    return decodeEnum(
      OUTPUT_COMMAND_CODES,
      this.api.tw_take_output_command(this.engine, uptimeMs),
    );
  }

  /** Returns false if the core does not support `sampleRate`. */
  prepareOutput(sampleRate: number): boolean {
    return this.api.tw_prepare_output(this.engine, sampleRate) === RESULT_OK;
  }

  reportTimestamp(
    { heardFrame, isMeasured }: OutputTimestamp,
    uptimeMs: number,
  ): void {
    this.api.tw_report_timestamp(
      this.engine,
      heardFrame,
      uptimeMs,
      Number(isMeasured),
    );
  }

  /** Returns every encoded event that is due. */
  readEvents(): number[] {
    const { api, engine, values } = this;
    const eventValues: number[] = [];
    let valueCount: number;
    do {
      valueCount = api.tw_read_events(engine, values.byteOffset, values.length);
      eventValues.push(...values.subarray(0, valueCount));
    } while (valueCount > 0);
    return eventValues;
  }

  /** Null when nothing is playing and the output is closed. */
  getPollDelayMs(): number | null {
    const delayMs = this.api.tw_get_poll_delay_ms(this.engine);
    return delayMs < 0 ? null : delayMs;
  }

  /** Renders at most `MAX_BLOCK_FRAMES`. The next call overwrites the result. */
  renderBlock(frameCount: number): Float32Array {
    const block = this.samples.subarray(0, frameCount);
    this.api.tw_render(this.engine, block.byteOffset, block.length);
    return block;
  }

  getMemoryBytes(): number {
    return this.api.memory.buffer.byteLength;
  }

  private checkResult(result: number): void {
    if (result === RESULT_OK) return;
    const text = new Uint8Array(
      this.api.memory.buffer,
      this.api.tw_describe_error(this.engine),
    );
    // An AudioWorklet has no TextDecoder.
    throw new Error(String.fromCharCode(...text.subarray(0, text.indexOf(0))));
  }
}

import type { EngineTransport } from "../../modules/click-engine/src/createClickEngine";
import { loadWasmModule } from "./loadWasmModule";
import type { AudioOutput, PollResult } from "./pollCore";
import { pollCore } from "./pollCore";
import type { Signal } from "./WasmCore";
import { MAX_BLOCK_FRAMES, WasmCore } from "./WasmCore";

export interface OfflineHostOptions {
  sampleRate: number;
  blockFrames?: number;
  /** How far rendering runs ahead of what is heard. */
  latencyMs?: number;
  /** `block` is only valid during the call. `startFrame` counts from the host's creation. */
  onBlock?: (block: Float32Array, startFrame: number) => void;
}

/** Hosts the core in Node on a manual clock. Every call takes effect synchronously. */
export class OfflineHost implements EngineTransport {
  readonly core = new WasmCore(loadWasmModule());
  /** While false, the output fails to open. */
  canOpenOutput = true;

  private readonly output: AudioOutput;
  private listener?: (values: number[]) => void;
  private heardFrame = 0;
  private renderedFrame = 0;
  private openedFrame: number | null = null;
  private nextPollFrame = Infinity;

  constructor(private readonly options: OfflineHostOptions) {
    this.output = {
      sampleRate: options.sampleRate,
      open: () => {
        if (!this.canOpenOutput) return false;
        this.renderedFrame = Math.max(this.renderedFrame, this.heardFrame);
        this.openedFrame = this.renderedFrame;
        return true;
      },
      close: () => {
        this.openedFrame = null;
      },
      getTimestamp: () =>
        this.openedFrame === null
          ? null
          : {
              heardFrame: this.heardFrame - this.openedFrame,
              isMeasured: true,
            },
    };
  }

  /** The time being heard. It serves as the audio clock and the uptime clock. */
  get nowMs(): number {
    return (this.heardFrame * 1000) / this.options.sampleRate;
  }

  start(state: readonly number[]): Promise<void> {
    return new Promise((resolve, reject) => {
      this.core.start(state);
      if (this.runPoll().isPlaying) resolve();
      else reject(new Error("The audio output failed to open"));
    });
  }

  update(state: readonly number[]): Promise<void> {
    return new Promise((resolve) => {
      this.core.update(state);
      this.runPoll();
      resolve();
    });
  }

  stop(): void {
    this.sendSignal("stop");
  }

  isPlaying(): Promise<boolean> {
    return Promise.resolve(this.core.isPlaying());
  }

  onEvents(listener: (values: number[]) => void): void {
    this.listener = listener;
  }

  sendSignal(signal: Signal): void {
    this.core.sendSignal(signal);
    this.runPoll();
  }

  /** Renders and polls until `nowMs` is the frame nearest to `timeMs`. */
  advanceTo(timeMs: number): void {
    const endFrame = this.convertToFrames(timeMs);
    while (this.heardFrame < endFrame) {
      this.heardFrame = Math.min(endFrame, this.nextPollFrame);
      this.renderDueBlocks();
      this.runPoll();
    }
  }

  /** Like `advanceTo` with JavaScript blocked: the events arrive at the end. */
  stallUntil(timeMs: number): void {
    const { listener } = this;
    const batches: number[][] = [];
    this.listener = (values) => batches.push(values);
    this.advanceTo(timeMs);
    this.listener = listener;
    batches.forEach((values) => listener?.(values));
  }

  private convertToFrames(durationMs: number): number {
    return Math.round((durationMs * this.options.sampleRate) / 1000);
  }

  private renderDueBlocks(): void {
    if (this.openedFrame === null) return;
    const {
      blockFrames = MAX_BLOCK_FRAMES,
      latencyMs = 0,
      onBlock,
    } = this.options;
    const endFrame = this.heardFrame + this.convertToFrames(latencyMs);
    while (this.renderedFrame < endFrame) {
      const block = this.core.renderBlock(
        Math.min(blockFrames, endFrame - this.renderedFrame),
      );
      onBlock?.(block, this.renderedFrame);
      this.renderedFrame += block.length;
    }
  }

  private runPoll(): PollResult {
    const result = pollCore(this.core, this.output, this.nowMs);
    const delayFrames = this.convertToFrames(result.pollDelayMs ?? Infinity);
    this.nextPollFrame = this.heardFrame + Math.max(1, delayFrames);
    if (result.eventValues.length > 0) this.listener?.(result.eventValues);
    return result;
  }
}

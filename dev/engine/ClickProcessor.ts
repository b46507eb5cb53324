import type { AudioOutput, PollResult } from "./pollCore";
import { pollCore } from "./pollCore";
import type {
  CoreCall,
  ProcessorOptions,
  ProcessorReply,
  ProcessorRequest,
} from "./processorProtocol";
import { PROCESSOR_NAME } from "./processorProtocol";
import { type OutputTimestamp, WasmCore } from "./WasmCore";

/** Runs the core on the audio thread, where a blocked page cannot delay a click. */
class ClickProcessor extends AudioWorkletProcessor implements AudioOutput {
  readonly sampleRate = sampleRate;

  private readonly core: WasmCore;
  private isOpen = false;
  /** The context frame of the core's frame 0. Null before the first block. */
  private originFrame: number | null = null;
  private timestamp = { heardContextTime: 0, uptimeMs: 0, receivedAtMs: 0 };
  /** Both count from the latest request. */
  private elapsedMs = 0;
  private nextPollMs = Infinity;

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super();
    this.core = new WasmCore(
      new WebAssembly.Module(processorOptions.wasmBytes),
    );
    this.port.onmessage = ({ data }: MessageEvent<ProcessorRequest>) => {
      this.port.postMessage(this.handleRequest(data));
    };
  }

  open(): boolean {
    this.isOpen = true;
    this.originFrame = null;
    return true;
  }

  close(): void {
    this.isOpen = false;
  }

  getTimestamp(): OutputTimestamp | null {
    if (!this.isOpen) return null;
    const { heardContextTime } = this.timestamp;
    const heardFrame = (heardContextTime + this.elapsedMs / 1000) * sampleRate;
    return {
      heardFrame: heardFrame - (this.originFrame ?? currentFrame),
      isMeasured: heardContextTime > 0 && this.originFrame !== null,
    };
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const channel = outputs[0]?.[0];
    if (channel && this.isOpen) {
      this.originFrame ??= currentFrame;
      channel.set(this.core.renderBlock(channel.length));
    }
    this.pollIfDue();
    return true;
  }

  private handleRequest({
    call,
    ...timestamp
  }: ProcessorRequest): ProcessorReply {
    this.timestamp = { ...timestamp, receivedAtMs: Date.now() };
    this.elapsedMs = 0;
    const errorMessage = this.callCore(call);
    return { ...this.runPoll(), errorMessage };
  }

  /** Like a phone's control thread, it sends events without waiting for a busy page to ask. */
  private pollIfDue(): void {
    // An AudioWorklet has no performance.now().
    this.elapsedMs = Date.now() - this.timestamp.receivedAtMs;
    if (this.elapsedMs < this.nextPollMs) return;
    const { eventValues } = this.runPoll();
    if (eventValues.length > 0) this.port.postMessage(eventValues);
  }

  private runPoll(): PollResult {
    const result = pollCore(
      this.core,
      this,
      this.timestamp.uptimeMs + this.elapsedMs,
    );
    this.nextPollMs = this.elapsedMs + (result.pollDelayMs ?? Infinity);
    return result;
  }

  /** Returns the message of the core's error, if any. */
  private callCore(call: CoreCall): string | null {
    try {
      if (call.type === "signal") this.core.sendSignal(call.signal);
      else if (call.type !== "poll") this.core[call.type](call.state);
      return null;
    } catch (error) {
      return (error as Error).message;
    }
  }
}

registerProcessor(PROCESSOR_NAME, ClickProcessor);

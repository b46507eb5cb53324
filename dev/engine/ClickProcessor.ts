import type { AudioOutput } from "./pollCore";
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
  private heardContextTime = 0;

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
    return {
      heardFrame:
        this.heardContextTime * sampleRate - (this.originFrame ?? currentFrame),
      isMeasured: this.heardContextTime > 0 && this.originFrame !== null,
    };
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const channel = outputs[0]?.[0];
    if (channel && this.isOpen) {
      this.originFrame ??= currentFrame;
      channel.set(this.core.renderBlock(channel.length));
    }
    return true;
  }

  private handleRequest(request: ProcessorRequest): ProcessorReply {
    this.heardContextTime = request.heardContextTime;
    const errorMessage = this.callCore(request.call);
    return { ...pollCore(this.core, this, request.uptimeMs), errorMessage };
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

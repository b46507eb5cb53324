import { loadWasmModule } from "../../../dev/engine/loadWasmModule";
import { type AudioOutput, pollCore } from "../../../dev/engine/pollCore";
import { type Signal, WasmCore } from "../../../dev/engine/WasmCore";
import { createClickEngine } from "../../../modules/click-engine/src/createClickEngine";
import type { EngineEvent } from "../../../src/core/services/ClickEngine";

const ONSET_LEVEL = 0.01;
const MIN_SILENCE_MS = 5;

/**
 * The adapter and the core on a phone-like output: whole blocks, a latency that
 * is unknown until the first frame is heard, underruns and changes of route.
 */
export class SimulatedDevice implements AudioOutput {
  sampleRate = 48_000;
  blockFrames = 96;
  latencyMs = 0;
  /** The sample clock's speed relative to the uptime clock. */
  clockRatio = 1;
  hasTimestamps = true;
  getJitterMs = () => 0;

  nowMs = 0;
  /** The uptime at which each click is heard, detected in the samples. */
  clickTimesMs: number[] = [];
  readonly events: EngineEvent[] = [];

  private readonly core = new WasmCore(loadWasmModule());
  private emitEvents: (values: number[]) => void = () => {};
  /** When frame 0 was rendered. Null while the output is closed. */
  private originMs: number | null = null;
  private renderedFrameCount = 0;
  private lastSoundFrame = -Infinity;
  private nextPollMs = Infinity;
  private gapReportMs = Infinity;

  readonly engine = createClickEngine(
    {
      start: async (state) => this.callCore(() => this.core.start(state)),
      update: async (state) => this.callCore(() => this.core.update(state)),
      stop: () => this.sendSignal("stop"),
      isPlaying: async () => this.core.isPlaying(),
      onEvents: (listener) => (this.emitEvents = listener),
    },
    { getUptimeMs: () => this.nowMs },
  );

  constructor(properties: Partial<SimulatedDevice> = {}) {
    Object.assign(this, properties);
    this.engine.subscribe((event) => this.events.push(event));
  }

  get beats() {
    return this.events.filter((event) => event.type === "beat");
  }

  open() {
    this.originMs = this.nowMs;
    this.renderedFrameCount = 0;
    this.lastSoundFrame = -Infinity;
    return true;
  }

  /** Audio that is still buffered is never heard. */
  close() {
    this.originMs = null;
    this.clickTimesMs = this.clickTimesMs.filter((ms) => ms <= this.nowMs);
  }

  getTimestamp() {
    if (this.originMs === null) return null;
    const elapsedMs = this.nowMs - this.originMs;
    const isMeasured = this.hasTimestamps && elapsedMs >= this.latencyMs;
    const latencyMs = isMeasured ? this.latencyMs + this.getJitterMs() : 0;
    return { heardFrame: (elapsedMs - latencyMs) / this.frameMs, isMeasured };
  }

  advanceTo(timeMs: number) {
    while (this.nowMs < timeMs) {
      this.renderDueBlocks();
      this.nowMs += 1;
      if (this.nowMs >= this.nextPollMs) this.runPoll();
    }
  }

  /** The host notices it at its first poll after rendering has resumed. */
  causeUnderrun(durationMs: number) {
    this.originMs! += durationMs;
    this.gapReportMs = this.nowMs + durationMs;
  }

  changeRoute(route: { sampleRate: number; latencyMs: number }) {
    Object.assign(this, route);
    this.sendSignal("outputDisconnected");
  }

  private get frameMs() {
    return 1000 / (this.sampleRate * this.clockRatio);
  }

  private sendSignal(signal: Signal) {
    this.callCore(() => this.core.sendSignal(signal));
  }

  private callCore(call: () => void) {
    call();
    this.runPoll();
  }

  private runPoll() {
    if (this.nowMs >= this.gapReportMs) {
      this.gapReportMs = Infinity;
      this.core.sendSignal("outputGap");
    }
    const { eventValues, pollDelayMs } = pollCore(this.core, this, this.nowMs);
    this.nextPollMs = this.nowMs + (pollDelayMs ?? Infinity);
    this.emitEvents(eventValues);
  }

  private renderDueBlocks() {
    const { originMs, frameMs } = this;
    if (originMs === null) return;
    while (originMs + this.renderedFrameCount * frameMs <= this.nowMs) {
      for (const sample of this.core.renderBlock(this.blockFrames)) {
        const frame = this.renderedFrameCount++;
        if (sample < ONSET_LEVEL && sample > -ONSET_LEVEL) continue;
        if ((frame - this.lastSoundFrame) * frameMs > MIN_SILENCE_MS) {
          this.clickTimesMs.push(originMs + frame * frameMs + this.latencyMs);
        }
        this.lastSoundFrame = frame;
      }
    }
  }
}

import { OfflineHost } from "../../dev/engine/OfflineHost";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import { OnsetDetector } from "../../scripts/audio/OnsetDetector";
import type {
  ClickEngine,
  EngineEvent,
  PlaybackState,
  StartOptions,
  UpdateOptions,
} from "../../src/core/services/ClickEngine";

const SAMPLE_RATE = 48_000;
const OUTPUT_LATENCY_MS = 15;

/**
 * The real adapter and the real core on a manual clock. A click is heard when
 * `nowMs` reaches its `tMs`; it is rendered, and its event emitted, 15 ms earlier.
 */
export class FakeClickEngine implements ClickEngine {
  readonly events: EngineEvent[] = [];

  private readonly detector = new OnsetDetector(SAMPLE_RATE);
  private readonly host = new OfflineHost({
    sampleRate: SAMPLE_RATE,
    latencyMs: OUTPUT_LATENCY_MS,
    onBlock: (block, startFrame) => this.detector.addBlock(block, startFrame),
  });
  private driftSeed = 0;
  private readonly adapter = createClickEngine(this.host, {
    getUptimeMs: () => this.nowMs,
    createDriftSeed: () => ++this.driftSeed,
  });
  private shouldFailNextStart = false;

  constructor() {
    this.subscribe((event) => this.events.push(event));
  }

  get nowMs(): number {
    return this.host.nowMs;
  }

  start(state: PlaybackState, options?: StartOptions) {
    this.host.canOpenOutput = true;
    if (this.shouldFailNextStart) this.disconnectOutput();
    this.shouldFailNextStart = false;
    return this.adapter.start(state, options);
  }

  stop() {
    this.adapter.stop();
  }

  update(state: PlaybackState, options?: UpdateOptions) {
    return this.adapter.update(state, options);
  }

  nudge(direction: 1 | -1) {
    return this.adapter.nudge(direction);
  }

  getStatus() {
    return this.adapter.getStatus();
  }

  subscribe(listener: (event: EngineEvent) => void) {
    return this.adapter.subscribe(listener);
  }

  /** Renders `durationMs` and emits each event at the time that it is due. */
  advanceClock(durationMs: number): void {
    this.host.advanceTo(this.nowMs + durationMs);
  }

  /** Renders `durationMs`, then emits that span's events late. */
  stallEvents(durationMs: number): void {
    this.host.stallUntil(this.nowMs + durationMs);
  }

  /** Detected in the rendered audio. Clicks that overlap merge. */
  getOnsetTimesMs(): number[] {
    return [...this.detector.onsetTimesMs];
  }

  getPeakAt(tMs: number): number {
    return this.detector.getPeakAt(tMs);
  }

  interrupt(): void {
    this.host.sendSignal("interrupted");
  }

  stopFromNotification(): void {
    this.host.sendSignal("stop");
  }

  /** Ends the run with "failed": the reopen fails, and its retry fails at once. */
  failOutput(): void {
    this.disconnectOutput();
    this.host.sendSignal("outputOpenFailed");
  }

  failNextStart(): void {
    this.shouldFailNextStart = true;
  }

  private disconnectOutput(): void {
    this.host.canOpenOutput = false;
    this.host.sendSignal("outputDisconnected");
  }
}

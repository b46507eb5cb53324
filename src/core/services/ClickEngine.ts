import type { EngineState } from "../../models/EngineState";
import type { Accent } from "../../models/Meter";
import type { Voice } from "../../models/Poly";
import type { AudibleSettings } from "../../models/Settings";

/** Everything that decides what is heard. */
export type PlaybackState = EngineState & AudibleSettings;

export interface TrainerProgress {
  /** Counts from 0 at the start tempo. */
  stepIndex: number;
  /** Counts from 1 to `barsPerStep`. */
  barInStep: number;
  /** The next tempo that differs, or null once the end tempo is playing. */
  nextBpm: number | null;
}

/** One tick, audible or silent. It is emitted 15 ms before it is heard. */
export interface BeatEvent {
  type: "beat";
  /** Counts from 1 through the run. The count-in is bar 0. */
  bar: number;
  /** The cell's number, from 1. In Polyrhythm it is the pulse number within `voice`. */
  beat: number;
  /** Subdivision index: 0 is the cell itself. */
  sub: number;
  /** True on the notes that the tempo counts. */
  startsBeat: boolean;
  /** How many of those the bar has left, the current one included. */
  remainingBeatCount: number;
  /** Accent of the beat that the tick belongs to. */
  accent: Accent;
  /** Always "a" outside Polyrhythm. */
  voice: Voice;
  /** Tempo of the beat in progress. It is unrounded in Drift. */
  bpm: number;
  /** Time of the tick on the audio clock. It never decreases within a run. */
  tMs: number;
  /** Time since the tick was heard: about -15 when on time, large after a stall. */
  ageMs: number;
  /** Null outside Trainer and during the count-in. */
  trainer: TrainerProgress | null;
  /** The target that `bpm` deviates from. Null outside Drift and during the count-in. */
  driftTargetBpm: number | null;
}

/** A run ends with exactly one of these. */
export type RunEndEvent =
  | { type: "stopped"; isRampFinished?: true }
  | { type: "interrupted" }
  | { type: "failed" };

/**
 * - `load`: the whole state starts on the next bar, and later edits join it.
 * - `barShape`: the meter or ratio starts on the next bar, the rest on the next beat.
 */
export type PendingChange = "load" | "barShape";

export type EngineEvent =
  | BeatEvent
  | RunEndEvent
  | { type: "barComplete"; bar: number; tMs: number }
  /** Emitted when a change begins to wait for the next bar, or its kind changes. */
  | { type: "changeDeferred"; change: PendingChange }
  /** Emitted before the first beat of the pending change, or when it is reverted. */
  | { type: "changeApplied" };

/** The beat at `beatIndex`, counted from 0 at the first beat of bar 1, is heard at `uptimeMs`. */
export interface BeatAnchor {
  beatIndex: number;
  uptimeMs: number;
}

export interface StartOptions {
  /** Starts, with no count-in, on the anchor's next beat that can still be heard. */
  anchor?: BeatAnchor;
  /** The `stepIndex` at which a Trainer run starts. */
  firstStepIndex?: number;
}

export interface UpdateOptions {
  /** Marks a preset load or the Trainer's Start: the whole state starts on the next bar. */
  isLoad?: boolean;
}

export interface EngineStatus {
  isPlaying: boolean;
}

/** Listeners only receive events of the run that the latest `start` began. */
export interface ClickEngine {
  /** Begins a new run. Rejects if `state` is invalid or the output cannot be opened. */
  start(state: PlaybackState, options?: StartOptions): Promise<void>;
  /** No beat is emitted after this call. */
  stop(): void;
  /** Rejects if `state` is invalid, and playback continues unchanged. */
  update(state: PlaybackState, options?: UpdateOptions): Promise<void>;
  /** Moves the run 10 ms later (1) or earlier (-1), from the next beat. */
  nudge(direction: 1 | -1): Promise<void>;
  /** Resolves after every earlier call has taken effect. */
  getStatus(): Promise<EngineStatus>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: EngineEvent) => void): () => void;
}

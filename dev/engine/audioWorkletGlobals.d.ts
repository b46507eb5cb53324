// TypeScript's DOM library omits AudioWorkletGlobalScope.

declare const currentFrame: number;
declare const sampleRate: number;

declare abstract class AudioWorkletProcessor {
  readonly port: MessagePort;
  abstract process(
    inputs: Float32Array[][],
    outputs: Float32Array[][],
  ): boolean;
}

declare function registerProcessor(
  name: string,
  processorClass: new (options: never) => AudioWorkletProcessor,
): void;

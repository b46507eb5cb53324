import type { Page } from "@playwright/test";

import { OnsetDetector } from "../audio/OnsetDetector";

declare global {
  interface Window {
    recordedContext: AudioContext;
    /** Converts the recorded context's time to the `performance.now()` at which it is heard. */
    getHeardUptimeMs(contextMs: number): number;
    addRecordedBlock(block: RecordedBlock): void;
    stopRecording(): void;
  }
}

interface RecordedBlock {
  samples: number[];
  startFrame: number;
  sampleRate: number;
}

const RECORDER_SOURCE = `
registerProcessor("recorder", class extends AudioWorkletProcessor {
  process([[channel = new Float32Array(128)]]) {
    this.frame ??= currentFrame;
    if (channel.some(Boolean)) {
      this.port.postMessage({ samples: [...channel], startFrame: this.frame, sampleRate });
    }
    this.frame += channel.length;
    return true;
  }
});`;

/** Runs in the page. It connects a recorder to the app's worklet node, so the app needs no hook. */
function installRecorder(source: string) {
  window.getHeardUptimeMs = (contextMs) => {
    const { contextTime = NaN, performanceTime = NaN } =
      window.recordedContext.getOutputTimestamp();
    return performanceTime + contextMs - contextTime * 1000;
  };
  const recorderUrl = URL.createObjectURL(
    new Blob([source], { type: "text/javascript" }),
  );
  AudioWorklet.prototype.addModule = async function (url) {
    await Worklet.prototype.addModule.call(this, recorderUrl);
    await Worklet.prototype.addModule.call(this, url);
  };
  window.AudioWorkletNode = new Proxy(AudioWorkletNode, {
    construct(
      NativeNode,
      parameters: ConstructorParameters<typeof AudioWorkletNode>,
    ) {
      const node = new NativeNode(...parameters);
      const recorder = new NativeNode(node.context, "recorder", {
        numberOfOutputs: 0,
      });
      recorder.port.onmessage = ({ data }: MessageEvent<RecordedBlock>) =>
        window.addRecordedBlock(data);
      node.connect(recorder);
      window.stopRecording = () => node.disconnect(recorder);
      window.recordedContext = node.context as AudioContext;
      return node;
    },
  });
}

/** Call it before the page loads. Times are on the AudioContext's clock. */
export async function recordAudio(page: Page) {
  let detector: OnsetDetector | undefined;
  await page.exposeFunction(
    "addRecordedBlock",
    ({ samples, startFrame, sampleRate }: RecordedBlock) => {
      detector ??= new OnsetDetector(sampleRate);
      detector.addBlock(Float32Array.from(samples), startFrame);
    },
  );
  await page.addInitScript(installRecorder, RECORDER_SOURCE);
  return {
    clearRecording() {
      detector = undefined;
    },
    stopRecording: () => page.evaluate(() => window.stopRecording()),
    getOnsetTimesMs: () => detector?.onsetTimesMs ?? [],
    getPeakAt: (timeMs: number) => detector?.getPeakAt(timeMs) ?? 0,
  };
}

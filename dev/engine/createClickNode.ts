import processorUrl from "./ClickProcessor?worker&url";
import wasmUrl from "./core.wasm?url";
import type { ProcessorOptions } from "./processorProtocol";
import { PROCESSOR_NAME } from "./processorProtocol";

const RESUME_TIMEOUT_MS = 5000;

async function fetchWasmBytes(): Promise<ArrayBuffer> {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`GET ${wasmUrl} returned status ${response.status}`);
  }
  return response.arrayBuffer();
}

/** `resume` stays pending for as long as the browser withholds the output. */
function resumeContext(context: AudioContext): Promise<void> {
  // Play acts on touch-down, and the browser allows a page's first sound only from a release.
  addEventListener(
    "pointerup",
    () => context.state === "suspended" && void context.resume(),
    { once: true },
  );
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(`AudioContext did not start in ${RESUME_TIMEOUT_MS} ms`),
      );
    }, RESUME_TIMEOUT_MS);
    void context
      .resume()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Starts `context` and connects a new ClickProcessor to its destination. */
export async function createClickNode(
  context: AudioContext,
): Promise<AudioWorkletNode> {
  const [wasmBytes] = await Promise.all([
    fetchWasmBytes(),
    context.audioWorklet.addModule(processorUrl),
    resumeContext(context),
  ]);
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [1],
    processorOptions: { wasmBytes } satisfies ProcessorOptions,
  });
  node.connect(context.destination);
  return node;
}

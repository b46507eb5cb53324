import type { EngineTransport } from "../../modules/click-engine/src/createClickEngine";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import type { ClickEngine } from "../../src/core/services/ClickEngine";
import { encodeFailure } from "./encodeFailure";
import { ProcessorConnection } from "./ProcessorConnection";

function createWorkletTransport(): EngineTransport {
  let connection: ProcessorConnection | undefined;
  let startState: readonly number[] = [];
  let eventListener: ((values: number[]) => void) | undefined;

  function getOpenConnection(): ProcessorConnection | undefined {
    return connection?.isClosed ? undefined : connection;
  }

  return {
    async start(state) {
      startState = state;
      connection =
        getOpenConnection() ??
        new ProcessorConnection({
          onEvents: (values) => eventListener?.(values),
          onFailure: () => eventListener?.(encodeFailure(startState)),
        });
      const reply = await connection.callCore({ type: "start", state });
      if (!reply.isPlaying) throw new Error("The audio output failed to open");
    },
    async update(state) {
      await getOpenConnection()?.callCore({ type: "update", state });
    },
    stop() {
      getOpenConnection()?.notifyCore({ type: "signal", signal: "stop" });
    },
    async isPlaying() {
      const reply = await getOpenConnection()
        ?.callCore({ type: "poll" })
        .catch(() => undefined);
      return reply?.isPlaying ?? false;
    },
    onEvents(listener) {
      eventListener = listener;
    },
  };
}

/** The core's WebAssembly build in an AudioWorklet. No audio object exists before Play. */
export function createWorkletEngine(): ClickEngine {
  return createClickEngine(createWorkletTransport());
}

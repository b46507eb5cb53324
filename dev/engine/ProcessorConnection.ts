import { logError } from "../../src/core/logError";
import { createClickNode } from "./createClickNode";
import type {
  CoreCall,
  ProcessorMessage,
  ProcessorReply,
  ProcessorRequest,
} from "./processorProtocol";

interface ConnectionListener {
  onEvents(values: number[]): void;
  /** The core is gone, and will send no more events. */
  onFailure(): void;
}

interface PendingCall {
  call: CoreCall;
  resolve(reply: ProcessorReply): void;
  reject(error: unknown): void;
}

/** One AudioContext and the core inside it. It closes when the core needs no output. */
export class ProcessorConnection {
  private readonly context = new AudioContext();
  private readonly lifetime = new AbortController();
  private readonly pendingCalls: PendingCall[] = [];
  /** Calls wait in `pendingCalls` until it exists. */
  private port?: MessagePort;
  private pollTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly listener: ConnectionListener) {
    this.connectProcessor().catch((error) => this.close(error));
    document.addEventListener("visibilitychange", () => this.sendVisibility(), {
      signal: this.lifetime.signal,
    });
    this.sendVisibility();
  }

  get isClosed(): boolean {
    return this.lifetime.signal.aborted;
  }

  /** Rejects if the core refuses the call or the processor cannot run. */
  callCore(call: CoreCall): Promise<ProcessorReply> {
    return new Promise((resolve, reject) => {
      this.pendingCalls.push({ call, resolve, reject });
      // Synchronous, so that a start does not wait for React to render the press.
      this.port?.postMessage(this.createRequest(call));
    });
  }

  /** For calls that the core cannot refuse. A failure reaches `start` or `onFailure`. */
  notifyCore(call: CoreCall): void {
    this.callCore(call).catch(() => {});
  }

  private async connectProcessor(): Promise<void> {
    const node = await createClickNode(this.context);
    node.port.onmessage = ({ data }: MessageEvent<ProcessorMessage>) =>
      Array.isArray(data)
        ? this.listener.onEvents(data)
        : this.handleReply(data);
    node.onprocessorerror = ({ message }) => this.handleFailure(message);
    this.context.addEventListener(
      "statechange",
      () => this.handleStateChange(),
      { signal: this.lifetime.signal },
    );
    this.port = node.port;
    for (const { call } of this.pendingCalls) {
      node.port.postMessage(this.createRequest(call));
    }
  }

  private handleStateChange(): void {
    if (this.context.state === "closed") {
      this.handleFailure("AudioContext closed unexpectedly");
    } else if (this.context.state !== "running") {
      this.notifyCore({ type: "signal", signal: "interrupted" });
    }
  }

  private handleFailure(message: string): void {
    logError("The audio worklet", message);
    this.close(new Error(message));
    this.listener.onFailure();
  }

  private sendVisibility(): void {
    const signal = document.hidden ? "appBackground" : "appForeground";
    this.notifyCore({ type: "signal", signal });
  }

  private createRequest(call: CoreCall): ProcessorRequest {
    const uptimeMs = performance.now();
    const { contextTime = 0, performanceTime } =
      this.context.getOutputTimestamp();
    // The timestamp is zero until the first block is heard.
    const elapsedMs = performanceTime ? uptimeMs - performanceTime : 0;
    return {
      call,
      uptimeMs,
      heardContextTime: contextTime + elapsedMs / 1000,
    };
  }

  private handleReply(reply: ProcessorReply): void {
    const pendingCall = this.pendingCalls.shift();
    if (reply.errorMessage === null) pendingCall?.resolve(reply);
    else pendingCall?.reject(new Error(reply.errorMessage));

    // A call in flight may be a start, so only the last reply decides what follows.
    clearTimeout(this.pollTimer);
    if (this.pendingCalls.length === 0) this.schedulePoll(reply.pollDelayMs);
    if (reply.eventValues.length > 0) this.listener.onEvents(reply.eventValues);
  }

  private schedulePoll(delayMs: number | null): void {
    if (delayMs === null) {
      this.close();
      return;
    }
    this.pollTimer = setTimeout(
      () => this.notifyCore({ type: "poll" }),
      Math.ceil(delayMs),
    );
  }

  private close(error?: unknown): void {
    this.pendingCalls.splice(0).forEach((call) => call.reject(error));
    if (this.isClosed) return;
    this.lifetime.abort();
    clearTimeout(this.pollTimer);
    if (this.context.state !== "closed") void this.context.close();
  }
}

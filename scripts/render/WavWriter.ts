import { closeSync, openSync, writeFileSync } from "node:fs";

const BYTES_PER_FRAME = Float32Array.BYTES_PER_ELEMENT;
const HEADER_BYTES = 58;
const MAX_FRAME_COUNT = Math.floor((2 ** 32 - HEADER_BYTES) / BYTES_PER_FRAME);
const FORMAT_IEEE_FLOAT = 3;
const BUFFER_FRAMES = 65_536;

function createHeader(sampleRate: number, frameCount: number): Buffer {
  const dataBytes = frameCount * BYTES_PER_FRAME;
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write("WAVE", 8);

  header.write("fmt ", 12);
  header.writeUInt32LE(18, 16); // Chunk size.
  header.writeUInt16LE(FORMAT_IEEE_FLOAT, 20);
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_FRAME, 28);
  header.writeUInt16LE(BYTES_PER_FRAME, 32);
  header.writeUInt16LE(BYTES_PER_FRAME * 8, 34);

  header.write("fact", 38);
  header.writeUInt32LE(4, 42); // Chunk size.
  header.writeUInt32LE(frameCount, 46);

  header.write("data", 50);
  header.writeUInt32LE(dataBytes, 54);
  return header;
}

/** Streams a mono 32-bit float WAV of known length in constant memory. */
export class WavWriter {
  private readonly descriptor: number;
  private readonly buffer = new Float32Array(BUFFER_FRAMES);
  private bufferedFrameCount = 0;
  private remainingFrameCount: number;

  constructor(path: string, sampleRate: number, frameCount: number) {
    if (frameCount > MAX_FRAME_COUNT) {
      const maxSeconds = Math.floor(MAX_FRAME_COUNT / sampleRate);
      throw new RangeError(
        `a WAV file holds at most ${maxSeconds} seconds at ${sampleRate} Hz`,
      );
    }
    this.remainingFrameCount = frameCount;
    this.descriptor = openSync(path, "w");
    writeFileSync(this.descriptor, createHeader(sampleRate, frameCount));
  }

  appendBlock(block: Float32Array): void {
    if (this.bufferedFrameCount + block.length > BUFFER_FRAMES)
      this.flushBuffer();
    this.buffer.set(block, this.bufferedFrameCount);
    this.bufferedFrameCount += block.length;
    this.remainingFrameCount -= block.length;
  }

  /** Pads the file with silence to its declared length. */
  close(): void {
    const silence = new Float32Array(BUFFER_FRAMES);
    while (this.remainingFrameCount > 0) {
      this.appendBlock(silence.subarray(0, this.remainingFrameCount));
    }
    this.flushBuffer();
    closeSync(this.descriptor);
  }

  private flushBuffer(): void {
    writeFileSync(
      this.descriptor,
      this.buffer.subarray(0, this.bufferedFrameCount),
    );
    this.bufferedFrameCount = 0;
  }
}

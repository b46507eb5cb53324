import { open, realpath, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

const BYTES_PER_FRAME = Float32Array.BYTES_PER_ELEMENT;
const HEADER_BYTES = 58;
const MAX_FRAME_COUNT = Math.floor((2 ** 32 - HEADER_BYTES) / BYTES_PER_FRAME);
const FORMAT_IEEE_FLOAT = 3;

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

/** Streams a mono 32-bit float WAV of `frameCount` frames. A failure leaves no file. */
export async function writeWav(
  path: string,
  sampleRate: number,
  frameCount: number,
  chunks: AsyncIterable<{ samples: Float32Array }>,
): Promise<void> {
  if (frameCount > MAX_FRAME_COUNT) {
    const maxSeconds = Math.floor(MAX_FRAME_COUNT / sampleRate);
    throw new RangeError(
      `a WAV file holds at most ${maxSeconds} seconds at ${sampleRate} Hz`,
    );
  }

  async function* encodeChunks() {
    yield createHeader(sampleRate, frameCount);
    for await (const { samples } of chunks) yield Buffer.copyBytesFrom(samples);
  }

  const file = await open(path, "w");
  const stats = await file.stat();
  try {
    await pipeline(encodeChunks, file.createWriteStream());
  } catch (error) {
    // `path` can also name a device or a pipe.
    if (stats.isFile()) await rm(await realpath(path));
    throw error;
  }
}

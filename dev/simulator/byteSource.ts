import { createHash } from 'node:crypto';

/** Content that is generated on demand, so that a 100 MB log costs no memory until it is read. */
export interface ByteSource {
  sizeBytes: number;
  /** The range lies within `sizeBytes`. */
  readRange(startOffset: number, endOffset: number): Buffer;
}

export function createByteSource(content: string | Buffer): ByteSource {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { sizeBytes: bytes.length, readRange: (start, end) => bytes.subarray(start, end) };
}

export function readAllBytes(source: ByteSource): Buffer {
  return source.readRange(0, source.sizeBytes);
}

export function joinByteSources(first: ByteSource, second: ByteSource): ByteSource {
  const boundary = first.sizeBytes;
  return {
    sizeBytes: boundary + second.sizeBytes,
    readRange: (start, end) =>
      Buffer.concat([
        first.readRange(Math.min(start, boundary), Math.min(end, boundary)),
        second.readRange(Math.max(start - boundary, 0), Math.max(end - boundary, 0)),
      ]),
  };
}

/** A prime, so that a chunk that is lost or repeated changes the content. */
const PATTERN_LENGTH_BYTES = 4_093;

/** Pseudorandom bytes that depend only on `seed`. */
export function createBinarySource(seed: string, sizeBytes: number): ByteSource {
  return {
    sizeBytes,
    readRange(start, end) {
      const outputLength = PATTERN_LENGTH_BYTES;
      const pattern = createHash('shake256', { outputLength }).update(seed).digest();
      const phase = start % PATTERN_LENGTH_BYTES;
      return Buffer.alloc(phase + end - start, pattern).subarray(phase);
    },
  };
}

export function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

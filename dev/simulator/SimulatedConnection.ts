import type { SimulatedResponse } from './simulatedResponse';
import type { SimulatorSettings } from './simulatorControl';

const CHUNK_DURATION_MS = 50;
const MAX_CHUNK_BYTES = 1_000_000;

/** The client, the server or the network closed the connection. */
export class ConnectionClosedError extends Error {}

/** The body of an upload, which a server reads through `SimulatedConnection.receiveUpload`. */
export interface UploadStream {
  sizeBytes: number;
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>;
  onChunkRead?(chunk: Buffer): void;
}

/** One request's connection. It applies the transfer rate, in process and over HTTP alike. */
export class SimulatedConnection {
  private readonly closeController = new AbortController();
  private transferDeadlineMs = 0;

  constructor(private readonly settings: SimulatorSettings) {}

  close(): void {
    this.closeController.abort();
  }

  /** Closes the connection from the server's side and ends the handler. */
  reset(): never {
    this.close();
    throw new ConnectionClosedError('The server reset the connection');
  }

  /** Rejects when the connection closes. */
  waitUntilClosed(): Promise<never> {
    return new Promise((_resolve, reject) => this.addCloseListener(reject));
  }

  /** Rejects if the connection closes first. */
  async waitForDuration(durationMs: number): Promise<void> {
    if (this.closeController.signal.aborted) {
      await this.waitUntilClosed();
    }
    if (durationMs < 1) {
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        removeListener();
        resolve();
      }, Math.round(durationMs));
      const removeListener = this.addCloseListener(error => {
        clearTimeout(timer);
        reject(error);
      });
    });
  }

  /** Yields `bytes` in the chunks that the transfer rate calls for. */
  *splitIntoChunks(bytes: Buffer): Generator<Buffer> {
    for (let offset = 0; offset < bytes.length;) {
      const chunk = bytes.subarray(offset, offset + this.getChunkBytes());
      offset += chunk.length;
      yield chunk;
    }
  }

  /** Passes the body to `writeChunk` at the transfer rate. */
  async sendBody(
    { body, interruptHalfway }: SimulatedResponse,
    writeChunk: (chunk: Buffer) => void | Promise<void>,
  ): Promise<void> {
    const endOffset = interruptHalfway ? Math.floor(body.sizeBytes / 2) : body.sizeBytes;
    this.transferDeadlineMs = performance.now();
    for (let offset = 0; offset < endOffset;) {
      const chunk = body.readRange(offset, Math.min(offset + this.getChunkBytes(), endOffset));
      offset += chunk.length;
      await this.waitForTransfer(chunk.length);
      await writeChunk(chunk);
    }
    await interruptHalfway?.();
  }

  /** Reads at the transfer rate. With a `stallFraction`, it reads that share and never resolves. */
  async receiveUpload(
    { chunks, onChunkRead, sizeBytes }: UploadStream,
    stallFraction: number | null,
  ): Promise<Buffer> {
    let remainingBytes = stallFraction === null ? Infinity : Math.floor(sizeBytes * stallFraction);
    const receivedChunks: Buffer[] = [];
    this.transferDeadlineMs = performance.now();
    // The rest of a stalled upload is discarded, since a socket that is not read reports no close.
    for await (const chunk of chunks) {
      const acceptedChunk = chunk.subarray(0, Math.min(remainingBytes, chunk.length));
      if (acceptedChunk.length > 0) {
        remainingBytes -= acceptedChunk.length;
        await this.waitForTransfer(acceptedChunk.length);
        receivedChunks.push(acceptedChunk);
        onChunkRead?.(acceptedChunk);
      }
    }
    return stallFraction === null ? Buffer.concat(receivedChunks) : this.waitUntilClosed();
  }

  private getBytesPerMs(): number {
    return (this.settings.transferRateBitsPerSecond ?? Infinity) / 8_000;
  }

  private getChunkBytes(): number {
    return Math.min(Math.ceil(this.getBytesPerMs() * CHUNK_DURATION_MS), MAX_CHUNK_BYTES);
  }

  /** A running deadline keeps late timers from lowering the rate. */
  private waitForTransfer(byteCount: number): Promise<void> {
    this.transferDeadlineMs += byteCount / this.getBytesPerMs();
    return this.waitForDuration(this.transferDeadlineMs - performance.now());
  }

  private addCloseListener(listener: (error: Error) => void): () => void {
    const { signal } = this.closeController;
    const notifyListener = () => listener(new ConnectionClosedError('The connection was closed'));
    if (signal.aborted) {
      notifyListener();
    }
    signal.addEventListener('abort', notifyListener);
    return () => signal.removeEventListener('abort', notifyListener);
  }
}

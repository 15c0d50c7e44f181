import type { DownloadFileOptionsT, DownloadResultT } from '@dr.pogodin/react-native-fs';
import { openFileForWriting } from './opfs';

const DEFAULT_READ_TIMEOUT_MS = 15_000;

const abortControllersByJobId = new Map<number, AbortController>();
let lastJobId = 0;

/** A failure leaves the partial file, as on Android. */
async function writeBody(
  body: ReadableStream<Uint8Array<ArrayBuffer>>,
  path: string,
  onChunkWritten: (bytesWritten: number) => void,
): Promise<number> {
  const fileStream = await openFileForWriting(path);
  const reader = body.getReader();
  let bytesWritten = 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      await fileStream.write(chunk.value);
      bytesWritten += chunk.value.length;
      onChunkWritten(bytesWritten);
    }
  } finally {
    await fileStream.close();
  }
  return bytesWritten;
}

async function runDownload(
  jobId: number,
  {
    fromUrl,
    toFile,
    headers,
    readTimeout,
    progressInterval = 0,
    ...callbacks
  }: DownloadFileOptionsT,
): Promise<DownloadResultT> {
  const abortController = new AbortController();
  abortControllersByJobId.set(jobId, abortController);

  const readTimeoutMs = readTimeout || DEFAULT_READ_TIMEOUT_MS;
  let readTimer: number | undefined;
  const restartReadTimer = () => {
    clearTimeout(readTimer);
    readTimer = window.setTimeout(
      () => abortController.abort(new Error(`GET ${fromUrl} was idle for ${readTimeoutMs} ms`)),
      readTimeoutMs,
    );
  };

  try {
    restartReadTimer();
    const { signal } = abortController;
    const response = await fetch(fromUrl, { headers, signal, cache: 'no-store' });
    const statusCode = response.status;
    const contentLength = Number(response.headers.get('Content-Length') ?? -1);
    const responseHeaders = Object.fromEntries(response.headers);
    callbacks.begin?.({ jobId, statusCode, contentLength, headers: responseHeaders });
    // Both phones resolve on an error status and write no file.
    if (!response.ok || !response.body) {
      return { jobId, statusCode, bytesWritten: 0 };
    }

    // Neither phone guarantees a final progress event.
    let lastProgressAtMs = -Infinity;
    const totalBytes = await writeBody(response.body, toFile, bytesWritten => {
      restartReadTimer();
      if (performance.now() - lastProgressAtMs >= progressInterval) {
        lastProgressAtMs = performance.now();
        callbacks.progress?.({ jobId, contentLength, bytesWritten });
      }
    });
    return { jobId, statusCode, bytesWritten: totalBytes };
  } finally {
    clearTimeout(readTimer);
    // Closes the connection if the body was not read to its end.
    abortController.abort();
    abortControllersByJobId.delete(jobId);
  }
}

export function downloadFile(options: DownloadFileOptionsT) {
  const jobId = ++lastJobId;
  return { jobId, promise: runDownload(jobId, options) };
}

export function stopDownload(jobId: number): void {
  abortControllersByJobId.get(jobId)?.abort(new Error(`Download job ${jobId} was stopped`));
}

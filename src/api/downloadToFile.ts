import { PROGRESS_INTERVAL_MS, TRANSFER_IDLE_TIMEOUT_MS } from '../constants/timeouts';
import { AppError } from '../lib/AppError';
import type { DownloadResult, TransferOptions } from '../types/apiClients';
import type { FileSystemModule } from '../types/platformModules';

interface DownloadRequest {
  url: string;
  destinationPath: string;
  headers?: Record<string, string>;
}

/**
 * Streams a response body to disk; axios would hold all of it in memory.
 *
 * After an abort, this rejects when the native call settles, or after `TRANSFER_IDLE_TIMEOUT_MS`.
 * Android keeps the socket open until its next read, and a device serves one connection at a time.
 */
export async function downloadToFile(
  fileSystem: FileSystemModule,
  { url, destinationPath, headers }: DownloadRequest,
  { signal, onProgress }: TransferOptions,
): Promise<DownloadResult> {
  const abortError = new AppError('aborted', `GET ${url} was aborted`);
  if (signal.aborted) {
    throw abortError;
  }

  let statusCode: number | undefined;
  let contentLengthBytes: number | null = null;
  let failure: unknown;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWaiting = () => {};
  const waitEnded = new Promise<null>(resolve => {
    stopWaiting = () => resolve(null);
  });

  const job = fileSystem.downloadFile({
    fromUrl: url,
    toFile: destinationPath,
    headers: { 'Accept-Encoding': 'identity', ...headers },
    cacheable: false,
    progressInterval: PROGRESS_INTERVAL_MS,
    readTimeout: TRANSFER_IDLE_TIMEOUT_MS,
    begin: response => {
      statusCode = response.statusCode;
      contentLengthBytes = response.contentLength >= 0 ? response.contentLength : null;
    },
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
    // On iOS, an interrupted download that could be resumed calls this and never settles.
    resumable: () => stopWaiting(),
  });

  const stopJob = () => {
    fileSystem.stopDownload(job.jobId);
    stopTimer = setTimeout(stopWaiting, TRANSFER_IDLE_TIMEOUT_MS);
  };
  signal.addEventListener('abort', stopJob);
  const result = await Promise.race([job.promise, waitEnded]).catch(error => {
    failure = error;
    return null;
  });
  signal.removeEventListener('abort', stopJob);
  clearTimeout(stopTimer);

  if (signal.aborted) {
    throw abortError;
  }
  // Android can reject an error response that has no body, after `begin` reported its status.
  statusCode = result?.statusCode ?? statusCode;
  if (statusCode !== undefined && statusCode !== 200) {
    throw new AppError('httpStatus', `GET ${url} returned status ${statusCode}`, { statusCode });
  }
  if (!result) {
    throw new AppError('noResponse', `GET ${url} was interrupted`, { cause: failure });
  }
  return { sizeBytes: result.bytesWritten, contentLengthBytes };
}

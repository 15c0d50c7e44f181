import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { FileSystemModule } from '../../src/types/platformModules';
import type { MemoryDisk } from './MemoryDisk';

type Downloader = Pick<FileSystemModule, 'downloadFile' | 'stopDownload'>;
type DownloadOptions = Parameters<Downloader['downloadFile']>[0];

/** `downloadFile` over real HTTP. It resolves on a 404, and a failure leaves a partial file. */
export function createNodeDownloader(disk: MemoryDisk): Downloader {
  const controllers: AbortController[] = [];

  async function runJob(jobId: number, options: DownloadOptions, signal: AbortSignal) {
    const request = get(options.fromUrl, { agent: false, headers: options.headers, signal });
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    // After the response, the loop below reports a failure.
    request.on('error', () => {});
    const statusCode = response.statusCode ?? 0;
    const contentLength = Number(response.headers['content-length'] ?? -1);
    options.begin?.({ jobId, statusCode, contentLength, headers: {} });

    let bytesWritten = 0;
    if (statusCode >= 300) {
      response.resume();
      return { jobId, statusCode, bytesWritten };
    }
    disk.writeFile(options.toFile, Buffer.alloc(0));
    for await (const chunk of response as AsyncIterable<Buffer>) {
      disk.appendToFile(options.toFile, chunk);
      bytesWritten += chunk.length;
      options.progress?.({ jobId, contentLength, bytesWritten });
    }
    return { jobId, statusCode, bytesWritten };
  }

  return {
    downloadFile(options) {
      const controller = new AbortController();
      const jobId = controllers.push(controller) - 1;
      return { jobId, promise: runJob(jobId, options, controller.signal) };
    },
    stopDownload: jobId => controllers[jobId]?.abort(),
  };
}

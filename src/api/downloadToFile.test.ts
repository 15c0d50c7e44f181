import { TRANSFER_IDLE_TIMEOUT_MS } from '../constants/timeouts';
import { downloadToFile } from './downloadToFile';

const JOB_ID = 7;

/** Starts a download whose native job the test drives by hand. */
function startDownload(controller = new AbortController()) {
  const job = {};
  const promise = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
  const fileSystem = {
    downloadFile: jest.fn(options => {
      Object.assign(job, options);
      return { jobId: JOB_ID, promise };
    }),
    stopDownload: jest.fn(),
  };
  const onProgress = jest.fn();
  const onSettled = jest.fn();
  const request = { url: 'http://127.0.0.1/log', destinationPath: '/tmp/log' };
  const download = downloadToFile(fileSystem, request, { signal: controller.signal, onProgress });
  download.then(onSettled, onSettled);
  return { controller, download, fileSystem, job, onProgress, onSettled };
}

beforeEach(() => jest.useFakeTimers());

describe('downloadToFile', () => {
  it.each([
    [1_200, 1_200],
    [0, 0],
    [-1, null],
  ])('returns a native content length of %p as %p', async (contentLength, contentLengthBytes) => {
    const { download, job } = startDownload();

    job.begin({ statusCode: 200, contentLength });
    job.resolve({ statusCode: 200 });

    expect(await download).toEqual({ contentLengthBytes });
  });

  it('returns the size that the library wrote, not the announced one', async () => {
    const { download, job } = startDownload();

    job.begin({ statusCode: 200, contentLength: 1_000 });
    job.resolve({ statusCode: 200, bytesWritten: 400 });

    expect(await download).toMatchObject({ sizeBytes: 400 });
  });

  it('asks for an uncached and uncompressed body, whose size can be checked', () => {
    const { job } = startDownload();

    expect(job).toMatchObject({ cacheable: false, headers: { 'Accept-Encoding': 'identity' } });
  });

  it('reports the bytes written', () => {
    const { job, onProgress } = startDownload();

    job.progress({ bytesWritten: 8_192 });

    expect(onProgress).toHaveBeenCalledWith(8_192);
  });

  it.each([206, 404, 500])(
    'rejects status %i, with which the library resolves',
    async statusCode => {
      const { download, job } = startDownload();

      job.resolve({ statusCode });

      await expect(download).rejects.toMatchObject({ code: 'httpStatus', statusCode });
    },
  );

  it('reports the status of an error response that Android rejects for having no body', async () => {
    const { download, job } = startDownload();

    job.begin({ statusCode: 404, contentLength: 0 });
    job.reject(new Error('ENOENT'));

    await expect(download).rejects.toMatchObject({ code: 'httpStatus', statusCode: 404 });
  });

  it('rejects a connection that is lost after status 200', async () => {
    const { download, job } = startDownload();

    job.begin({ statusCode: 200, contentLength: 1_000 });
    job.reject(new Error('unexpected end of stream'));

    await expect(download).rejects.toMatchObject({ code: 'noResponse' });
  });

  it('rejects an interrupted download that iOS leaves pending as resumable', async () => {
    const { download, job } = startDownload();

    job.resumable({ jobId: JOB_ID });

    await expect(download).rejects.toMatchObject({ code: 'noResponse' });
  });
});

describe('an aborted downloadToFile', () => {
  it('starts no job if the abort came first', async () => {
    const controller = new AbortController();
    controller.abort();

    const { download, fileSystem } = startDownload(controller);

    await expect(download).rejects.toMatchObject({ code: 'aborted' });
    expect(fileSystem.downloadFile).not.toHaveBeenCalled();
  });

  it('stops the native job', () => {
    const { controller, fileSystem } = startDownload();

    controller.abort();

    expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  it('stays pending while Android still holds the socket', async () => {
    const { controller, onSettled } = startDownload();

    controller.abort();
    await jest.advanceTimersByTimeAsync(TRANSFER_IDLE_TIMEOUT_MS - 1);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('rejects after the idle timeout if the job never settles', async () => {
    const { controller, download } = startDownload();

    controller.abort();
    await jest.advanceTimersByTimeAsync(TRANSFER_IDLE_TIMEOUT_MS);

    await expect(download).rejects.toMatchObject({ code: 'aborted' });
  });

  it('rejects even if the job completes', async () => {
    const { controller, download, job } = startDownload();

    controller.abort();
    job.resolve({ statusCode: 200 });

    await expect(download).rejects.toMatchObject({ code: 'aborted' });
  });
});

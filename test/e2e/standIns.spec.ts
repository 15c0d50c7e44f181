import { createHash } from 'node:crypto';
import { expect, getPlatformCalls, test } from './support/fixtures';

const LOG_SIZE_BYTES = 1_500_000;
const LOCAL_PATH = 'sample';
const FILE_PATH = `/Documents/${LOCAL_PATH}`;

test.beforeEach(async ({ simulator, openApp }) => {
  await simulator.updateState({
    transferRateBitsPerSecond: null,
    devices: { announcer1000: { logSet: { logCount: 1, sizeBytes: LOG_SIZE_BYTES } } },
  });
  await openApp();
});

async function getLogUrl(simulator) {
  const listingUrl = `${simulator.baseUrls.deviceBaseUrl}/api/logs`;
  const [{ type, name }] = (await (await fetch(listingUrl)).json()).logs;
  return `${listingUrl}/${type}/${name}`;
}

function callFileSystem(page, methodName, ...parameters) {
  return page.evaluate(
    ([name, values]) => appDependencies.platformModules.fileSystem[name](...values),
    [methodName, parameters],
  );
}

async function downloadLog(page, simulator, toFile = FILE_PATH) {
  return page.evaluate(
    options => appDependencies.platformModules.fileSystem.downloadFile(options).promise,
    { fromUrl: await getLogUrl(simulator), toFile },
  );
}

test.describe('fileSystem', () => {
  test('a download has the SHA-256 of the served bytes', async ({ page, simulator }) => {
    const servedBytes = await (await fetch(await getLogUrl(simulator))).arrayBuffer();
    await downloadLog(page, simulator);

    const sha256 = await page.evaluate(
      localPath => appDependencies.fileStorage.computeSha256(localPath),
      LOCAL_PATH,
    );

    expect(sha256).toBe(createHash('sha256').update(Buffer.from(servedBytes)).digest('hex'));
  });

  test('a file survives a reload', async ({ page, simulator, openApp }) => {
    await downloadLog(page, simulator);

    await openApp();

    expect((await callFileSystem(page, 'stat', FILE_PATH)).size).toBe(LOG_SIZE_BYTES);
  });

  test('downloadFile resolves on a 404 and writes no file', async ({ page, simulator }) => {
    await simulator.updateState({ logFault: 'notFound' });

    const { statusCode } = await downloadLog(page, simulator);

    expect(statusCode).toBe(404);
    expect(await callFileSystem(page, 'exists', FILE_PATH)).toBe(false);
  });

  test('stopDownload rejects the job and leaves a partial file', async ({ page, simulator }) => {
    await simulator.updateState({ logFault: 'stalled' });

    const download = page.evaluate(
      options => {
        const { downloadFile, stopDownload } = appDependencies.platformModules.fileSystem;
        return downloadFile({ ...options, progress: ({ jobId }) => stopDownload(jobId) }).promise;
      },
      { fromUrl: await getLogUrl(simulator), toFile: FILE_PATH },
    );

    await expect(download).rejects.toThrow('was stopped');
    expect((await callFileSystem(page, 'stat', FILE_PATH)).size).toBeGreaterThan(0);
  });

  test('moveFile moves a file to another directory', async ({ page, simulator }) => {
    await downloadLog(page, simulator);

    await callFileSystem(page, 'moveFile', FILE_PATH, '/Caches/moved');

    expect(await callFileSystem(page, 'exists', FILE_PATH)).toBe(false);
    expect(await callFileSystem(page, 'readdir', '/Caches')).toContain('moved');
  });

  test('moveFile rejects an existing destination', async ({ page, simulator }) => {
    await downloadLog(page, simulator);
    await callFileSystem(page, 'copyFile', FILE_PATH, '/Caches/copy');

    const move = callFileSystem(page, 'moveFile', FILE_PATH, '/Caches/copy');

    await expect(move).rejects.toThrow('EEXIST');
  });

  test('read rejects an offset at the end of the file', async ({ page, simulator }) => {
    await downloadLog(page, simulator);

    const read = callFileSystem(page, 'read', FILE_PATH, 1, LOG_SIZE_BYTES, 'base64');

    await expect(read).rejects.toThrow('Cannot read');
  });

  test('unlink rejects a missing path', async ({ page }) => {
    await expect(callFileSystem(page, 'unlink', FILE_PATH)).rejects.toThrow('NotFoundError');
  });
});

test.describe('share', () => {
  const shareFile = (page, url) =>
    page.evaluate(options => appDependencies.platformModules.share.open(options), {
      urls: [url],
      failOnCancel: false,
    });

  test('Cancel resolves with dismissedAction', async ({ page, simulator }) => {
    await downloadLog(page, simulator, '/Caches/flight 1.log');

    const result = shareFile(page, 'file:///Caches/flight%201.log');
    await page.getByRole('button', { name: 'Cancel' }).click();

    expect(await result).toMatchObject({ success: false, dismissedAction: true });
  });

  test('a file outside the cache directory is rejected', async ({ page, simulator }) => {
    await downloadLog(page, simulator);

    await expect(shareFile(page, `file://${FILE_PATH}`)).rejects.toThrow('expected the prefix');
  });
});

test('linking shows and records a URL without opening it', async ({ page, context, simulator }) => {
  const url = `${simulator.baseUrls.vendorApiBaseUrl}/health`;

  await page.evaluate(value => appDependencies.platformModules.linking.openURL(value), url);

  await expect(page.getByText(url)).toBeVisible();
  expect(await getPlatformCalls(page)).toContainEqual({ method: 'linking.openURL', url });
  expect(context.pages()).toHaveLength(1);
});

test('createFormDataFile uploads the whole stored file', async ({ page, simulator }) => {
  await downloadLog(page, simulator);

  await page.evaluate(
    upload =>
      appDependencies.supportUpload.uploadFile(upload, {
        signal: new AbortController().signal,
        onProgress() {},
      }),
    { absolutePath: FILE_PATH, fileName: 'flight.log', batchId: 'batch', fileId: 'file', note: '' },
  );

  const { receivedUploads } = await simulator.getState();
  expect(receivedUploads).toMatchObject([{ fileName: 'flight.log', sizeBytes: LOG_SIZE_BYTES }]);
});

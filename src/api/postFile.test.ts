import { readFileSync } from 'node:fs';
import { postFile } from './postFile';

const PROGRESS_BODY_PATH =
  'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt';

/** Resolves to what `onProgress` receives for one axios progress event of a 1,000-byte upload. */
async function getReportedBytes(operatingSystem, nativeLoadedBytes) {
  const axiosInstance = {
    post: async (_path, _body, { onUploadProgress }) =>
      onUploadProgress({
        loaded: Math.min(nativeLoadedBytes, 1_000),
        event: { loaded: nativeLoadedBytes },
      }),
  };
  const platformModules = {
    operatingSystem,
    createFormDataFile: async () => new Blob([]),
    fileSystem: { exists: async () => true },
  };
  const request = { path: '/', fileFieldName: 'file', file: { absolutePath: '/a', fileName: 'a' } };
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  await postFile(axiosInstance, platformModules, request, options);

  return options.onProgress.mock.lastCall[0];
}

describe("postFile's progress", () => {
  it('is the native count on iOS', async () => {
    expect(await getReportedBytes('ios', 800)).toBe(800);
  });

  it('is half of the unclamped native count on Android', async () => {
    expect(await getReportedBytes('android', 1_600)).toBe(800);
  });
});

// When this fails after an upgrade, check whether ANDROID_PROGRESS_FACTOR is still needed.
describe("React Native's ProgressRequestBody", () => {
  it('counts a byte in the bulk write and again in the single-byte write that it calls', () => {
    const source = readFileSync(PROGRESS_BODY_PATH, 'utf8').replace(/\s+/g, ' ');

    expect(source).toContain('object : FilterOutputStream(');
    expect(source).toContain('super.write(data, offset, byteCount) count += byteCount.toLong()');
    expect(source).toContain('super.write(data) count++');
  });
});

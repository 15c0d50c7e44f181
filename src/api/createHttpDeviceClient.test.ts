import { createHttpDeviceClient } from './createHttpDeviceClient';

async function getDownloadHeaders(operatingSystem) {
  const downloadFile = jest.fn(() => ({ promise: Promise.resolve({ statusCode: 200 }) }));
  const client = createHttpDeviceClient(
    { operatingSystem, crypto, fileSystem: { downloadFile } },
    'http://127.0.0.1',
  );
  const options = { signal: new AbortController().signal, onProgress() {} };

  await client.downloadLog({ name: 'a.log', type: 'log' }, '/a', options);

  return downloadFile.mock.lastCall[0].headers;
}

describe('a device request', () => {
  it('closes its connection on Android, where a pooled socket stays on its old network', async () => {
    expect(await getDownloadHeaders('android')).toMatchObject({ Connection: 'close' });
  });

  it('leaves the connection to the system on iOS', async () => {
    expect(await getDownloadHeaders('ios')).not.toHaveProperty('Connection');
  });
});

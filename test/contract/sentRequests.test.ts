// What the HTTP clients put on the wire, read by a server that knows nothing of the protocol.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import {
  createNodeHttpClients,
  createOptions,
  getDestinationPath,
  writeDocument,
} from './contractTargets';

/** The HTTP stack sets these, not the app. */
const TRANSPORT_HEADERS = {
  'accept-encoding': expect.any(String),
  connection: expect.any(String),
  host: expect.stringMatching(/^127\.0\.0\.1:/),
  'user-agent': expect.stringMatching(/^axios\//),
};

const VENDOR_HEADERS = {
  ...TRANSPORT_HEADERS,
  accept: 'application/json',
  'cache-control': 'no-cache',
};

let server;
let requests;
let clients;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    const { headers, method, url } = request;
    requests.push({ method, url, headers: { ...headers }, body: String(await buffer(request)) });
    response.writeHead(200, { 'Set-Cookie': 'session=1' });
    response.end(JSON.stringify({ referenceCode: 'RO-1', packages: [], videos: [], logs: [] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  clients = createNodeHttpClients(new SimulatedWorld({ packageSizeBytes: 1_000 }), {
    deviceBaseUrl: baseUrl,
    vendorApiBaseUrl: baseUrl,
  });
});

afterEach(() => server.close().closeAllConnections());

describe('a support upload', () => {
  it('has the file, its name, the batch, the note and the contact, and nothing else', async () => {
    const request = {
      absolutePath: writeDocument(clients.disk, 'log bytes'),
      batchId: 'batch-1',
      fileId: 'file-1',
      fileName: 'Zürich 着陸.log',
      note: 'Late "fifty" call 🛬\r\nПривет',
      contact: 'pilot@roundout.test',
    };

    await clients.supportUpload.uploadFile(request, createOptions());

    const boundary = requests[0].headers['content-type'].split('boundary=')[1];
    const formatPart = (headers, content) =>
      `--${boundary}\r\nContent-Disposition: form-data; ${headers}\r\n\r\n${content}\r\n`;
    const expectedBody = [
      formatPart('name="fileName"', request.fileName),
      formatPart('name="batchId"', request.batchId),
      formatPart('name="note"', request.note),
      formatPart('name="contact"', request.contact),
      formatPart(
        `name="file"; filename="${request.fileName}"\r\nContent-Type: application/octet-stream`,
        'log bytes',
      ),
      `--${boundary}--\r\n`,
    ].join('');
    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/support/uploads',
        headers: {
          ...VENDOR_HEADERS,
          'content-length': String(Buffer.byteLength(expectedBody)),
          'content-type': `multipart/form-data; boundary=${boundary}`,
          'idempotency-key': 'batch-1:file-1',
        },
        body: expectedBody,
      },
    ]);
  });
});

describe('the manifest and catalog requests', () => {
  it('have no query, cookie or identifier', async () => {
    await clients.updateManifest.fetchPackages(createOptions());
    await clients.videoCatalog.fetchVideos(createOptions());

    expect(requests).toEqual([
      { method: 'GET', url: '/firmware/manifest.json', headers: VENDOR_HEADERS, body: '' },
      { method: 'GET', url: '/videos/catalog.json', headers: VENDOR_HEADERS, body: '' },
    ]);
  });
});

describe('a device request', () => {
  it('has a new URL each time, so that no cache answers it', async () => {
    await clients.deviceClient.listLogs(createOptions());
    await clients.deviceClient.listLogs(createOptions());

    expect(requests[0].url).not.toBe(requests[1].url);
  });

  it("keeps a log's type and name as one path segment each", async () => {
    const log = { type: 'a/b', name: '../c d#e?f%.log' };

    await clients.deviceClient.downloadLog(log, getDestinationPath(clients.disk), createOptions());

    expect(requests[0].url.split('?')[0]).toBe('/api/logs/a%2Fb/..%2Fc%20d%23e%3Ff%25.log');
  });
});

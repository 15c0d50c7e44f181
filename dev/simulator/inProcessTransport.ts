// What the in-process clients share: they read a `SimulatedResponse` as the HTTP clients read theirs.
import { AppError } from '../../src/lib/AppError';
import type { DownloadResult, RequestOptions, TransferOptions } from '../../src/types/apiClients';
import {
  ConnectionClosedError,
  type SimulatedConnection,
  type UploadStream,
} from './SimulatedConnection';
import type { SimulatedResponse } from './simulatedResponse';
import type { Exchange } from './SimulatedWorld';

/** The phone's files, by absolute path. */
export interface TransferFiles {
  hasFile(path: string): boolean;
  readFile(path: string): Buffer;
  writeFile(path: string, content: Buffer): void;
  appendToFile(path: string, chunk: Buffer): void;
}

function assertSuccessStatus({ statusCode }: SimulatedResponse): void {
  if (statusCode >= 300) {
    throw new AppError('httpStatus', `Request returned status ${statusCode}`, { statusCode });
  }
}

async function convertConnectionError<Result>(
  exchange: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await exchange;
  } catch (cause) {
    if (!(cause instanceof ConnectionClosedError)) {
      throw cause;
    }
    throw signal.aborted
      ? new AppError('aborted', 'Request was aborted')
      : new AppError('noResponse', 'Request got no response', { cause });
  }
}

/** Like axios, this resolves to the text of a body that is not JSON. */
async function readResponseBody(
  response: SimulatedResponse,
  connection: SimulatedConnection,
): Promise<unknown> {
  assertSuccessStatus(response);
  const chunks: Buffer[] = [];
  await connection.sendBody(response, chunk => {
    chunks.push(chunk);
  });
  const text = Buffer.concat(chunks).toString();
  return response.contentType === 'application/json' ? JSON.parse(text) : text;
}

/** Returns the functions that send a request to one server and reject with `AppError`. */
export function createRequestSenders<Server>(
  runWorldExchange: <Result>(exchange: Exchange<Server, Result>) => Promise<Result>,
) {
  const runExchange = <Result>(exchange: Exchange<Server, Result>) =>
    convertConnectionError(runWorldExchange(exchange), exchange.signal);

  const requestBody = (
    requestLine: string,
    { signal }: RequestOptions,
    createResponse: Exchange<Server, unknown>['createResponse'],
  ) => runExchange({ requestLine, signal, createResponse, sendResponse: readResponseBody });

  return { requestBody, runExchange };
}

/** As on Android, an interrupted download leaves a partial file. */
export function createFileReceiver(
  files: TransferFiles,
  destinationPath: string,
  { onProgress }: TransferOptions,
) {
  return async (
    response: SimulatedResponse,
    connection: SimulatedConnection,
  ): Promise<DownloadResult> => {
    assertSuccessStatus(response);
    let receivedBytes = 0;
    files.writeFile(destinationPath, Buffer.alloc(0));
    await connection.sendBody(response, chunk => {
      files.appendToFile(destinationPath, chunk);
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
    });
    return { sizeBytes: receivedBytes, contentLengthBytes: response.body.sizeBytes };
  };
}

/** Returns a function that opens the file's content as an upload on a connection. */
export function prepareUpload(files: TransferFiles, path: string, { onProgress }: TransferOptions) {
  if (!files.hasFile(path)) {
    throw new AppError('fileMissing', `No file to upload at ${path}`);
  }
  const content = files.readFile(path);
  let sentBytes = 0;
  return (connection: SimulatedConnection): UploadStream => ({
    sizeBytes: content.length,
    chunks: connection.splitIntoChunks(content),
    onChunkRead(chunk) {
      sentBytes += chunk.length;
      onProgress(sentBytes);
    },
  });
}

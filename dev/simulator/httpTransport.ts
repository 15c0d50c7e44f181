// What the device's and the vendor's HTTP servers share.
import { finished } from 'node:stream/promises';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import {
  ConnectionClosedError,
  type SimulatedConnection,
  type UploadStream,
} from './SimulatedConnection';
import { createEmptyResponse, type SimulatedResponse } from './simulatedResponse';
import type { Exchange } from './SimulatedWorld';

export interface HttpRequestContext {
  connection: SimulatedConnection;
  request: Request;
  response: Response;
}

type HttpResponseFactory<Server> = (
  server: Server,
  context: HttpRequestContext,
) => SimulatedResponse | Promise<SimulatedResponse>;

/** Only a browser sends CORS preflights, so they are answered at once, outside the simulation. */
export function createExpressApp(): Express {
  return express()
    .use((_request, response, next) => {
      // A browser silently repeats a request, even a POST, that is reset on a reused connection.
      response.set({ 'Cache-Control': 'no-store', Connection: 'close' });
      next();
    })
    .use(cors());
}

async function sendResponse(
  simulatedResponse: SimulatedResponse,
  { connection, request, response }: HttpRequestContext,
): Promise<void> {
  const { body, contentType, statusCode } = simulatedResponse;
  // Closing a socket that has unread bytes would reset it before the client reads the response.
  await finished(request.resume());
  response.writeHead(statusCode, { 'Content-Length': body.sizeBytes, 'Content-Type': contentType });
  await connection.sendBody(
    simulatedResponse,
    chunk => new Promise(resolve => response.write(chunk, () => resolve())),
  );
  response.end();
}

/** Returns a function that makes an Express handler out of a server's answer to one endpoint. */
export function createHandlerFactory<Server>(
  runExchange: (exchange: Exchange<Server, void>) => Promise<void>,
) {
  return (createResponse: HttpResponseFactory<Server>): RequestHandler =>
    async (request, response) => {
      const controller = new AbortController();
      response.on('close', () => controller.abort());
      try {
        await runExchange({
          requestLine: `${request.method} ${request.path}`,
          signal: controller.signal,
          createResponse: (server, connection) =>
            createResponse(server, { connection, request, response }),
          sendResponse: (simulatedResponse, connection) =>
            sendResponse(simulatedResponse, { connection, request, response }),
        });
      } catch (error) {
        if (!(error instanceof ConnectionClosedError) && !response.destroyed) {
          throw error;
        }
        response.destroy();
      }
    };
}

/** Streams the file part to `receiveFile`. The text parts before it are in `request.body` by then. */
export function receiveMultipartFile(
  { request, response }: HttpRequestContext,
  fieldName: string,
  receiveFile: (upload: UploadStream) => Promise<SimulatedResponse>,
): Promise<SimulatedResponse> {
  return new Promise((resolve, reject) => {
    const sizeBytes = Number(request.get('Content-Length') ?? 0);
    let simulatedResponse = createEmptyResponse(400);
    const storage: StorageEngine = {
      _handleFile(_request, file, onHandled) {
        receiveFile({ chunks: file.stream, sizeBytes }).then(result => {
          simulatedResponse = result;
          onHandled(null, {});
        }, reject);
      },
      _removeFile: (_request, _file, onRemoved) => onRemoved(null),
    };
    multer({ storage }).single(fieldName)(request, response, error =>
      resolve(error ? createEmptyResponse(400) : simulatedResponse),
    );
  });
}

import { createByteSource, type ByteSource } from './byteSource';
import type { SimulatedConnection } from './SimulatedConnection';

export interface SimulatedResponse {
  statusCode: number;
  contentType: string;
  body: ByteSource;
  /** Runs after half of the body, in place of the rest. */
  interruptHalfway?(): Promise<never>;
}

export interface LoggedRequest {
  /** The method and the path, such as `GET /api/logs`. */
  requestLine: string;
  /** From `Date.now()`. */
  timeMs: number;
}

/** Long enough to pass the size check of a small log, so that only its content gives it away. */
const LOGIN_PAGE = `<!doctype html><html><head><title>Sign in</title></head><body>
<h1>Sign in to use this network</h1>${' '.repeat(2_000)}</body></html>`;

export function createJsonResponse(value: unknown, statusCode = 200): SimulatedResponse {
  const body = createByteSource(JSON.stringify(value));
  return { statusCode, contentType: 'application/json', body };
}

export function createHtmlResponse(html: string, statusCode = 200): SimulatedResponse {
  return { statusCode, contentType: 'text/html; charset=utf-8', body: createByteSource(html) };
}

export function createEmptyResponse(statusCode: number): SimulatedResponse {
  return { statusCode, contentType: 'text/plain', body: createByteSource('') };
}

export function createFileResponse(body: ByteSource): SimulatedResponse {
  return { statusCode: 200, contentType: 'application/octet-stream', body };
}

/** Applies the faults that endpoints share. For any other `fault`, the response is unchanged. */
export async function applyFault(
  fault: string,
  connection: SimulatedConnection,
  createResponse: () => SimulatedResponse | Promise<SimulatedResponse>,
): Promise<SimulatedResponse> {
  switch (fault) {
    case 'serverError':
      return createEmptyResponse(500);
    case 'clientError':
      return createEmptyResponse(400);
    case 'notFound':
      return createEmptyResponse(404);
    case 'emptyBody':
      return createEmptyResponse(200);
    case 'loginPage':
    case 'captivePortal':
      return createHtmlResponse(LOGIN_PAGE);
    case 'timeout':
      return connection.waitUntilClosed();
    case 'connectionReset':
      return connection.reset();
    case 'truncated':
      return { ...(await createResponse()), interruptHalfway: async () => connection.reset() };
    case 'stalled':
      return { ...(await createResponse()), interruptHalfway: () => connection.waitUntilClosed() };
    default:
      return createResponse();
  }
}

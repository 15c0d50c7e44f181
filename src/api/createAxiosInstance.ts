import axios, { type AxiosInstance } from 'axios';
import { AppError } from '../lib/AppError';

function convertAxiosError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const requestLine = `${error.config?.method?.toUpperCase()} ${error.config?.url}`;
  if (error.code === axios.AxiosError.ERR_CANCELED) {
    return new AppError('aborted', `${requestLine} was aborted`);
  }
  const statusCode = error.response?.status;
  return statusCode
    ? new AppError('httpStatus', `${requestLine} returned status ${statusCode}`, { statusCode })
    : new AppError('noResponse', `${requestLine} got no response`, { cause: error });
}

/** Returns an instance that sends no cookies and rejects with `AppError`. */
export function createAxiosInstance(
  baseUrl: string,
  headers: Record<string, string> = {},
): AxiosInstance {
  const instance = axios.create({
    baseURL: baseUrl,
    headers: { Accept: 'application/json', ...headers },
    withCredentials: false,
  });
  instance.interceptors.response.use(undefined, error => Promise.reject(convertAxiosError(error)));
  return instance;
}

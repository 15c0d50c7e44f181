// The device's paths and response schemas. See docs/protocol.md.
import { z } from 'zod/v3';
import { MAX_LISTED_LOG_COUNT } from '../constants/limits';
import { compareRemoteLogs, getLogKey } from '../lib/logIdentity';
import type { DeviceIdentity } from '../types/devices';
import type { LogListing, RemoteLog } from '../types/logs';
import { parseDeviceDate } from './parseDeviceDate';
import {
  byteCountSchema,
  lowercaseTextSchema,
  MAX_IDENTIFIER_LENGTH,
  parseEntryList,
  parseResponse,
  parseValidEntries,
  trimmedTextSchema,
  versionSchema,
} from './responseParsing';

export const DEVICE_PATHS = {
  probe: '/',
  logs: '/api/logs',
  firmware: '/api/firmware',
  version: '/api/version',
} as const;

export const FIRMWARE_FIELD_NAME = 'firmware';

export function getLogPath(log: Pick<RemoteLog, 'name' | 'type'>): string {
  return `${DEVICE_PATHS.logs}/${encodeURIComponent(log.type)}/${encodeURIComponent(log.name)}`;
}

const MAX_PATH_SEGMENT_LENGTH = 255;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

// HTTP stacks resolve "." and ".." even when encoded, and encodeURIComponent throws on a lone surrogate.
const pathSegmentSchema = z
  .string()
  .min(1)
  .max(MAX_PATH_SEGMENT_LENGTH)
  .refine(text => text !== '.' && text !== '..' && !LONE_SURROGATE_PATTERN.test(text));

const versionReportSchema = z.object({
  serial: trimmedTextSchema.max(MAX_IDENTIFIER_LENGTH),
  firmwareVersion: versionSchema,
});

const identitySchema = versionReportSchema.extend({ model: lowercaseTextSchema });

const remoteLogSchema = z
  .object({
    name: pathSegmentSchema,
    type: pathSegmentSchema,
    size: byteCountSchema,
    date: z.unknown(),
  })
  .transform(({ name, type, size, date }): RemoteLog => ({
    name,
    type,
    sizeBytes: size,
    recordedAt: parseDeviceDate(date),
  }));

export function parseDeviceIdentity(body: unknown): DeviceIdentity {
  return parseResponse(identitySchema, body, 'probe response');
}

export function parseVersionReport(body: unknown): Omit<DeviceIdentity, 'model'> {
  return parseResponse(versionReportSchema, body, 'version response');
}

/** Returns each log once, newest first. */
export function parseLogListing(body: unknown): LogListing {
  const entries = parseEntryList(body, 'logs', MAX_LISTED_LOG_COUNT);
  const { validEntries, unreadableCount } = parseValidEntries(remoteLogSchema, entries);
  const logsByKey = new Map(validEntries.map(log => [getLogKey(log), log]));
  return { logs: [...logsByKey.values()].sort(compareRemoteLogs), unreadableCount };
}

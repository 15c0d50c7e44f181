import { z } from 'zod/v3';
import { DEVICE_FAMILIES } from '../constants/deviceFamilies';
import { timestampSchema } from './timestamp';

/** What a probe reports. `model` is lowercase, and may be one that this app does not support. */
export interface DeviceIdentity {
  model: string;
  serial: string;
  firmwareVersion: string;
}

const deviceSchema = z.object({
  id: z.string(),
  family: z.enum(DEVICE_FAMILIES),
  serial: z.string(),
  firmwareVersion: z.string(),
  nickname: z.string().nullable(),
  lastConnectedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type Device = z.infer<typeof deviceSchema>;

export const deviceRecordSchemas = { device: deviceSchema };

import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod/v3';
import {
  CONTROL_PATHS,
  DEVICE_LABELS,
  FAULT_GROUP_NAMES,
  FAULT_GROUPS,
  LOG_SET_LABELS,
  NETWORK_LABELS,
  type SimulatorPatch,
} from './simulatorControl';
import type { SimulatedWorld } from './SimulatedWorld';

const MAX_LOG_COUNT = 20_000;
const MAX_LOG_SIZE_BYTES = 200_000_000;

const createKeySchema = (labels: object) => z.enum(Object.keys(labels) as [string, ...string[]]);

const logSetSchema = createKeySchema(LOG_SET_LABELS).or(
  z.strictObject({
    logCount: z.number().int().nonnegative().max(MAX_LOG_COUNT),
    sizeBytes: z.number().int().nonnegative().max(MAX_LOG_SIZE_BYTES),
  }),
);

const devicePatchSchema = z
  .strictObject({ serial: z.string(), firmwareVersion: z.string(), logSet: logSetSchema })
  .partial();

const patchSchema = z
  .strictObject({
    ...Object.fromEntries(
      FAULT_GROUP_NAMES.map(name => [name, createKeySchema(FAULT_GROUPS[name].options)]),
    ),
    network: createKeySchema(NETWORK_LABELS),
    isMobileDataOn: z.boolean(),
    freeStorageBytes: z.number(),
    transferRateBitsPerSecond: z.number().positive().nullable(),
    latencyMs: z.number().nonnegative(),
    faultyFileName: z.string().nullable(),
    devices: z.record(createKeySchema(DEVICE_LABELS), devicePatchSchema),
  })
  .partial();

export function createControlServer(world: SimulatedWorld): Express {
  const app = express().use(cors(), express.json());

  app.get(CONTROL_PATHS.state, (_request, response) => {
    response.json(world.getState());
  });

  app.patch(CONTROL_PATHS.state, (request, response) => {
    const result = patchSchema.safeParse(request.body);
    if (result.success) {
      world.applyPatch(result.data as SimulatorPatch);
      response.json(world.getState());
    } else {
      response.status(400).json({ issues: result.error.issues });
    }
  });

  app.post(CONTROL_PATHS.reset, (_request, response) => {
    world.reset();
    response.json(world.getState());
  });

  app.get(CONTROL_PATHS.events, (_request, response) => {
    const sendState = () => response.write(`data: ${JSON.stringify(world.getState())}\n\n`);
    response.writeHead(200, { 'Cache-Control': 'no-store', 'Content-Type': 'text/event-stream' });
    response.on('close', world.subscribe(sendState));
    sendState();
  });

  return app;
}

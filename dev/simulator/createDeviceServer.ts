import express, { type Express } from 'express';
import { DEVICE_PATHS, FIRMWARE_FIELD_NAME } from '../../src/api/deviceProtocol';
import { PAGE_PATHS, renderAboutPage, renderStatusPage } from './devicePages';
import { createExpressApp, createHandlerFactory, receiveMultipartFile } from './httpTransport';
import type { SimulatedDevice } from './SimulatedDevice';
import { createEmptyResponse, createHtmlResponse } from './simulatedResponse';
import type { SimulatedWorld } from './SimulatedWorld';

/** Serves whichever device's Wi-Fi the phone has joined. `manualUrl` is its pages' outside link. */
export function createDeviceServer(world: SimulatedWorld, manualUrl: string): Express {
  const createHandler = createHandlerFactory<SimulatedDevice>(exchange =>
    world.runDeviceExchange(exchange),
  );
  const app = createExpressApp();

  app.get(
    DEVICE_PATHS.probe,
    createHandler((device, { request }) =>
      request.accepts(['json', 'html']) === 'html'
        ? createHtmlResponse(renderStatusPage(device, manualUrl))
        : device.answerProbe(),
    ),
  );
  app.get(
    DEVICE_PATHS.version,
    createHandler(device => device.answerVersion()),
  );
  app.get(
    DEVICE_PATHS.logs,
    createHandler((device, { connection }) => device.answerListing(connection)),
  );
  app.get(
    `${DEVICE_PATHS.logs}/:type/:name`,
    createHandler((device, { connection, request: { params } }) =>
      device.answerLog(connection, { name: String(params.name), type: String(params.type) }),
    ),
  );
  app.post(
    DEVICE_PATHS.firmware,
    createHandler((device, context) =>
      receiveMultipartFile(context, FIRMWARE_FIELD_NAME, upload =>
        device.receiveFirmware(context.connection, upload),
      ),
    ),
  );
  app.get(
    PAGE_PATHS.about,
    createHandler(device => createHtmlResponse(renderAboutPage(device))),
  );
  app.post(
    PAGE_PATHS.status,
    express.urlencoded(),
    createHandler((device, { request }) => {
      device.audioOutput = request.body?.audioOutput === 'wired' ? 'wired' : 'bluetooth';
      device.enabledReminders = [request.body?.reminder ?? []].flat();
      return createHtmlResponse(renderStatusPage(device, manualUrl, 'Settings saved'));
    }),
  );
  app.use(createHandler(() => createEmptyResponse(404)));
  return app;
}

import { join } from 'node:path';
import express, { type Express, type Request } from 'express';
import { VENDOR_PATHS } from '../../src/api/vendorProtocol';
import {
  MEDIA_PATH,
  PACKAGES_PATH,
  type SimulatedVendor,
  type UploadFields,
} from '../../test/fakes/SimulatedVendor';
import { createExpressApp, createHandlerFactory, receiveMultipartFile } from './httpTransport';
import { createHtmlResponse } from './simulatedResponse';
import type { SimulatedWorld } from './SimulatedWorld';

export const MANUAL_PATH = '/manual';

const MANUAL_PAGE = `<!doctype html><html lang="en"><title>Online manual</title>
<h1>Online manual</h1><p>This page is outside the device, so it opens outside the app.</p></html>`;

/** The address that the client used, which differs from the server's behind a port forward. */
const getBaseUrl = (request: Request) => `${request.protocol}://${request.host}`;

function readUploadFields(request: Request): UploadFields {
  const { batchId = '', contact = '', fileName = '', note = '' } = request.body;
  return {
    batchId,
    contact,
    fileName,
    idempotencyKey: request.get('Idempotency-Key') ?? '',
    // Browsers and Node send every line break of a form field as CRLF. React Native does not.
    note: note.replaceAll('\r\n', '\n'),
  };
}

export function createVendorServer(world: SimulatedWorld): Express {
  const createHandler = createHandlerFactory<SimulatedVendor>(exchange =>
    world.runVendorExchange(exchange),
  );
  const app = createExpressApp();

  app.head(
    VENDOR_PATHS.health,
    createHandler(vendor => vendor.answerHealth()),
  );
  app.get(
    VENDOR_PATHS.manifest,
    createHandler((vendor, { connection, request }) =>
      vendor.answerManifest(connection, getBaseUrl(request)),
    ),
  );
  app.get(
    `${PACKAGES_PATH}/:name`,
    createHandler((vendor, { connection, request }) =>
      vendor.answerPackage(connection, request.path),
    ),
  );
  app.get(
    VENDOR_PATHS.catalog,
    createHandler((vendor, { connection, request }) =>
      vendor.answerCatalog(connection, getBaseUrl(request)),
    ),
  );
  app.post(
    VENDOR_PATHS.uploads,
    createHandler((vendor, context) =>
      receiveMultipartFile(context, 'file', upload =>
        vendor.receiveUpload(context.connection, readUploadFields(context.request), upload),
      ),
    ),
  );
  app.get(
    MANUAL_PATH,
    createHandler(() => createHtmlResponse(MANUAL_PAGE)),
  );
  // The files have a few kB, so they skip the pacing and get Express' range support.
  app.use(
    MEDIA_PATH,
    (_request, response, next) => {
      if (!world.getState().hasInternet) {
        response.destroy();
      } else if (world.settings.catalogFault === 'missingMedia') {
        response.sendStatus(404);
      } else {
        next();
      }
    },
    express.static(join(__dirname, 'media'), { cacheControl: false }),
  );
  return app;
}

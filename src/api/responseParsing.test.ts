import fc from 'fast-check';
import { AppError } from '../lib/AppError';
import { parseDeviceIdentity, parseLogListing, parseVersionReport } from './deviceProtocol';
import { parseManifest, parseUploadReceipt, parseVideoCatalog } from './vendorProtocol';

const BASE_URL = 'https://api.roundout.test';
const RUN_OPTIONS = { seed: 20_417, numRuns: 300 };

const arbitraryValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** Mostly valid, since arbitrary JSON alone would fail at the first field. */
const mutateFields = (validFields: object) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(validFields)), arbitraryValue, { maxKeys: 2 })
    .map(mutatedFields => ({ ...validFields, ...mutatedFields }));

const mutateList = (listName: string, validFields: object) =>
  fc.record({ [listName]: fc.array(fc.oneof(mutateFields(validFields), arbitraryValue)) });

const VERSION_REPORT = { serial: 'R4-1', firmwareVersion: '1.2.2' };

const PARSERS = [
  ['probe', parseDeviceIdentity, mutateFields({ ...VERSION_REPORT, model: 'radar400' })],
  ['version', parseVersionReport, mutateFields(VERSION_REPORT)],
  ['upload', parseUploadReceipt, mutateFields({ referenceCode: 'RO-1' })],
  ['listing', parseLogListing, mutateList('logs', { name: 'a', type: 'log', size: 1, date: 0 })],
  [
    'manifest',
    body => parseManifest(body, BASE_URL),
    mutateList('packages', {
      family: 'radar400',
      version: '1.2.3',
      fromVersions: ['1.2.21'],
      sha256: 'a'.repeat(64),
      size: 1,
      notes: '',
      url: BASE_URL,
    }),
  ],
  [
    'catalog',
    body => parseVideoCatalog(body, BASE_URL),
    mutateList('videos', {
      id: 'a',
      title: 'A',
      family: 'all',
      category: 'operation',
      duration: 1,
      streamUrl: BASE_URL,
      thumbUrl: BASE_URL,
    }),
  ],
] as const;

function returnsValueOrAppError(parseBody, body): boolean {
  try {
    return typeof parseBody(body) === 'object';
  } catch (error) {
    return error instanceof AppError;
  }
}

describe.each(PARSERS)('the parser of the %s response', (_name, parseBody, mutatedBody) => {
  it.each([
    ['an HTML page', '<!doctype html><title>Sign in</title>'],
    ['an empty body', ''],
    ['null', null],
    ["another server's JSON", { status: 'ok' }],
  ])('refuses %s', (_description, body) => {
    expect(() => parseBody(body)).toThrow(expect.objectContaining({ code: 'invalidResponse' }));
  });

  it.each([
    ['arbitrary JSON and text', arbitraryValue],
    ['a valid body with arbitrary fields', mutatedBody],
  ])('returns a value or an AppError for %s', (_description, arbitraryBody) => {
    const property = fc.property(arbitraryBody, body => {
      expect(returnsValueOrAppError(parseBody, body)).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

import fc from 'fast-check';
import { AppError } from '../lib/AppError';
import { compareFirmwareVersions } from '../lib/firmwareVersion';
import { recordSchemas } from '../types/records';
import * as deviceProtocol from './deviceProtocol';
import { versionSchema } from './responseParsing';
import * as vendorProtocol from './vendorProtocol';

const { getLogPath, parseDeviceIdentity, parseLogListing, parseVersionReport } = deviceProtocol;
const { parseManifest, parseUploadReceipt, parseVideoCatalog } = vendorProtocol;

const BASE_URL = 'https://api.roundout.test';
const RUN_OPTIONS = { seed: 20_417, numRuns: 500 };

/** Values that get past a field's type check, and reach its pattern or its conversion. */
const nearlyValidValue = fc.oneof(
  fc.stringMatching(/^ ?v?\d{1,25}(\.\d{1,25}){0,3}([-+][\w.-]{0,6}){0,2}$/),
  fc.stringMatching(/^20\d\d-?W?\d\d-?\d{0,3}([T ][\d:.,]{0,12}(Z|[+-][\d:]{0,5})?)?$/),
  fc.stringMatching(/^https?:\/\/[\w.:@%#?/[\]-]{0,20}$/),
  fc.double(),
  fc.constantFrom('__proto__', 'constructor', '\ud800', '..'),
);

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  nearlyValidValue,
);

/** Mostly valid, since arbitrary JSON alone would fail at the first field. */
const mutateFields = (validFields: object) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(validFields)), arbitraryValue, { maxKeys: 2 })
    .map(mutatedFields => ({ ...validFields, ...mutatedFields }));

const mutateList = (listName: string, validFields: object) =>
  fc.record({
    // One malformed entry refuses a manifest, so some lists have no arbitrary entry.
    [listName]: fc.oneof(
      fc.array(mutateFields(validFields), { maxLength: 1 }),
      fc.array(fc.oneof(mutateFields(validFields), arbitraryValue)),
    ),
  });

const VERSION_REPORT = { serial: 'R4-1', firmwareVersion: '1.2.2' };

const LOG_ENTRY = { name: 'a', type: 'log', size: 1, date: 0 };

const PARSERS = [
  ['probe', parseDeviceIdentity, mutateFields({ ...VERSION_REPORT, model: 'radar400' })],
  ['version', parseVersionReport, mutateFields(VERSION_REPORT)],
  ['upload', parseUploadReceipt, mutateFields({ referenceCode: 'RO-1' })],
  ['listing', parseLogListing, mutateList('logs', LOG_ENTRY)],
  [
    'manifest',
    parseManifest,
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
    parseVideoCatalog,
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
    return typeof parseBody(body, BASE_URL) === 'object';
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
    expect(() => parseBody(body, BASE_URL)).toThrow(
      expect.objectContaining({ code: 'invalidResponse' }),
    );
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

it('every parser of the two protocols is fuzzed', () => {
  const exportNames = Object.keys({ ...deviceProtocol, ...vendorProtocol });

  expect(PARSERS.map(([, parseBody]) => parseBody.name).sort()).toEqual(
    exportNames.filter(name => name.startsWith('parse')).sort(),
  );
});

describe('a value that a parser accepts', () => {
  it('can be compared, if it is a version', () => {
    const versionText = fc.stringMatching(/^v?\d{1,25}\.\d{1,3}\.\d{1,3}([-+][\w.-]{0,6}){0,2}$/);
    const property = fc.property(versionText, text => {
      const { success, data } = versionSchema.safeParse(text);
      fc.pre(success);

      expect(compareFirmwareVersions('radar400', data, data)).toBe(0);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('can be requested and stored, if it is a log', () => {
    const storedFieldsSchema = recordSchemas.logFile.pick({ recordedAt: true, sizeBytes: true });
    const property = fc.property(mutateFields(LOG_ENTRY), entry => {
      const [log] = parseLogListing({ logs: [entry] }).logs;
      fc.pre(log !== undefined);

      expect(getLogPath(log).split('/')).toHaveLength(5);
      expect(storedFieldsSchema.safeParse(log).success).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

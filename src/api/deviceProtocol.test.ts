import { parseDeviceIdentity, parseLogListing, parseVersionReport } from './deviceProtocol';

const IDENTITY = { model: 'radar400', serial: 'R4-20417', firmwareVersion: '1.2.2' };
const LOG_ENTRY = { name: 'a.log', type: 'flight', size: 412_000, date: '2024-01-09T16:20:00Z' };
const INVALID_RESPONSE = expect.objectContaining({ code: 'invalidResponse' });

const parseLogEntries = (...overrides) =>
  parseLogListing({ logs: overrides.map(fields => ({ ...LOG_ENTRY, ...fields })) });

describe('parseDeviceIdentity', () => {
  it.each([
    ['unknown fields', { uptime: 12 }],
    ['another letter case and whitespace in the model', { model: ' Radar400\n' }],
    ['whitespace around the serial', { serial: ' R4-20417 ' }],
    ['a leading v and whitespace in the version', { firmwareVersion: ' v1.2.2 ' }],
  ])('ignores %s', (_description, fields) => {
    expect(parseDeviceIdentity({ ...IDENTITY, ...fields })).toEqual(IDENTITY);
  });

  it('keeps a prerelease suffix', () => {
    const identity = parseDeviceIdentity({ ...IDENTITY, firmwareVersion: '1.2.3-beta' });

    expect(identity.firmwareVersion).toBe('1.2.3-beta');
  });

  it.each(['serial', 'firmwareVersion'])('refuses a %s that is too large for a record', field => {
    const identity = { ...IDENTITY, [field]: '1.2.3-'.padEnd(2_000_000, 'a') };

    expect(() => parseDeviceIdentity(identity)).toThrow(INVALID_RESPONSE);
  });

  it('returns an unknown model', () => {
    expect(parseDeviceIdentity({ ...IDENTITY, model: 'Radar900' }).model).toBe('radar900');
  });

  it.each([{ serial: ' ' }, { model: undefined }, { firmwareVersion: '1.2' }])(
    'refuses an identity with %p',
    fields => {
      expect(() => parseDeviceIdentity({ ...IDENTITY, ...fields })).toThrow(INVALID_RESPONSE);
    },
  );
});

describe('parseVersionReport', () => {
  it('normalizes the serial and the version', () => {
    expect(parseVersionReport({ serial: ' R4-1 ', firmwareVersion: 'V1.2.21' })).toEqual({
      serial: 'R4-1',
      firmwareVersion: '1.2.21',
    });
  });

  it('refuses a version without a serial', () => {
    expect(() => parseVersionReport({ firmwareVersion: '1.2.21' })).toThrow(INVALID_RESPONSE);
  });
});

describe('parseLogListing', () => {
  it('ignores unknown fields', () => {
    expect(parseLogEntries({ checksum: 'x' }).logs).toEqual([
      { name: 'a.log', type: 'flight', sizeBytes: 412_000, recordedAt: '2024-01-09T16:20:00.000Z' },
    ]);
  });

  it('reads a size that is a numeric string', () => {
    expect(parseLogEntries({ size: '1200' }).logs).toMatchObject([{ sizeBytes: 1_200 }]);
  });

  it('keeps a log that has no date', () => {
    const listing = parseLogListing({ logs: [{ name: 'a.log', type: 'log', size: 0 }] });

    expect(listing.logs).toMatchObject([{ recordedAt: null }]);
  });

  it("keeps a name's whitespace, which is part of its path", () => {
    expect(parseLogEntries({ name: ' A.log ' }).logs).toMatchObject([{ name: ' A.log ' }]);
  });

  it.each([
    { name: undefined },
    { name: '' },
    { name: '..' },
    { name: '\ud83d.log' },
    { type: 7 },
    { size: -1 },
    { size: 1.5 },
    { size: '' },
    { size: '12 kB' },
    { size: null },
  ])('leaves out and counts an entry with %p', fields => {
    const listing = parseLogEntries({ name: 'valid.log' }, fields);

    expect(listing).toMatchObject({ logs: [{ name: 'valid.log' }], unreadableCount: 1 });
  });

  it('returns a repeated entry once', () => {
    expect(parseLogEntries({}, {}).logs).toHaveLength(1);
  });

  it('sorts newest first, then undated logs by name', () => {
    const { logs } = parseLogEntries(
      { name: 'undated b', date: null },
      { name: 'older', date: '2020-01-01' },
      { name: 'undated a', date: 0 },
      { name: 'newer', date: '2021-01-01' },
    );

    expect(logs.map(log => log.name)).toEqual(['newer', 'older', 'undated a', 'undated b']);
  });

  it('accepts 20,000 logs', () => {
    const logs = Array.from({ length: 20_000 }, (_, size) => ({ ...LOG_ENTRY, size }));

    expect(parseLogListing({ logs }).logs).toHaveLength(20_000);
  });

  it('refuses more than 20,000 logs and names the limit', () => {
    expect(() => parseLogListing({ logs: Array(20_001).fill(LOG_ENTRY) })).toThrow(
      expect.objectContaining({ code: 'limitExceeded', limit: 20_000 }),
    );
  });
});

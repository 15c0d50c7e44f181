import { parseManifest, parseUploadReceipt, parseVideoCatalog } from './vendorProtocol';

const BASE_URL = 'http://127.0.0.1:4102';
const INVALID_RESPONSE = expect.objectContaining({ code: 'invalidResponse' });

const PACKAGE_FIELDS = {
  family: 'radar400',
  version: '1.2.21',
  fromVersions: ['1.2.2'],
  sha256: 'ab'.repeat(32),
  url: 'https://cdn.roundout.test/a.bin',
};
const VIDEO_FIELDS = {
  id: 'intro',
  title: 'Introduction',
  family: 'all',
  category: 'operation',
  streamUrl: 'https://cdn.roundout.test/a.mp4',
  thumbUrl: 'https://cdn.roundout.test/a.jpg',
};

const EXPECTED_PACKAGE = { ...PACKAGE_FIELDS, sizeBytes: 2_000, releaseNotes: 'Notes' };
const EXPECTED_VIDEO = { ...VIDEO_FIELDS, durationSec: 90 };

const UNTRUSTED_URLS = [
  'http://cdn.roundout.test/a',
  'http://127.0.0.1:41020/a',
  'http://127.0.0.1:4102@cdn.roundout.test/a',
  'file:///a',
  '/a',
];

function parsePackages(...overrides) {
  const entry = { ...PACKAGE_FIELDS, size: 2_000, notes: 'Notes' };
  return parseManifest({ packages: overrides.map(fields => ({ ...entry, ...fields })) }, BASE_URL);
}

function parseVideos(...overrides) {
  const videos = overrides.map(fields => ({ ...VIDEO_FIELDS, duration: 90, ...fields }));
  return parseVideoCatalog({ videos }, BASE_URL);
}

describe('parseManifest', () => {
  it.each([
    { channel: 'stable' },
    { family: ' RADAR400 ' },
    { sha256: ` ${'AB'.repeat(32)}\n` },
    { version: ' v1.2.21 ' },
    { fromVersions: ['v1.2.2 '] },
    { size: '2000' },
  ])('reads a package with %p as the clean one', fields => {
    expect(parsePackages(fields)).toEqual([EXPECTED_PACKAGE]);
  });

  it('reads missing notes as empty', () => {
    expect(parsePackages({ notes: undefined })).toMatchObject([{ releaseNotes: '' }]);
  });

  it('keeps a prerelease apart from its release', () => {
    expect(parsePackages({ version: '1.2.3' }, { version: '1.2.3-beta' })).toHaveLength(2);
  });

  it('leaves out a package of an unknown family, even a malformed one', () => {
    expect(parsePackages({ family: 'radar900', sha256: 7 }, {})).toEqual([EXPECTED_PACKAGE]);
  });

  it("accepts a URL with the vendor's origin", () => {
    expect(parsePackages({ url: `${BASE_URL}/a.bin` })).toHaveLength(1);
  });

  it.each([
    { family: undefined },
    { version: 'latest' },
    { fromVersions: '1.2.2' },
    { sha256: 'abc' },
    { size: 0 },
    ...UNTRUSTED_URLS.map(url => ({ url })),
  ])('refuses the manifest if one package has %p', fields => {
    expect(() => parsePackages({ version: '1.2.3' }, fields)).toThrow(INVALID_RESPONSE);
  });

  it('refuses a package that is too large for a record', () => {
    expect(() => parsePackages({ notes: 'x'.repeat(2_000_000) })).toThrow(INVALID_RESPONSE);
  });

  it('refuses two packages for one family and version', () => {
    expect(() => parsePackages({}, { version: 'v1.2.21' })).toThrow(INVALID_RESPONSE);
  });

  it('accepts one version in two families', () => {
    expect(parsePackages({}, { family: 'announcer500' })).toHaveLength(2);
  });

  it('refuses more than 1,000 packages and names the limit', () => {
    expect(() => parsePackages(...Array(1_001).fill({}))).toThrow(
      expect.objectContaining({ code: 'limitExceeded', limit: 1_000 }),
    );
  });
});

describe('parseVideoCatalog', () => {
  it.each([{ views: 3 }, { family: ' All ' }, { category: 'OPERATION ' }, { duration: '90' }])(
    'reads a video with %p as the clean one',
    fields => {
      expect(parseVideos(fields)).toEqual({ videos: [EXPECTED_VIDEO], unreadableCount: 0 });
    },
  );

  it('leaves out a video of an unknown family without counting it', () => {
    expect(parseVideos({ id: 'other', family: 'radar900' }, {})).toEqual({
      videos: [EXPECTED_VIDEO],
      unreadableCount: 0,
    });
  });

  it.each([
    { title: ' ' },
    { category: 'news' },
    { duration: '1:30' },
    { thumbUrl: UNTRUSTED_URLS[0] },
    ...UNTRUSTED_URLS.map(streamUrl => ({ streamUrl })),
  ])('leaves out and counts a video with %p', fields => {
    expect(parseVideos({ id: 'other', ...fields }, {})).toEqual({
      videos: [EXPECTED_VIDEO],
      unreadableCount: 1,
    });
  });

  it('uses the last of several videos with one id', () => {
    expect(parseVideos({ title: 'Earlier' }, {}).videos).toEqual([EXPECTED_VIDEO]);
  });

  it('refuses more than 2,000 videos and names the limit', () => {
    expect(() => parseVideos(...Array(2_001).fill({}))).toThrow(
      expect.objectContaining({ code: 'limitExceeded', limit: 2_000 }),
    );
  });
});

describe('parseUploadReceipt', () => {
  it('returns the reference code', () => {
    expect(parseUploadReceipt({ referenceCode: ' RO-7K3M9Q ', id: 1 })).toEqual({
      referenceCode: 'RO-7K3M9Q',
    });
  });

  it.each(['', null, '<b>RO</b>', 'Please sign in'])('refuses the code %p', referenceCode => {
    expect(() => parseUploadReceipt({ referenceCode })).toThrow(INVALID_RESPONSE);
  });
});

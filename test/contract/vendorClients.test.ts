import { computeSha256 } from '../../dev/simulator/byteSource';
import { SAMPLE_VIDEOS } from '../fakes/sampleVideos';
import {
  createExpiringOptions,
  createOptions,
  describeContract,
  getDestinationPath,
  REQUEST_FAULT_ERRORS,
  writeDocument,
} from './contractTargets';

describeContract('the update manifest', getTarget => {
  const fetchPackages = () => getTarget().updateManifest.fetchPackages(createOptions());

  async function downloadFirstPackage() {
    const { disk, updateManifest } = getTarget();
    const [listedPackage] = await fetchPackages();
    await updateManifest.downloadPackage(
      listedPackage.url,
      getDestinationPath(disk),
      createOptions(),
    );
    return { listedPackage, content: disk.readFile(getDestinationPath(disk)) };
  }

  it("lists the annunciator's two steps", async () => {
    const packages = await fetchPackages();

    expect(packages.filter(({ family }) => family === 'radar400')).toMatchObject([
      { version: '1.2.21', fromVersions: ['1.2.2'] },
      { version: '1.2.3', fromVersions: ['1.2.21'] },
    ]);
  });

  it('serves a package with the listed size and checksum', async () => {
    const { content, listedPackage } = await downloadFirstPackage();

    expect(listedPackage).toMatchObject({
      sizeBytes: content.length,
      sha256: computeSha256(content),
    });
  });

  it('serves the listed size with another checksum on the fault badHash', async () => {
    getTarget().world.applyPatch({ packageFault: 'badHash' });

    const { content, listedPackage } = await downloadFirstPackage();

    expect(content).toHaveLength(listedPackage.sizeBytes);
    expect(computeSha256(content)).not.toBe(listedPackage.sha256);
  });

  it('rejects a truncated package', async () => {
    getTarget().world.applyPatch({ packageFault: 'truncated' });

    await expect(downloadFirstPackage()).rejects.toMatchObject({ code: 'noResponse' });
  });

  it.each([...REQUEST_FAULT_ERRORS, ['malformedPackage', { code: 'invalidResponse' }] as const])(
    'rejects on the fault %s',
    async (manifestFault, expectedError) => {
      getTarget().world.applyPatch({ manifestFault });

      await expect(fetchPackages()).rejects.toMatchObject(expectedError);
    },
  );
});

describeContract('the video catalog', getTarget => {
  const fetchVideos = () => getTarget().videoCatalog.fetchVideos(createOptions());

  it('lists the videos', async () => {
    expect(await fetchVideos()).toMatchObject({ videos: SAMPLE_VIDEOS, unreadableCount: 0 });
  });

  it('counts malformed entries', async () => {
    getTarget().world.applyPatch({ catalogFault: 'malformedEntries' });

    expect(await fetchVideos()).toMatchObject({ videos: SAMPLE_VIDEOS, unreadableCount: 2 });
  });

  it.each(REQUEST_FAULT_ERRORS)('rejects on the fault %s', async (catalogFault, expectedError) => {
    getTarget().world.applyPatch({ catalogFault });

    await expect(fetchVideos()).rejects.toMatchObject(expectedError);
  });
});

describeContract('the health check', getTarget => {
  const checkHealth = () => getTarget().supportUpload.checkHealth(createOptions());

  it.each([
    ['home Wi-Fi', { network: 'home', isMobileDataOn: false }],
    ['mobile data', { network: 'radar400', isMobileDataOn: true }],
  ] as const)('passes over %s', async (_description, patch) => {
    getTarget().world.applyPatch(patch);

    await expect(checkHealth()).resolves.toBeUndefined();
  });

  it.each([
    ["with only a device's Wi-Fi", { isMobileDataOn: false }, 'noResponse'],
    ['when the vendor is offline', { vendorFault: 'offline' }, 'noResponse'],
    ['behind a captive portal', { vendorFault: 'captivePortal' }, 'invalidResponse'],
  ] as const)('fails %s', async (_description, patch, code) => {
    getTarget().world.applyPatch(patch);

    await expect(checkHealth()).rejects.toMatchObject({ code });
  });
});

describeContract('the support upload', getTarget => {
  const CONTENT = Buffer.from([0, 255, 13, 10, 45, 45, 200]);

  function uploadFile(overrides = {}, options = createOptions()) {
    const { disk, supportUpload } = getTarget();
    const request = {
      absolutePath: writeDocument(disk, CONTENT),
      batchId: 'batch-1',
      fileId: 'file-1',
      fileName: 'flight.log',
      note: '',
      contact: null,
    };
    return supportUpload.uploadFile({ ...request, ...overrides }, options);
  }

  const getReceivedUploads = () => getTarget().world.vendor.receivedUploads;

  it('delivers the bytes, the file name, the note and the contact unchanged', async () => {
    const fields = {
      fileName: '../着陸 "#1" 100%.log',
      note: 'Late "fifty" call 🛬\nSecond line: Привет, 着陸',
      contact: "o'brien@roundout.test",
    };

    const { referenceCode } = await uploadFile(fields);

    expect(getReceivedUploads()).toEqual([
      {
        ...fields,
        batchId: 'batch-1',
        idempotencyKey: 'batch-1:file-1',
        referenceCode,
        sha256: computeSha256(CONTENT),
        sizeBytes: CONTENT.length,
      },
    ]);
  });

  it('returns one reference code for the files of a batch', async () => {
    expect(await uploadFile({ fileId: 'file-2' })).toEqual(await uploadFile());
  });

  it('returns another reference code for another batch', async () => {
    expect(await uploadFile({ batchId: 'batch-2' })).not.toEqual(await uploadFile());
  });

  it('stores a file once if it is sent again after a lost response', async () => {
    getTarget().world.applyPatch({ uploadFault: 'responseLost' });
    await expect(uploadFile()).rejects.toMatchObject({ code: 'noResponse' });
    getTarget().world.applyPatch({ uploadFault: 'none' });

    await uploadFile();

    expect(getReceivedUploads()).toHaveLength(1);
  });

  it('refuses only the second file of a partial batch', async () => {
    getTarget().world.applyPatch({ uploadFault: 'partialBatch' });

    for (const fileName of ['first', 'second', 'third']) {
      await Promise.allSettled([uploadFile({ fileId: fileName, fileName })]);
    }

    expect(getReceivedUploads().map(upload => upload.fileName)).toEqual(['first', 'third']);
  });

  it.each(REQUEST_FAULT_ERRORS)('rejects on the fault %s', async (uploadFault, expectedError) => {
    getTarget().world.applyPatch({ uploadFault });

    await expect(uploadFile()).rejects.toMatchObject(expectedError);
  });

  it.each(['timeout', 'stalled'] as const)('waits for an abort on the fault %s', async fault => {
    getTarget().world.applyPatch({ uploadFault: fault });

    await expect(uploadFile({}, createExpiringOptions())).rejects.toMatchObject({
      code: 'aborted',
    });
  });

  it('rejects a missing file', async () => {
    await expect(uploadFile({ absolutePath: '/missing' })).rejects.toMatchObject({
      code: 'fileMissing',
    });
  });
});

import { readAllBytes } from '../../dev/simulator/byteSource';
import { createLog, createLogSet } from '../../dev/simulator/sampleLogs';
import {
  createExpiringOptions,
  createOptions,
  describeContract,
  getDestinationPath,
  REQUEST_FAULT_ERRORS,
} from './contractTargets';

describeContract('probing a device', getTarget => {
  const probeDevice = (options = createOptions()) => getTarget().deviceClient.probeDevice(options);

  it.each(['announcer500', 'announcer1000', 'radar400'] as const)(
    'reads the identity of the %s',
    async network => {
      const { world } = getTarget();
      world.applyPatch({ network });
      const { firmwareVersion, serial } = world.devices[network];

      expect(await probeDevice()).toEqual({ model: network, serial, firmwareVersion });
    },
  );

  it.each([
    ['wrongModel', 'announcer500'],
    ['unsupportedModel', 'announcer2000'],
  ] as const)('reports the model of a device with the fault %s', async (deviceFault, model) => {
    getTarget().world.applyPatch({ deviceFault });

    expect(await probeDevice()).toMatchObject({ model });
  });

  it.each(REQUEST_FAULT_ERRORS)('rejects on the fault %s', async (deviceFault, expectedError) => {
    getTarget().world.applyPatch({ deviceFault });

    await expect(probeDevice()).rejects.toMatchObject(expectedError);
  });

  it('gets no answer on home Wi-Fi', async () => {
    getTarget().world.applyPatch({ network: 'home' });

    await expect(probeDevice(createExpiringOptions())).rejects.toMatchObject({ code: 'aborted' });
  });

  it('fails without waiting when there is no network', async () => {
    getTarget().world.applyPatch({ network: 'none', isMobileDataOn: false });

    await expect(probeDevice()).rejects.toMatchObject({ code: 'noResponse' });
  });

  it('sends nothing if the signal is already aborted', async () => {
    await expect(probeDevice(createOptions(AbortSignal.abort()))).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(getTarget().world.devices.announcer1000.requestLog).toEqual([]);
  });
});

describeContract('listing logs', getTarget => {
  const listLogs = () => getTarget().deviceClient.listLogs(createOptions());

  it('returns the name, type, size and date of each log', async () => {
    const date = '2024-05-01T10:00:00.000Z';
    getTarget().world.devices.announcer1000.logs = [createLog({ name: 'a.log', date })];

    expect(await listLogs()).toEqual({
      logs: [{ name: 'a.log', type: 'log', sizeBytes: 1_000, recordedAt: date }],
      unreadableCount: 0,
    });
  });

  it("returns the annunciator's two log types", async () => {
    getTarget().world.applyPatch({ network: 'radar400' });

    const { logs } = await listLogs();

    expect(new Set(logs.map(log => log.type))).toEqual(new Set(['flight', 'radar']));
  });

  it('counts malformed entries', async () => {
    getTarget().world.applyPatch({ listingFault: 'malformedEntries' });

    expect(await listLogs()).toMatchObject({ unreadableCount: 2 });
  });

  it.each(REQUEST_FAULT_ERRORS)('rejects on the fault %s', async (listingFault, expectedError) => {
    getTarget().world.applyPatch({ listingFault });

    await expect(listLogs()).rejects.toMatchObject(expectedError);
  });
});

describeContract('downloading a log', getTarget => {
  const SAMPLE_LOG = createLog({ name: 'flight.log', sizeBytes: 100_000 });

  function downloadLog(log = SAMPLE_LOG, options = createOptions()) {
    const { deviceClient, disk, world } = getTarget();
    world.devices.announcer1000.logs = [log];
    return deviceClient.downloadLog(log, getDestinationPath(disk), options);
  }

  const readDownload = () => getTarget().disk.readFile(getDestinationPath(getTarget().disk));

  it.each([
    ['a text log', createLog({ name: 'a.log', sizeBytes: 1_234_567 })],
    ['a binary log', createLog({ name: 'a.bin', type: 'raw', sizeBytes: 2_345_678 })],
    ['an empty log', createLog({ name: 'a.log', sizeBytes: 0 })],
    ['a log whose type needs encoding', createLog({ name: 'a.log', type: 'gear / flaps #2' })],
    ...createLogSet('awkwardNames', 'announcer1000', '').map(log => [log.name, log] as const),
  ])('writes the exact bytes of %s', async (_description, log) => {
    const result = await downloadLog(log);

    const { sizeBytes } = log.content;
    expect(result).toEqual({ sizeBytes, contentLengthBytes: sizeBytes });
    expect(readDownload().equals(readAllBytes(log.content))).toBe(true);
  });

  it('reports the bytes received so far', async () => {
    const options = createOptions();

    await downloadLog(SAMPLE_LOG, options);

    expect(options.onProgress).toHaveBeenLastCalledWith(100_000);
  });

  it('returns all of a log that grew after the listing', async () => {
    getTarget().world.applyPatch({ logFault: 'grown' });

    expect(await downloadLog()).toEqual({ sizeBytes: 100_200, contentLengthBytes: 100_200 });
    expect(readDownload()).toHaveLength(100_200);
  });

  it.each([
    ['notFound', { code: 'httpStatus', statusCode: 404 }],
    ['serverError', { code: 'httpStatus', statusCode: 500 }],
    ['truncated', { code: 'noResponse' }],
  ] as const)('rejects on the fault %s', async (logFault, expectedError) => {
    getTarget().world.applyPatch({ logFault });

    await expect(downloadLog()).rejects.toMatchObject(expectedError);
  });

  it('is not affected by a fault for another file', async () => {
    getTarget().world.applyPatch({ logFault: 'notFound', faultyFileName: 'other.log' });

    expect(await downloadLog()).toEqual({ sizeBytes: 100_000, contentLengthBytes: 100_000 });
  });

  describe('that stalls', () => {
    async function startStalledDownload(logFault = 'stalled') {
      getTarget().world.applyPatch({ logFault });
      const controller = new AbortController();
      const options = createOptions(controller.signal);
      const firstProgress = new Promise(resolve => options.onProgress.mockImplementation(resolve));
      const errorPromise = downloadLog(SAMPLE_LOG, options).catch(error => error);
      await firstProgress;
      return { controller, errorPromise };
    }

    it('rejects when it is aborted', async () => {
      const { controller, errorPromise } = await startStalledDownload();

      controller.abort();

      expect(await errorPromise).toMatchObject({ code: 'aborted' });
    });

    it('rejects when the phone leaves the network', async () => {
      const { errorPromise } = await startStalledDownload();

      getTarget().world.applyPatch({ network: 'home' });

      expect(await errorPromise).toMatchObject({ code: 'noResponse' });
    });

    it("holds the device's single connection", async () => {
      await startStalledDownload();

      const probe = getTarget().deviceClient.probeDevice(createExpiringOptions());

      await expect(probe).rejects.toMatchObject({ code: 'aborted' });
    });

    it('frees the connection when it is aborted', async () => {
      const { controller } = await startStalledDownload();

      controller.abort();

      expect(await getTarget().deviceClient.probeDevice(createOptions())).toHaveProperty('serial');
    });

    it('leaves a dropped device silent', async () => {
      const { controller } = await startStalledDownload('deviceDropped');

      controller.abort();

      const probe = getTarget().deviceClient.probeDevice(createExpiringOptions());
      await expect(probe).rejects.toMatchObject({ code: 'aborted' });
    });
  });
});

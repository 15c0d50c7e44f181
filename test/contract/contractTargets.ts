import { SimulatedWorld } from '../../dev/simulator/SimulatedWorld';
import { startSimulator } from '../../dev/simulator/startSimulator';
import { createHttpClients } from '../../src/api/createHttpClients';
import type { ApiClients } from '../../src/types/apiClients';
import type { AppConfig } from '../../src/types/config';
import { createFakeApiClients } from '../fakes/createFakeApiClients';
import { FakeOperatingSystem } from '../fakes/FakeOperatingSystem';
import type { MemoryDisk } from '../fakes/MemoryDisk';
import { TEST_APP_CONFIG } from '../support/createTestPhone';

const PACKAGE_SIZE_BYTES = 200_000;

export const FREE_PORTS = { devicePort: 0, vendorPort: 0, controlPort: 0 };

export interface ContractTarget extends ApiClients {
  disk: MemoryDisk;
  world: SimulatedWorld;
  close(): Promise<void>;
}

/** The app's real clients, over the in-memory disk. */
export function createNodeHttpClients(world: SimulatedWorld, urls: Partial<AppConfig>) {
  const system = new FakeOperatingSystem('ios', world);
  const platformModules = { ...system.createModules(), Video: () => null, WebView: () => null };
  const clients = createHttpClients(platformModules, { ...TEST_APP_CONFIG, ...urls });
  return { ...clients, disk: system.disk };
}

async function startFakeTarget(): Promise<ContractTarget> {
  const world = new SimulatedWorld({ packageSizeBytes: PACKAGE_SIZE_BYTES });
  const { disk } = new FakeOperatingSystem('ios', world);
  const clients = createFakeApiClients(world, disk, TEST_APP_CONFIG.vendorApiBaseUrl);
  return { ...clients, disk, world, close: async () => world.reset() };
}

async function startHttpTarget(): Promise<ContractTarget> {
  const simulator = await startSimulator({ ...FREE_PORTS, packageSizeBytes: PACKAGE_SIZE_BYTES });
  const { close, deviceBaseUrl, vendorApiBaseUrl, world } = simulator;
  return { ...createNodeHttpClients(world, { deviceBaseUrl, vendorApiBaseUrl }), world, close };
}

/** Declares the same tests for the fakes and for the HTTP clients. Each test gets a new target. */
export function describeContract(
  title: string,
  declareTests: (getTarget: () => ContractTarget) => void,
): void {
  describe.each([
    ['in process', startFakeTarget],
    ['over HTTP', startHttpTarget],
  ])(`${title}, %s`, (_transportName, startTarget) => {
    let target: ContractTarget;
    beforeEach(async () => {
      target = await startTarget();
      target.world.applyPatch({ latencyMs: 0, transferRateBitsPerSecond: null });
    });
    afterEach(() => target.close());
    declareTests(() => target);
  });
}

export function createOptions(signal = new AbortController().signal) {
  return { signal, onProgress: jest.fn() };
}

/** For a request that gets no response, which only an abort ends. */
export const createExpiringOptions = () => createOptions(AbortSignal.timeout(200));

export function writeDocument(disk: MemoryDisk, content: string | Buffer): string {
  const path = `${disk.documentsPath}/source`;
  disk.writeFile(path, Buffer.from(content));
  return path;
}

export const getDestinationPath = (disk: MemoryDisk) => `${disk.documentsPath}/destination`;

/** Each fault that any JSON endpoint can have, with the error that a client reports for it. */
export const REQUEST_FAULT_ERRORS = [
  ['serverError', { code: 'httpStatus', statusCode: 500 }],
  ['clientError', { code: 'httpStatus', statusCode: 400 }],
  ['connectionReset', { code: 'noResponse' }],
  ['loginPage', { code: 'invalidResponse' }],
  ['emptyBody', { code: 'invalidResponse' }],
] as const;

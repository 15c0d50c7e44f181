import { AppError } from '../../src/lib/AppError';
import type { ApiClients, TransferOptions } from '../../src/types/apiClients';
import type { NativeModules } from '../fakes/FakeOperatingSystem';
import type { StorageOperations } from './StorageOperations';

type Method = (...args: unknown[]) => unknown;

const STORAGE_MODULE_NAMES = ['fileSystem', 'keyValueStorage'];
const DOWNLOAD_METHOD_NAMES = ['deviceClient.downloadLog', 'updateManifest.downloadPackage'];

/** They have no effect outside the process, and their callers need a value at once. */
const UNGUARDED_METHOD_NAMES = [
  'crypto.createHash',
  'crypto.randomUUID',
  'deviceInfo.getBuildNumber',
  'deviceInfo.getVersion',
  'localize.getLocales',
  'localize.uses24HourClock',
];

const createPendingPromise = () => new Promise<never>(() => {});

/** What a call returns after the kill, if that is not a promise. */
const RESULTS_AFTER_KILL: Record<string, unknown> = {
  'appState.addEventListener': { remove() {} },
  'netInfo.addEventListener': () => {},
};

function wrapMethods<Modules extends object>(
  modules: Modules,
  wrapMethod: (name: string, method: Method) => Method,
): Modules {
  for (const [moduleName, module] of Object.entries(modules)) {
    for (const [methodName, method] of Object.entries(module ?? {})) {
      if (typeof method === 'function') {
        module[methodName] = wrapMethod(`${moduleName}.${methodName}`, method as Method);
      }
    }
  }
  return modules;
}

/**
 * One run of the app. JavaScript cannot be stopped from outside, so a kill cuts it off instead:
 * its calls take no effect and never settle, and its requests break.
 */
export class AppProcess {
  isKilled = false;

  private readonly openRequests = new Set<AbortController>();

  constructor(
    private readonly operations: StorageOperations,
    private readonly onKill: () => void,
  ) {}

  kill(): void {
    if (!this.isKilled) {
      this.isKilled = true;
      this.openRequests.forEach(controller => controller.abort());
      this.onKill();
    }
  }

  guardModules(modules: NativeModules): NativeModules {
    return wrapMethods(modules, (name, method) =>
      UNGUARDED_METHOD_NAMES.includes(name) ? method : this.guardMethod(name, method),
    );
  }

  guardClients(clients: ApiClients): ApiClients {
    return wrapMethods(clients, (name, method) =>
      this.guardMethod(name, (...args) => this.runRequest(method, args)),
    );
  }

  private guardMethod(name: string, method: Method): Method {
    const isStorageOperation =
      DOWNLOAD_METHOD_NAMES.includes(name) ||
      STORAGE_MODULE_NAMES.some(moduleName => name.startsWith(`${moduleName}.`));
    return (...args) => {
      if (this.isKilled) {
        return RESULTS_AFTER_KILL[name] ?? createPendingPromise();
      }
      const result = isStorageOperation ? this.runOperation(name, method, args) : method(...args);
      return result instanceof Promise
        ? result.finally(() => this.isKilled && createPendingPromise())
        : result;
    };
  }

  private async runOperation(name: string, method: Method, args: unknown[]): Promise<unknown> {
    const isDownload = DOWNLOAD_METHOD_NAMES.includes(name);
    const operation = { name, args };
    if (this.operations.latencyMs > 0 && !isDownload) {
      await new Promise(resolve => setTimeout(resolve, this.operations.latencyMs));
      if (this.isKilled) {
        return createPendingPromise();
      }
    }
    this.operations.log.push(operation);
    if (this.operations.shouldFail(operation)) {
      const message = `ENOSPC: no space left on device, in ${name}`;
      // The file system library reports a failed write like any other interrupted download.
      throw isDownload ? new AppError('noResponse', message) : new Error(message);
    }
    const result = method(...args) as Promise<unknown>;
    if (this.operations.shouldKillAfter(operation)) {
      // Every other operation has taken effect by now, and a concurrent one must not follow it.
      if (isDownload) {
        await Promise.allSettled([result]);
      }
      this.kill();
    }
    return result;
  }

  /** A client method's last argument is its options. */
  private async runRequest(method: Method, args: unknown[]): Promise<unknown> {
    const options = args.at(-1) as TransferOptions;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    if (options.signal.aborted) {
      abortRequest();
    }
    options.signal.addEventListener('abort', abortRequest);
    this.openRequests.add(controller);
    try {
      return await method(...args.slice(0, -1), { ...options, signal: controller.signal });
    } finally {
      this.openRequests.delete(controller);
      options.signal.removeEventListener('abort', abortRequest);
    }
  }
}

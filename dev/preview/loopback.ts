import { parseOrigin } from '../../src/lib/urlOrigin';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** The Content-Security-Policy in index.html lists the same hosts. */
export const LOOPBACK_HOSTS = [LOOPBACK_ADDRESS, 'localhost'];

export function isLoopbackUrl(url: string): boolean {
  const origin = parseOrigin(url);
  return origin?.scheme === 'http' && LOOPBACK_HOSTS.includes(origin.host);
}

/** `npm run dev` starts the simulator on the ports that follow the preview's. */
export function getSimulatorPorts(previewPort: number) {
  return { devicePort: previewPort + 1, vendorPort: previewPort + 2, controlPort: previewPort + 3 };
}

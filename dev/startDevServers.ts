import { startDevelopmentPreview } from './preview/harness/previewServer';
import { getSimulatorPorts } from './preview/loopback';
import { startSimulator } from './simulator/startSimulator';

const DEFAULT_PREVIEW_PORT = 5173;
const MAX_PORT = 65_535;

function getPreviewPort(): number {
  const { PREVIEW_PORT } = process.env;
  const port = Number(PREVIEW_PORT || DEFAULT_PREVIEW_PORT);
  if (!Number.isInteger(port) || port < 1 || getSimulatorPorts(port).controlPort > MAX_PORT) {
    throw new Error(`PREVIEW_PORT is "${PREVIEW_PORT}", expected the first of four free ports`);
  }
  return port;
}

/** All servers run in this process, so Ctrl-C stops them together. */
async function startDevServers(): Promise<void> {
  const previewPort = getPreviewPort();
  const simulator = await startSimulator(getSimulatorPorts(previewPort));
  const preview = await startDevelopmentPreview(previewPort);
  console.log(`
  Roundout preview  ${preview.url}

  App alone         ${preview.url}/app
  Control panel     ${preview.url}/simulator
  Simulated device  ${simulator.deviceBaseUrl}
  Simulated vendor  ${simulator.vendorApiBaseUrl}

  Press Ctrl-C to stop.
`);
}

startDevServers().catch((error: Error) => {
  console.error(`Could not start: ${error.message}`);
  console.error('The servers use four consecutive ports. PREVIEW_PORT sets the first.');
  process.exit(1);
});

// `npm run simulator`: the servers without the preview, for the app on a phone or in the iOS Simulator.
import { parseArgs } from 'node:util';
import { CONTROL_PATHS } from './simulatorControl';
import { startSimulator } from './startSimulator';

async function runSimulator(): Promise<void> {
  // The defaults are the ports of `npm run dev`, so one .env serves both.
  const { values } = parseArgs({
    options: {
      'device-port': { type: 'string', default: '5174' },
      'vendor-port': { type: 'string', default: '5175' },
      'control-port': { type: 'string', default: '5176' },
    },
  });
  const { controlBaseUrl, deviceBaseUrl, vendorApiBaseUrl } = await startSimulator({
    devicePort: Number(values['device-port']),
    vendorPort: Number(values['vendor-port']),
    controlPort: Number(values['control-port']),
  });
  const [devicePort, vendorPort] = [deviceBaseUrl, vendorApiBaseUrl].map(url => new URL(url).port);
  console.log(`
  Put these in .env and build the app in debug mode:
    DEVICE_BASE_URL=${deviceBaseUrl}
    VENDOR_API_BASE_URL=${vendorApiBaseUrl}

  For an Android phone on USB:
    adb reverse tcp:${devicePort} tcp:${devicePort}
    adb reverse tcp:${vendorPort} tcp:${vendorPort}

  To join another device or inject a fault:
    curl -X PATCH -H 'Content-Type: application/json' -d '{"network":"radar400"}' ${controlBaseUrl}${CONTROL_PATHS.state}

  Press Ctrl-C to stop.
`);
}

runSimulator().catch((error: Error) => {
  console.error(`Could not start the simulator: ${error.message}`);
  process.exit(1);
});

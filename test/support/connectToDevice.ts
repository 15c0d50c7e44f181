import type { SimulatedDeviceId } from '../../dev/simulator/simulatorControl';
import { connectDevice } from '../../src/services/connection/connectDevice';
import type { Device } from '../../src/types/devices';
import { advanceUntilSettled } from './advanceTime';
import {
  createTestPhone,
  type TestApp,
  type TestPhone,
  type TestPhoneOptions,
} from './createTestPhone';

/** Joins the device's Wi-Fi and connects to it. Resolves to the saved record. */
export async function connectToDevice(
  phone: TestPhone,
  { store }: TestApp,
  simulatedDeviceId: SimulatedDeviceId = 'announcer1000',
): Promise<Device> {
  phone.world.applyPatch({ network: simulatedDeviceId });
  const { family } = phone.world.devices[simulatedDeviceId];
  const result = await advanceUntilSettled(store.dispatch(connectDevice(family)));
  const device = result.outcome === 'connected' && store.getState().records.device[result.deviceId];
  if (!device) {
    throw new Error(`Outcome for ${simulatedDeviceId} is ${result.outcome}, expected connected`);
  }
  return device;
}

/** A new phone whose app is launched and connected to one device. */
export async function launchConnectedApp(
  simulatedDeviceId: SimulatedDeviceId = 'announcer1000',
  options: TestPhoneOptions = {},
) {
  const phone = createTestPhone({ network: simulatedDeviceId, ...options });
  const app = await phone.launchApp();
  const device = await connectToDevice(phone, app, simulatedDeviceId);
  const { world } = phone;
  return { ...app, phone, world, device, simulatedDevice: world.devices[simulatedDeviceId] };
}

import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchConnectedApp } from '../../../test/support/connectToDevice';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { seedDevice } from '../../../test/support/seedPhone';
import { selectDeviceConnectionStatus, selectDevices } from '../../redux/deviceSelectors';
import { probeConnection } from './checkConnection';

const getStatus = ({ store, device }) => selectDeviceConnectionStatus(store.getState(), device.id);

async function sendProbes({ store, world }, deviceFaults) {
  for (const deviceFault of deviceFaults) {
    world.applyPatch({ deviceFault });
    await advanceUntilSettled(store.dispatch(probeConnection()));
  }
}

describe('the connection status', () => {
  it('stays connected after two failed probes', async () => {
    const app = await launchConnectedApp();

    await sendProbes(app, ['timeout', 'timeout']);

    expect(getStatus(app)).toBe('connected');
  });

  it('is unreachable after three failed probes', async () => {
    const app = await launchConnectedApp();

    await sendProbes(app, ['timeout', 'connectionReset', 'loginPage']);

    expect(getStatus(app)).toBe('unreachable');
  });

  it('counts only consecutive failures', async () => {
    const app = await launchConnectedApp();

    await sendProbes(app, ['timeout', 'timeout', 'none', 'timeout']);

    expect(getStatus(app)).toBe('connected');
  });

  it('is differentDevice when another serial answers', async () => {
    const app = await launchConnectedApp();
    app.simulatedDevice.serial = 'A10-00002';

    await sendProbes(app, ['none']);

    expect(getStatus(app)).toBe('differentDevice');
  });

  it('is connected again after the device restarts onto a new network', async () => {
    const app = await launchConnectedApp();
    app.simulatedDevice.restart();
    await sendProbes(app, ['none', 'none', 'none']);
    await advanceTime(5_000);

    await sendProbes(app, ['none']);

    expect(getStatus(app)).toBe('connected');
  });

  it('is checked on return to the foreground', async () => {
    const app = await launchConnectedApp();
    app.phone.system.setAppState('background');
    app.world.applyPatch({ deviceFault: 'timeout' });

    app.phone.system.setAppState('active');
    await advanceTime(12_000);

    expect(getStatus(app)).toBe('unreachable');
  });

  it('is not interrupted by a probe on return to the foreground', async () => {
    const app = await launchConnectedApp();
    const statuses = new Set();
    app.store.subscribe(() => statuses.add(getStatus(app)));

    app.phone.system.setAppState('active');
    await advanceTime(5_000);

    expect([...statuses]).toEqual(['connected']);
  });
});

describe('at launch', () => {
  it('no probe is sent without a saved device', async () => {
    const phone = createTestPhone();

    await phone.launchApp();
    await advanceTime(5_000);

    expect(phone.world.devices.announcer1000.requestLog).toEqual([]);
  });

  it('the saved device that answers is listed first', async () => {
    const phone = createTestPhone({ network: 'radar400' });
    await seedDevice(phone, 'announcer500', { lastConnectedAt: '2028-01-01T00:00:00.000Z' });
    const device = await seedDevice(phone, 'radar400');

    const { store } = await phone.launchApp();
    await advanceTime(1_000);

    expect(selectDevices(store.getState())[0].id).toBe(device.id);
  });
});

import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { connectToDevice, launchConnectedApp } from '../../../test/support/connectToDevice';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { selectDevices } from '../../redux/deviceSelectors';
import { connectDevice } from './connectDevice';

async function connectOnNewPhone(options, preparePhone = _phone => {}) {
  const phone = createTestPhone(options);
  preparePhone(phone);
  const { store } = await phone.launchApp();
  const result = await advanceUntilSettled(store.dispatch(connectDevice('announcer1000')));
  return { phone, result, devices: selectDevices(store.getState()) };
}

describe('connectDevice', () => {
  it.each(['android', 'ios'])('saves the serial and version on %s', async operatingSystem => {
    const { devices } = await connectOnNewPhone({ operatingSystem });

    expect(devices).toMatchObject([
      { family: 'announcer1000', serial: 'A10-30951', firmwareVersion: '3.1.0' },
    ]);
  });

  it('updates the record of a saved device', async () => {
    const app = await launchConnectedApp();
    app.simulatedDevice.firmwareVersion = '3.2.0';

    await connectToDevice(app.phone, app);

    expect(selectDevices(app.store.getState())).toMatchObject([
      { id: app.device.id, firmwareVersion: '3.2.0' },
    ]);
  });

  it('saves one record after a double tap', async () => {
    const { store } = await createTestPhone().launchApp();
    const connect = () => store.dispatch(connectDevice('announcer1000'));

    await advanceUntilSettled(Promise.all([connect(), connect()]));

    expect(selectDevices(store.getState())).toHaveLength(1);
  });

  it('saves two serials of one family as two devices', async () => {
    const app = await launchConnectedApp('radar400');

    await connectToDevice(app.phone, app, 'secondRadar400');

    expect(selectDevices(app.store.getState())).toHaveLength(2);
  });

  it('reports the model of a device that does not match', async () => {
    const { result } = await connectOnNewPhone({ network: 'radar400' });

    expect(result).toEqual({ outcome: 'wrongModel', model: 'radar400' });
  });

  it.each(['wrongModel', 'unsupportedModel', 'loginPage', 'emptyBody', 'serverError'])(
    'saves nothing with the fault %s',
    async deviceFault => {
      const { devices } = await connectOnNewPhone({ deviceFault });

      expect(devices).toEqual([]);
    },
  );

  it.each([
    ['android', 'home', true, 'otherWifi'],
    ['android', 'none', true, 'mobileData'],
    ['android', 'none', false, 'noWifi'],
    ['ios', 'home', true, 'otherWifi'],
    ['ios', 'none', true, 'mobileData'],
    ['ios', 'none', false, 'noWifi'],
  ])(
    'on %s with network %s and mobile data %s gives the cause %s',
    async (operatingSystem, network, isMobileDataOn, cause) => {
      const { result } = await connectOnNewPhone({ operatingSystem, network, isMobileDataOn });

      expect(result).toEqual({ outcome: 'notConnected', cause });
    },
  );

  it('names a VPN as the cause', async () => {
    const { result } = await connectOnNewPhone({ network: 'home' }, phone =>
      phone.system.overrideNetworkState({ type: 'vpn' }),
    );

    expect(result).toEqual({ outcome: 'notConnected', cause: 'vpn' });
  });

  it('retries once on iOS, where the first request can meet the permission prompt', async () => {
    const phone = createTestPhone({ operatingSystem: 'ios', deviceFault: 'connectionReset' });
    const { store } = await phone.launchApp();

    const connection = store.dispatch(connectDevice('announcer1000'));
    await advanceTime(500);
    phone.world.applyPatch({ deviceFault: 'none' });

    expect(await advanceUntilSettled(connection)).toMatchObject({ outcome: 'connected' });
  });

  it('reports a record that could not be written', async () => {
    const { result } = await connectOnNewPhone({}, phone =>
      phone.operations.failWhen('keyValueStorage.setMany'),
    );

    expect(result).toEqual({ outcome: 'saveFailed' });
  });
});

import { REPLACEMENT_SERIAL } from '../../../dev/simulator/SimulatedDevice';
import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { launchReadyApp } from '../../../test/support/firmwareUpdates';
import { VERIFY_TIMEOUT_MS } from '../../constants/firmware';
import { probeConnection } from '../connection/checkConnection';

const launchAnnouncer = (installBehavior, options = {}) =>
  launchReadyApp('announcer1000', { installBehavior, ...options });

const getReadTimesMs = ({ requestLog }) =>
  requestLog.filter(request => request.requestLine === 'GET /api/version').map(read => read.timeMs);

function expectDone({ getNotice, getRun, getWarnings }) {
  expect(getRun().state).toBe('done');
  expect(getNotice()).toEqual({ type: 'verified', version: '3.2.0' });
  expect(getWarnings()).toEqual([]);
}

function expectDoNotFly({ getNotice, getRun, getWarnings }, finding) {
  expect(getRun().state).toBe('failed');
  expect(getNotice()).toBeNull();
  expect(getWarnings()).toMatchObject([{ record: { finding } }]);
}

const OLD_VERSION = { type: 'otherVersion', version: '3.1.0' };

describe('the result of an install', () => {
  it.each([
    ['is silent for 30 s', 'silentFor30Seconds'],
    ['resets the connection at 100%', 'resetAtEnd'],
    ['reports the old version for 5 s before it restarts', 'delayedRestart'],
  ])('is done when the device %s and returns with the target', async (_title, behavior) => {
    const app = await launchAnnouncer(behavior);

    await app.install();

    expectDone(app);
  });

  it.each([
    ['accepts the package and keeps its version', 'versionUnchanged', OLD_VERSION],
    ['stops reading at 93%', 'stallAt93Percent', OLD_VERSION],
    ['refuses the package', 'refused', OLD_VERSION],
    ['never returns', 'neverReturns', { type: 'noAnswer' }],
    [
      'is replaced by another serial with the target',
      'differentSerial',
      { type: 'otherDevice', serial: REPLACEMENT_SERIAL },
    ],
  ])('is "Do not fly" when the device %s', async (_title, behavior, finding) => {
    const app = await launchAnnouncer(behavior);

    await app.install();

    expectDoNotFly(app, finding);
  });

  it('is "Do not fly" at first, then done, when the device returns after 150 s', async () => {
    const app = await launchAnnouncer('silentFor150Seconds');
    await app.install();
    expectDoNotFly(app, { type: 'noAnswer' });

    await advanceTime(30_000);
    await advanceUntilSettled(app.store.dispatch(probeConnection()));

    expectDone(app);
  });

  it('is "Do not fly" when step 2 leaves the annunciator at 1.2.21', async () => {
    const app = await launchReadyApp();
    await app.install();
    app.world.applyPatch({ installBehavior: 'versionUnchanged' });

    await app.install();

    expectDoNotFly(app, { type: 'otherVersion', version: '1.2.21' });
  });

  it('is done after a retry with the stored package and no internet', async () => {
    const app = await launchAnnouncer('stallAt93Percent');
    await app.install();
    app.world.applyPatch({ installBehavior: 'normal', isMobileDataOn: false });

    await app.install();

    expectDone(app);
  });

  it('is not shown as a success while it cannot be saved', async () => {
    const app = await launchAnnouncer('normal');
    const install = app.startInstall();
    await app.advanceToPhase('verifying');

    app.phone.operations.failWhen('keyValueStorage.setMany');
    await advanceUntilSettled(install);

    expect(app.getNotice()).toEqual({ type: 'resultNotSaved', version: '3.2.0' });
    expect(app.getWarnings()).toHaveLength(1);
  });

  it('does not lead to step 2 while it cannot be saved', async () => {
    const app = await launchReadyApp();
    const install = app.startInstall();
    await app.advanceToPhase('verifying');

    app.phone.operations.failWhen(({ args }) => JSON.stringify(args).includes('unverifiedInstall'));
    await advanceUntilSettled(install);

    expect(app.getNextPackage().version).toBe('1.2.21');
  });
});

describe('the wait for the device', () => {
  it('reads every 2 s, up to and including the deadline', async () => {
    const { simulatedDevice, install } = await launchAnnouncer('versionUnchanged');

    await install();

    const readTimesMs = getReadTimesMs(simulatedDevice);
    const offsetsMs = readTimesMs.map(timeMs => timeMs - readTimesMs[0]);
    expect(offsetsMs).toEqual(Array.from({ length: 61 }, (_value, index) => index * 2_000));
  });

  it('reads once after a 4xx', async () => {
    const { simulatedDevice, install } = await launchAnnouncer('refused');

    await install();

    expect(getReadTimesMs(simulatedDevice)).toHaveLength(1);
  });

  it('lasts the full time after a dropped upload', async () => {
    const { simulatedDevice, install } = await launchAnnouncer('stallAt93Percent');

    await install();

    const readTimesMs = getReadTimesMs(simulatedDevice);
    expect(readTimesMs.at(-1) - readTimesMs[0]).toBe(VERIFY_TIMEOUT_MS);
  });

  it('never sends the package again', async () => {
    const { simulatedDevice, install } = await launchAnnouncer('stallAt93Percent');

    await install();

    const posts = simulatedDevice.requestLog.filter(({ requestLine }) => /^POST/.test(requestLine));
    expect(posts).toHaveLength(1);
  });

  it('counts 120 s from when the device went silent', async () => {
    const app = await launchAnnouncer('versionUnchanged');
    const install = app.startInstall();
    await advanceTime(100_000);

    app.simulatedDevice.firmwareVersion = '3.2.0';
    app.simulatedDevice.restart(110_000);
    await advanceUntilSettled(install);

    expectDone(app);
  });

  it('reads once more when the deadline passed in the background', async () => {
    const app = await launchAnnouncer('neverReturns', { operatingSystem: 'ios' });
    const install = app.startInstall();
    await advanceTime(20_000);

    const getTimeMs = performance.now.bind(performance);
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => getTimeMs() + 600_000);
    app.simulatedDevice.finishRestart();
    await advanceUntilSettled(install);
    clock.mockRestore();

    expectDone(app);
  });

  it('shows no "Do not fly" during a first attempt', async () => {
    const { startInstall, getWarnings } = await launchAnnouncer('versionUnchanged');

    void startInstall();
    await advanceTime(60_000);

    expect(getWarnings()).toEqual([]);
  });
});

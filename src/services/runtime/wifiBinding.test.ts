import { createWifiBinding } from './wifiBinding';

function createRecordedBinding({ hasWifi = true } = {}) {
  const calls = [];
  const wifiBinding = createWifiBinding({
    async bindToWifi() {
      calls.push('bind');
      if (!hasWifi) {
        throw new Error('No Wi-Fi network');
      }
    },
    async releaseWifi() {
      calls.push('release');
    },
  });
  return { calls, wifiBinding };
}

describe('wifiBinding', () => {
  it('binds before a task and releases after it', async () => {
    const { calls, wifiBinding } = createRecordedBinding();

    await wifiBinding.runBound(async () => calls.push('task'));

    expect(calls).toEqual(['bind', 'task', 'release']);
  });

  it('releases after a task that rejects', async () => {
    const { calls, wifiBinding } = createRecordedBinding();

    await Promise.allSettled([wifiBinding.runBound(() => Promise.reject(new Error('Aborted')))]);

    expect(calls).toEqual(['bind', 'release']);
  });

  it('binds afresh for each task and releases with the last reference', async () => {
    const { calls, wifiBinding } = createRecordedBinding();
    const release = wifiBinding.retain();

    await wifiBinding.runBound(async () => {});
    await wifiBinding.runBound(async () => {});
    await release();

    expect(calls).toEqual(['bind', 'bind', 'release']);
  });

  it('rejects with noWifi if there is no network', async () => {
    const { wifiBinding } = createRecordedBinding({ hasWifi: false });

    await expect(wifiBinding.runBound(async () => {})).rejects.toMatchObject({ code: 'noWifi' });
  });

  it('reports an overlap with a binding that has since been released', async () => {
    const { wifiBinding } = createRecordedBinding();
    const hasOverlapped = wifiBinding.trackOverlap();

    await wifiBinding.runBound(async () => {});

    expect(hasOverlapped()).toBe(true);
  });

  it('reports no overlap without a native module', async () => {
    const wifiBinding = createWifiBinding(null);
    const hasOverlapped = wifiBinding.trackOverlap();

    await wifiBinding.runBound(async () => {});

    expect(hasOverlapped()).toBe(false);
  });
});

import { FREE_PORTS } from '../../test/contract/contractTargets';
import { CONTROL_PATHS } from './simulatorControl';
import { startSimulator } from './startSimulator';

let simulator;

beforeEach(async () => {
  simulator = await startSimulator({ ...FREE_PORTS, packageSizeBytes: 1_000 });
});

afterEach(() => simulator.close());

const patchState = patch =>
  fetch(simulator.controlBaseUrl + CONTROL_PATHS.state, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(patch),
  });

const fetchPage = async (path, options = {}) => {
  const headers = { Accept: 'text/html' };
  return (await fetch(simulator.deviceBaseUrl + path, { headers, ...options })).text();
};

const fetchVideos = async () =>
  (await (await fetch(`${simulator.vendorApiBaseUrl}/videos/catalog.json`)).json()).videos;

describe('the control API', () => {
  it('responds to a patch with the derived state', async () => {
    const response = await patchState({ network: 'none', isMobileDataOn: false });

    expect(await response.json()).toMatchObject({ hasInternet: false, networkType: 'none' });
  });

  it.each([{ network: 'moon' }, { logFaults: 'stalled' }, { devices: { radar400: { logs: [] } } }])(
    'refuses the patch %j',
    async patch => {
      expect((await patchState(patch)).status).toBe(400);
    },
  );

  it('restores the initial state on a reset', async () => {
    const initialState = simulator.world.getState();
    await patchState({ logFault: 'stalled', devices: { radar400: { serial: 'R4-1' } } });

    const response = await fetch(simulator.controlBaseUrl + CONTROL_PATHS.reset, {
      method: 'POST',
    });

    expect(await response.json()).toEqual(initialState);
  });

  it('streams the state after a change', async () => {
    const events = (await fetch(simulator.controlBaseUrl + CONTROL_PATHS.events)).body.getReader();
    await events.read();

    await patchState({ network: 'home' });

    expect(String(Buffer.from((await events.read()).value))).toContain('"network":"home"');
  });
});

describe("the device's web interface", () => {
  it('escapes the serial', async () => {
    await patchState({ devices: { announcer1000: { serial: '<b>' } } });

    expect(await fetchPage('/about')).toContain('<dd>&lt;b&gt;</dd>');
  });

  it('keeps the submitted audio output', async () => {
    await fetchPage('/', { method: 'POST', body: new URLSearchParams({ audioOutput: 'wired' }) });

    expect(await fetchPage('/')).toContain('value="wired" checked');
  });
});

describe('a CORS preflight', () => {
  it('is answered although the device is silent', async () => {
    await patchState({ deviceFault: 'timeout' });

    expect((await fetch(simulator.deviceBaseUrl, { method: 'OPTIONS' })).status).toBe(204);
  });
});

describe('the sample media', () => {
  it('has a clip and a thumbnail for each video, with range support', async () => {
    const urls = (await fetchVideos()).flatMap(video => [video.streamUrl, video.thumbUrl]);

    const responses = await Promise.all(
      urls.map(url => fetch(url, { headers: { Range: 'bytes=0-9' } })),
    );

    expect(responses.map(response => response.status)).toEqual(Array(12).fill(206));
  });

  it('is unreachable without internet', async () => {
    const [video] = await fetchVideos();

    await patchState({ isMobileDataOn: false });

    await expect(fetch(video.thumbUrl)).rejects.toThrow('fetch failed');
  });
});

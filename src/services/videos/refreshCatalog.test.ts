import { SAMPLE_VIDEOS } from '../../../test/fakes/sampleVideos';
import { advanceTime, advanceUntilSettled } from '../../../test/support/advanceTime';
import { createTestPhone, TEST_START_TIME } from '../../../test/support/createTestPhone';
import { readStoredRecords } from '../../../test/support/seedPhone';
import { MAX_VIDEO_COUNT } from '../../constants/limits';
import { selectUnreadableRecordCount } from '../../redux/launchSlice';
import { selectCatalog, selectCatalogProblem } from '../../redux/videoSelectors';
import { refreshCatalog } from './refreshCatalog';

const SAMPLE_IDS = SAMPLE_VIDEOS.map(video => video.id);
const HOUR_MS = 3_600_000;

const createVideos = (count, fields = {}) =>
  Array.from({ length: count }, (_value, index) => ({
    ...SAMPLE_VIDEOS[0],
    id: String(count - index),
    ...fields,
  }));

const getVideoIds = store => selectCatalog(store.getState())?.videos.map(video => video.id);
const runRefresh = store => advanceUntilSettled(store.dispatch(refreshCatalog()));

async function launchWithCachedCatalog() {
  const phone = createTestPhone({ network: 'home' });
  const { store, dependencies } = await phone.launchApp();
  await runRefresh(store);
  await advanceTime(1_000);
  return { phone, store, dependencies, world: phone.world };
}

describe('the stored catalog', () => {
  it('keeps the order of the largest catalog across a restart', async () => {
    const { phone, store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(MAX_VIDEO_COUNT);
    await runRefresh(store);
    const storedEntries = [...phone.system.storedValues].reverse();
    phone.system.storedValues.clear();
    storedEntries.forEach(([key, value]) => phone.system.storedValues.set(key, value));

    const app = await phone.launchApp();

    expect(getVideoIds(app.store)).toEqual(world.vendor.videos.map(video => video.id));
  });

  it('has the date of the last successful refresh', async () => {
    const { phone, store } = await launchWithCachedCatalog();
    await advanceTime(HOUR_MS);
    await runRefresh(store);

    const app = await phone.launchApp();

    const cachedAtMs = Date.parse(selectCatalog(app.store.getState()).cachedAt);
    expect(Math.floor((cachedAtMs - TEST_START_TIME.getTime()) / HOUR_MS)).toBe(1);
  });

  it('does not rewrite the videos of an unchanged catalog', async () => {
    const { phone, store } = await launchWithCachedCatalog();
    const { videoItem } = await readStoredRecords(phone);

    await runRefresh(store);

    expect((await readStoredRecords(phone)).videoItem).toEqual(videoItem);
  });

  it('is replaced by a valid empty catalog', async () => {
    const { phone, store, world } = await launchWithCachedCatalog();
    world.applyPatch({ catalogFault: 'emptyList' });

    await runRefresh(store);

    expect(getVideoIds((await phone.launchApp()).store)).toEqual([]);
  });

  it('leaves out a video that is too large for a record', async () => {
    const { store, world } = await launchWithCachedCatalog();
    world.vendor.videos.push(...createVideos(1, { title: 'x'.repeat(2_500_000) }));

    await runRefresh(store);

    expect(getVideoIds(store)).toEqual(SAMPLE_IDS);
    expect(selectCatalog(store.getState()).unreadableCount).toBe(1);
  });

  it('loses its corrupt records at the next refresh', async () => {
    const { phone } = await launchWithCachedCatalog();
    const [{ id }] = (await readStoredRecords(phone)).videoItem;
    phone.system.storedValues.set(`videoItem:${id}`, '{');
    const { store } = await phone.launchApp();

    await runRefresh(store);

    const app = await phone.launchApp();
    expect(selectUnreadableRecordCount(app.store.getState())).toBe(0);
    expect(getVideoIds(app.store)).toEqual(SAMPLE_IDS);
  });
});

describe('a bad response', () => {
  it.each(['serverError', 'clientError', 'timeout', 'connectionReset', 'loginPage', 'emptyBody'])(
    'keeps the stored catalog after %s',
    async catalogFault => {
      const { phone, store, world } = await launchWithCachedCatalog();
      world.applyPatch({ catalogFault });

      await runRefresh(store);

      expect(selectCatalogProblem(store.getState())).toBe('refreshFailed');
      expect(getVideoIds((await phone.launchApp()).store)).toEqual(SAMPLE_IDS);
    },
  );

  it('keeps the catalog when every entry is malformed', async () => {
    const { store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(3, { title: '' });

    await runRefresh(store);

    expect(getVideoIds(store)).toEqual(SAMPLE_IDS);
  });

  it('reports a catalog over the limit', async () => {
    const { store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(MAX_VIDEO_COUNT + 1);

    await runRefresh(store);

    expect(selectCatalogProblem(store.getState())).toBe('tooManyVideos');
  });
});

// Replacing the catalog with 600 videos takes two writes and one removal.
describe.each([
  { fault: 'killAfter', ordinal: 1, expectedCount: SAMPLE_IDS.length },
  { fault: 'killAfter', ordinal: 2, expectedCount: 600 },
  { fault: 'failAt', ordinal: 1, expectedCount: SAMPLE_IDS.length },
  { fault: 'failAt', ordinal: 2, expectedCount: SAMPLE_IDS.length },
  { fault: 'failAt', ordinal: 3, expectedCount: 600 },
])('a replacement with $fault operation $ordinal', ({ fault, ordinal, expectedCount }) => {
  async function interruptReplacement() {
    const { phone, store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(600);
    phone.operations[fault](ordinal);
    await phone.runUntilKilled(store.dispatch(refreshCatalog()));
    return { phone, ...(await phone.launchApp()) };
  }

  it('leaves one whole catalog', async () => {
    const { store } = await interruptReplacement();

    expect(getVideoIds(store)).toHaveLength(expectedCount);
  });

  it('leaves no obsolete records after the next refresh', async () => {
    const { phone, store } = await interruptReplacement();

    await runRefresh(store);

    expect((await readStoredRecords(phone)).videoItem).toHaveLength(600);
  });
});

describe('refreshCatalog', () => {
  it('shows the fetched catalog when the disk is full', async () => {
    const { phone, store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(2);
    phone.operations.failWhen('keyValueStorage.setMany');

    await runRefresh(store);

    expect(getVideoIds(store)).toEqual(['2', '1']);
  });

  it('shows a fetched catalog only once it is stored', async () => {
    const { phone, store, world } = await launchWithCachedCatalog();
    world.vendor.videos = createVideos(2);
    phone.operations.latencyMs = 5_000;

    void store.dispatch(refreshCatalog());
    await advanceTime(1_000);

    expect(getVideoIds(store)).toEqual(SAMPLE_IDS);
  });

  it('replaces a request that is not responding', async () => {
    const { store, world } = await launchWithCachedCatalog();
    world.applyPatch({ catalogFault: 'timeout' });
    void store.dispatch(refreshCatalog());
    await advanceTime(1_000);
    world.applyPatch({ catalogFault: 'none' });

    await runRefresh(store);

    expect(selectCatalogProblem(store.getState())).toBeNull();
  });

  it('succeeds after the Wi-Fi binding that cut it off is released', async () => {
    const { dependencies, store, world } = await launchWithCachedCatalog();
    world.applyPatch({ network: 'announcer1000' });
    world.vendor.videos = createVideos(1);
    void dependencies.wifiBinding.runBound(
      () => new Promise(resolve => setTimeout(resolve, 5_000)),
    );
    await advanceTime();

    await runRefresh(store);

    expect(getVideoIds(store)).toEqual(['1']);
  });

  it('trusts a successful request over an offline report from NetInfo', async () => {
    const { phone, store } = await launchWithCachedCatalog();
    phone.system.overrideNetworkState({ isInternetReachable: false });

    await runRefresh(store);

    expect(selectCatalogProblem(store.getState())).toBeNull();
  });
});

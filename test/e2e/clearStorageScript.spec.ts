import { CLEAR_STORAGE_SCRIPT } from '../../src/screens/webInterface/clearStorageScript';
import { expect, test } from './support/fixtures';

/** A new tab has the origin's stored data and an empty sessionStorage, as a new WebView does. */
async function startVisit(context, simulator) {
  const page = await context.newPage();
  await page.addInitScript(CLEAR_STORAGE_SCRIPT);
  await page.goto(simulator.baseUrls.deviceBaseUrl);
  return page;
}

/** Resolves to whether the database had to be created. */
const openDatabase = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        let wasCreated = false;
        const request = indexedDB.open('settings');
        request.onupgradeneeded = () => (wasCreated = true);
        request.onsuccess = () => {
          request.result.close();
          resolve(wasCreated);
        };
      }),
  );

test('a visit does not see the IndexedDB of the last one', async ({ context, simulator }) => {
  await openDatabase(await startVisit(context, simulator));

  const page = await startVisit(context, simulator);

  expect(await openDatabase(page)).toBe(true);
});

test('a visit keeps its own IndexedDB across page loads', async ({ context, simulator }) => {
  const page = await startVisit(context, simulator);
  await openDatabase(page);

  await page.reload();

  expect(await openDatabase(page)).toBe(false);
});

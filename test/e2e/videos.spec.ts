import { expect, test } from './support/fixtures';

const getFirstVideo = page => page.getByRole('button', { name: 'Mounting the LiDAR sensor' });
const getPosition = page => page.locator('video').evaluate(video => video.currentTime);

async function openVideos(page) {
  await page.getByRole('tab', { name: 'Videos' }).click();
  await expect(getFirstVideo(page)).toBeVisible();
}

test.beforeEach(async ({ page, openApp, simulator }) => {
  await simulator.updateState({ network: 'home' });
  await openApp();
  await openVideos(page);
});

test('acceptance check 12: the cached list shows offline', async ({ page, simulator }) => {
  await simulator.updateState({ network: 'none', isMobileDataOn: false });
  await page.reload();

  await openVideos(page);

  await expect(page.getByText('Showing saved list')).toBeVisible();
});

test('a video plays', async ({ page }) => {
  await getFirstVideo(page).click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);
});

test('a video that failed plays on Retry', async ({ page, simulator }) => {
  await simulator.updateState({ catalogFault: 'missingMedia' });
  await getFirstVideo(page).click();
  await expect(page.getByText('This video could not be played')).toBeVisible();
  await simulator.updateState({ catalogFault: 'none' });

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);
});

test('rotating the phone keeps the same player', async ({ page }) => {
  await getFirstVideo(page).click();
  const player = await page.locator('video').elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('heading', { name: 'Mounting the LiDAR sensor' })).toBeHidden();
  expect(await player.evaluate(video => video.isConnected)).toBe(true);
});

test('a tablet shows the videos side by side', async ({ page }) => {
  const secondVideo = page.getByRole('button', { name: 'Choosing your reminders' });

  await page.setViewportSize({ width: 1024, height: 1366 });

  const getTop = async locator => (await locator.boundingBox()).y;
  await expect(async () => {
    expect(await getTop(secondVideo)).toBe(await getTop(getFirstVideo(page)));
  }).toPass();
});

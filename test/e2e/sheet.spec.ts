import { expect, test } from './support/fixtures';

test('an open sheet stays at the bottom edge when the window height changes', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Theme/ }).click();
  const getSheetBottom = async () => {
    const box = await page.getByRole('dialog', { name: 'Theme' }).boundingBox();
    return box && Math.round(box.y + box.height);
  };
  const { width, height } = page.viewportSize();
  await expect.poll(getSheetBottom).toBe(height);

  await page.setViewportSize({ width, height: 500 });

  await expect.poll(getSheetBottom).toBe(500);
});

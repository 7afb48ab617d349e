import { button, expect, openWith, swipeAway, test } from './support/app';
import { fingersOn } from './support/touch';

test('the chosen chip scrolls into view', async ({ page }) => {
  await page.goto('/countries');
  const all = button(page.getByRole('group', { name: 'Continent' }), 'All');
  await button(page, 'Oceania').tap();
  await expect(all).not.toBeInViewport();
  await page.getByLabel('Search countries').fill('france');
  await button(page, 'Clear filters').tap();
  await expect(all).toBeInViewport({ ratio: 1 });
});

test('a note of 40 line breaks makes a row of modest height', async ({
  page,
}) => {
  const stamps = [['PE', '2020-01-01', `a${'\n'.repeat(40)}z`]];
  await openWith(page, { stamps }, '/country/PE');
  const { height } = await page.getByTestId('stamp').boundingBox();
  expect(height).toBeLessThan(220);
});

test.describe('a list that swipes', () => {
  const stamps = Array.from({ length: 28 }, (_, n) => [
    'FR',
    `${2020 - n}-01-01`,
  ]);
  const row = (page, year) =>
    page.getByTestId('stamp').filter({ hasText: year });
  test.beforeEach(({ page }) => openWith(page, { stamps }, '/country/FR'));

  test('scrolls under a finger, and asks about the row that was swiped', async ({
    page,
  }) => {
    await expect(row(page, '2020')).toBeInViewport();
    const fingers = await fingersOn(page);
    await fingers.drag({ x: 200, y: 800 }, { x: 200, y: 150 });
    await expect(row(page, '2020')).not.toBeInViewport();
    await swipeAway(page, row(page, '2012'));
    await expect(page.getByRole('dialog')).toContainText('1 Jan 2012');
  });

  test('asks nothing for a swipe above its rows', async ({ page }) => {
    await swipeAway(page, row(page, '2019'));
    await button(page, 'Cancel').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await swipeAway(page, page.getByTestId('country-card'));
    await row(page, '2019').tap();
    await expect(page.getByRole('dialog')).toContainText('Edit stamp');
  });

  test('follows a mouse, and takes a short drag for no click', async ({
    page,
  }) => {
    const { x, y } = await row(page, '2019').boundingBox();
    await page.mouse.move(x + 300, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 250, y + 20, { steps: 10 });
    const left = async () => (await row(page, '2019').boundingBox()).x;
    await expect.poll(left).toBeLessThan(x - 20);
    await page.mouse.up();
    await expect.poll(left).toBe(x);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

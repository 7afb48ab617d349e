import { button, expect, openWith, test } from './support/app';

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

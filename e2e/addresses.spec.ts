import { button, expect, shown, test } from './support/app';

for (const [address, heading] of [
  ['/countries', 'Countries'],
  ['/assistant', 'Assistant'],
  ['/stats/', 'Stats'],
  ['/profile', 'Profile'],
  ['/stamps', 'All stamps'],
  ['/stamps?year=20x4', 'All stamps'],
  ['/countries?status=nonsense', 'Countries'],
  ['/country/FR/stamp/move?stampId=gone', 'France'],
  ['/country/FR', 'France'],
  ['/country/na', 'Namibia'],
  ['/country/FR/stamp?stampId=gone', 'France'],
  ['/country/FR?iso2=ZZ', 'France'],
  ['/country/GL', 'Not found'],
  ['/country/constructor', 'Not found'],
  ['/country/%E0', 'Not found'],
  ['/nowhere', 'Not found'],
]) {
  test(`${address} opens ${heading}`, async ({ page }) => {
    await page.goto(address);
    await expect(
      page.getByRole('heading', { name: heading, exact: true }),
    ).toBeVisible();
  });
}

test('a wrong address leads to the map', async ({ page }) => {
  await page.goto('/country/ZZ');
  await button(page, 'Go to the map').tap();
  await expect(shown(page, 'Surprise me')).toBeVisible();
});

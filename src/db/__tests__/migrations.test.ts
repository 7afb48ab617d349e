import { disk } from '../../../test-support/nativeSqlite';
import { migrate, MIGRATIONS } from '../migrations';
import { openDriver } from '../openDriver';

let driver;
beforeEach(async () => {
  driver = await openDriver();
  await migrate(driver);
  await driver.transact([["INSERT INTO wishes VALUES ('JP', 'then')"]]);
});
afterEach(() => driver.close());

const version = () => disk.run('PRAGMA user_version')[0].user_version;
const addColumn = 'ALTER TABLE wishes ADD COLUMN why TEXT';

test('a later migration runs once, on top of the rows that are there', async () => {
  await migrate(driver, [...MIGRATIONS, [addColumn]]);
  await migrate(driver, [...MIGRATIONS, [addColumn]]);
  expect(disk.run('SELECT * FROM wishes')).toEqual([
    { countryIso2: 'JP', addedAt: 'then', why: null },
  ]);
  expect(version()).toBe(MIGRATIONS.length + 1);
});

test('a migration that fails halfway changes nothing', async () => {
  await expect(
    migrate(driver, [...MIGRATIONS, [addColumn, 'NONSENSE']]),
  ).rejects.toBeDefined();
  expect(disk.run('SELECT * FROM wishes')).toEqual([
    { countryIso2: 'JP', addedAt: 'then' },
  ]);
  expect(version()).toBe(MIGRATIONS.length);
});

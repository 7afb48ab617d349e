import { disk } from '../../../test-support/nativeSqlite';
import { openDriver } from '../openDriver';
import { openSqliteRepository } from '../sqlite/openSqliteRepository';

test.each(['WAL', 'PERSIST', 'TRUNCATE'])(
  'after an erase, no note is in any file, edited and deleted ones included (%s journal)',
  async journalMode => {
    disk.journalMode = journalMode;
    const driver = await openDriver();
    const repository = await openSqliteRepository(driver);
    // Enough rows, rewritten at other lengths, to split and free many pages.
    for (let n = 0; n < 300; n++) {
      const note = 'secret '.repeat(1 + ((n * 7) % 39));
      const id = String(n % 200);
      await repository.saveStamps([
        {
          id,
          countryIso2: 'FR',
          visitDate: '2020-01-01',
          precision: 'day',
          note,
          createdAt: '',
          updatedAt: '',
        },
      ]);
      if (n % 9 === 0) {
        await repository.deleteStamp(id);
      }
    }
    expect(disk.bytes().includes('secret')).toBe(true);
    await repository.eraseAll();
    await repository.dropOldCopies();
    expect(disk.bytes().includes('secret')).toBe(false);
    await driver.close();
  },
);

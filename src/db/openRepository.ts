import { openDriver } from './openDriver';
import { openSqliteRepository } from './sqlite/openSqliteRepository';

export const openRepository = async () =>
  openSqliteRepository(await openDriver());

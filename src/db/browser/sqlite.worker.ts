import { expose, proxy } from 'comlink';
import { problemBehind } from '../../domain/storageProblem';
import { openSqliteRepository } from '../sqlite/openSqliteRepository';
import { deleteFile, openDriver, readFile } from './driver.worker';

const api = {
  ping() {},
  /** Gives the problem as a word, since an error loses its class on the way. */
  async open() {
    try {
      return proxy(await openSqliteRepository(await openDriver()));
    } catch (error) {
      console.warn(`Failed launch: ${error}`);
      return problemBehind(error);
    }
  },
  readFile,
  deleteFile,
};

export type SqliteWorker = typeof api;
expose(api);

import { sqliteWorker } from '../src/db/browser/sqliteWorker.web';
import { startApp } from '../src/store/lifecycle';

// The database opens while the screens' code runs. A worker cannot start while this thread is busy.
void startApp();
sqliteWorker()
  .started.then(() => import('./runApp'))
  .then(
    () => document.getElementById('sign')?.remove(),
    () => document.documentElement.classList.add('failed'),
  );

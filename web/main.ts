// The worker starts first, so that SQLite loads while the app's code does.
import '../src/db/browser/sqliteWorker.web';

void import('./runApp');

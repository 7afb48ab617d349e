import { startApp } from '../src/store/lifecycle';

// First, so that the database opens while the screens' code is still loading.
void startApp();
import('./runApp').then(
  () => document.getElementById('sign')?.remove(),
  () => document.documentElement.classList.add('failed'),
);

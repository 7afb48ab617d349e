// Runs before each build, and stops it on a missing or untranslated text.
import * as strings from '../../src/i18n/strings';
import { findStringFaults } from './findStringFaults';

for (const fault of findStringFaults(strings)) {
  console.error(fault);
  process.exitCode = 1;
}

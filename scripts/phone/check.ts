// What can be known about the phone apps without an SDK. Run `npm run bundle` first.
import { androidChecks } from './checks/android';
import { autolinkingChecks } from './checks/autolinking';
import { brandChecks } from './checks/brand';
import { bundleChecks } from './checks/bundles';
import { iosChecks } from './checks/ios';

const groups = {
  Linking: autolinkingChecks,
  Android: androidChecks,
  iOS: iosChecks,
  Artwork: brandChecks,
  Bundles: bundleChecks,
};

for (const [group, checks] of Object.entries(groups)) {
  for (const [name, check] of Object.entries(checks)) {
    try {
      check();
      console.log(`ok    ${group}: ${name}`);
    } catch (error) {
      const reason = error instanceof Error ? error.message : error;
      console.error(`FAIL  ${group}: ${name}\n${reason}\n`);
      process.exitCode = 1;
    }
  }
}

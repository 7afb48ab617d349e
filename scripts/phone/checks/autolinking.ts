import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { projectRoot } from '../../generated';
import { inProject, REACT_NATIVE_CLI, readText } from '../paths';

interface LinkedLibrary {
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

let linked: Record<string, LinkedLibrary> | undefined;

/** What `react-native config` tells Gradle and CocoaPods to link. */
export function linkedLibraries() {
  linked ??= JSON.parse(
    execFileSync(process.execPath, [REACT_NATIVE_CLI, 'config'], {
      cwd: projectRoot,
      encoding: 'utf8',
    }),
  ).dependencies as Record<string, LinkedLibrary>;
  return linked;
}

const isNativeLibrary = (name: string) =>
  name !== 'react-native' &&
  readdirSync(inProject(`node_modules/${name}`)).some(file =>
    file.endsWith('.podspec'),
  );

export const autolinkingChecks = {
  'every native dependency, and nothing else, links on both platforms'() {
    const libraries = Object.entries(linkedLibraries());
    const expected = Object.keys(dependencies).filter(isNativeLibrary).sort();
    for (const platform of ['android', 'ios'] as const) {
      const names = libraries
        .filter(([, library]) => library.platforms[platform])
        .map(([name]) => name);
      assert.deepEqual(names.sort(), expected);
    }
  },

  'no library uses jcenter(), which Gradle 9 lacks'() {
    const users = Object.values(linkedLibraries())
      .map(({ platforms }) => `${platforms.android?.sourceDir}/build.gradle`)
      .filter(file => existsSync(file) && /jcenter\(\)/.test(readText(file)));
    assert.deepEqual(users, []);
  },

  'the patches are applied'() {
    for (const patch of readdirSync(inProject('patches'))) {
      // Only a patch that is wholly in place can be taken back.
      execFileSync(
        'git',
        ['apply', '--reverse', '--check', `patches/${patch}`],
        { cwd: projectRoot, stdio: 'pipe' },
      );
    }
  },
};

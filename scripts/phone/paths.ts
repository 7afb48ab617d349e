import { readFileSync } from 'node:fs';
import path from 'node:path';
import { projectRoot } from '../generated';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RES = `${ANDROID_MAIN}/res`;
export const IOS_APP = 'ios/CountryVisitTracker';

export const inProject = (file: string) => path.resolve(projectRoot, file);
export const readText = (file: string) => readFileSync(inProject(file), 'utf8');

export const REACT_NATIVE_CLI = inProject('node_modules/react-native/cli.js');

/** What `npm run bundle` writes for one platform. */
export function bundleFiles(platform: Platform) {
  const folder = `dist/phone/${platform}`;
  return {
    folder,
    script: `${folder}/index.js`,
    sourceMap: `${folder}/index.js.map`,
    bytecode: `${folder}/index.hbc`,
  };
}

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { projectRoot } from '../../generated';
import { bundleFiles, inProject, PLATFORMS, readText } from '../paths';
import { DECOY_PROVIDER_KEY } from '../providerKey';
import { missingApisIn } from './hermes';
import { scanSource } from './sourceScan';
import { newerFeaturesIn, sqlIn } from './sql';

const NOT_FOR_A_PHONE = [
  /^(relay|web|scripts|bench|e2e|test-support|\.storybook)\//,
  /^src\/.*(\.(web|worker|stories|test)\.|__tests__|stand-?in|memory)/i,
  /node_modules\/(react-dom|react-native-web|@sqlite\.org|comlink)\//,
  /node_modules\/(@?hono|markdown-it|ioredis|rate-limiter-flexible|@?storybook)\//,
];

/** The source of every module in either bundle, by its path from the project's root. */
function shippedModules() {
  const modules = new Map<string, string>();
  for (const platform of PLATFORMS) {
    const { sourceMap } = bundleFiles(platform);
    assert.ok(existsSync(inProject(sourceMap)), 'Run "npm run bundle" first.');
    const map: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(
      readText(sourceMap),
    );
    map.sources.forEach((source, index) => {
      const file = path.relative(projectRoot, inProject(source));
      modules.set(file.replaceAll(path.sep, '/'), map.sourcesContent[index]);
    });
  }
  assert.ok(modules.has('App.tsx'), 'The source maps do not list the app.');
  return [...modules];
}

const ourCode = () =>
  shippedModules().filter(
    ([file]) => /\.(js|tsx?)$/.test(file) && !file.includes('node_modules/'),
  );

const filesNaming = (name: string) =>
  ourCode()
    .filter(([file, code]) => scanSource(file, code).names.has(name))
    .map(([file]) => file);

function providerKeys() {
  const settings: NodeJS.Dict<string> = existsSync(inProject('.env'))
    ? { ...parseEnv(readText('.env')) }
    : {};
  const keys = [settings, process.env].map(env => env.RELAY_PROVIDER_KEY ?? '');
  // A local model's key may be a filler word, which any bundle could hold by chance.
  return [DECOY_PROVIDER_KEY, ...keys.filter(key => key.length >= 16)];
}

export const bundleChecks = {
  'no browser, relay, story, test or stand-in code'() {
    const strays = shippedModules()
      .map(([file]) => file)
      .filter(file => NOT_FOR_A_PHONE.some(pattern => pattern.test(file)));
    assert.deepEqual(strays, []);
  },

  "no provider's key"() {
    for (const platform of PLATFORMS) {
      const { script } = bundleFiles(platform);
      const code = readText(script);
      assert.ok(
        providerKeys().every(key => !code.includes(key)),
        `${script} holds the provider's key.`,
      );
    }
  },

  // react-native-dotenv writes in any process.env value, whatever its allowlist says.
  'no setting read past the allowlist'() {
    assert.deepEqual(filesNaming('process.env'), []);
  },

  // Only AsyncStorage's default store is kept out of iCloud.
  'no store that iOS would back up'() {
    assert.deepEqual(filesNaming('{createAsyncStorage}'), []);
  },

  'no API that Hermes lacks'() {
    const uses = ourCode().flatMap(([file, code]) =>
      missingApisIn(file, code).map(name => `${file}: ${name}`),
    );
    assert.deepEqual(uses, []);
  },

  'no SQL past SQLite 3.9'() {
    const statements = ourCode()
      .filter(([file]) => file.startsWith('src/db/'))
      .flatMap(([file, code]) => sqlIn(file, code));
    assert.ok(statements.length > 0, 'Found no SQL in src/db.');
    const uses = statements.flatMap(sql =>
      newerFeaturesIn(sql).map(feature => `${feature} in: ${sql}`),
    );
    assert.deepEqual(uses, []);
  },
};

// Makes both release bundles as Gradle and Xcode would, and holds them to the size limit.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { projectRoot } from '../generated';
import {
  bundleFiles,
  inProject,
  PLATFORMS,
  REACT_NATIVE_CLI,
  type Platform,
} from './paths';
import { DECOY_PROVIDER_KEY } from './providerKey';

const BYTECODE_LIMIT_MB = 7;

// The machines that React Native ships its compiler for.
const HERMESC: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
// Gradle moves the debug information out of the bytecode. Xcode leaves it in.
const HERMES_FLAGS = { android: ['-O', '-output-source-map'], ios: ['-O'] };

function run(program: string, args: string[]) {
  execFileSync(program, args, {
    cwd: projectRoot,
    env: { ...process.env, RELAY_PROVIDER_KEY: DECOY_PROVIDER_KEY },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const megabytes = (file: string) => statSync(inProject(file)).size / 1e6;

function bundle(platform: Platform) {
  const { folder, script, sourceMap } = bundleFiles(platform);
  rmSync(inProject(folder), { recursive: true, force: true });
  mkdirSync(inProject(folder), { recursive: true });
  run(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  console.log(`${platform}: JavaScript ${megabytes(script).toFixed(2)} MB`);
}

function compile(platform: Platform, compiler: string) {
  const { script, bytecode } = bundleFiles(platform);
  run(inProject(`node_modules/hermes-compiler/hermesc/${compiler}`), [
    '-emit-binary',
    '-w',
    ...HERMES_FLAGS[platform],
    `-out=${bytecode}`,
    script,
  ]);
  const size = megabytes(bytecode);
  console.log(`${platform}: Hermes bytecode ${size.toFixed(2)} MB`);
  if (size > BYTECODE_LIMIT_MB) {
    console.error(`${platform}: over the limit of ${BYTECODE_LIMIT_MB} MB`);
    process.exitCode = 1;
  }
}

const machine = `${process.platform}-${process.arch}`;
const compiler = HERMESC[machine];
for (const platform of PLATFORMS) {
  bundle(platform);
  if (compiler) {
    compile(platform, compiler);
  } else {
    console.warn(
      `${platform}: NOT COMPILED, no Hermes compiler for ${machine}`,
    );
  }
}

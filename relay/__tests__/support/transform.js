const { transformSync } = require('esbuild');

// The relay is tested as esbuild compiles it for release, not as the phone's Babel preset would.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      sourcemap: 'inline',
    }),
};

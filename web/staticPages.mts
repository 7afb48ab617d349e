import type { Plugin } from 'vite';
import catalogue from '../src/assets/catalogue.json' with { type: 'json' };

const ADDRESSES = [
  ...['map', 'countries', 'assistant', 'stats', 'profile', 'stamps', 'credits'],
  ...catalogue.map(({ iso2 }) => `country/${iso2}`),
];

/** Makes the built site work on any file server, and whole once its page has loaded. */
export function staticPages(): Plugin {
  return {
    name: 'static-pages',
    apply: 'build',
    enforce: 'post',
    // Fetched with the page, the code compiles off the main thread, and the later
    // screens open even if the network has gone by then.
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.values(bundle)
        .filter(file => file.type === 'chunk' && !file.isEntry)
        .map(chunk => ({
          tag: 'link',
          attrs: {
            rel: 'modulepreload',
            href: `/${chunk.fileName}`,
          },
          injectTo: 'head',
        })),
    generateBundle(_options, bundle) {
      const page = bundle['index.html'];
      if (page.type === 'asset') {
        for (const fileName of [
          '404.html',
          ...ADDRESSES.map(path => `${path}/index.html`),
        ]) {
          this.emitFile({ type: 'asset', fileName, source: page.source });
        }
      }
    },
  };
}

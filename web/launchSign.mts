import path from 'node:path';
import { runnerImport, type Plugin } from 'vite';
import type { LANGUAGES } from '../src/domain/language.ts';
import type * as Strings from '../src/i18n/strings/index.ts';
import { projectRoot } from './reactNativeWeb.mts';

const COLUMNS: typeof LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'];

/** Fills each `{{name}}` in the page with that text in every language; the style sheet shows one. */
export const launchSign: Plugin = {
  name: 'launch-sign',
  async transformIndexHtml(html) {
    const { module } = await runnerImport<typeof Strings>(
      path.join(projectRoot, 'src/i18n/strings/index.ts'),
    );
    const texts = { ...module.common, ...module.storage };
    return html.replace(/\{\{(\w+)\}\}/g, (_, name: keyof typeof texts) =>
      texts[name]
        .map((text, n) => `<span lang="${COLUMNS[n]}">${text}</span>`)
        .join(''),
    );
  },
};

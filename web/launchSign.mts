import type { Plugin } from 'vite';
import { common } from '../src/i18n/strings/common.ts';
import { storage } from '../src/i18n/strings/storage.ts';

const TEXTS = { ...common, ...storage };
const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'];

/** Fills each `{{name}}` in the page with that text in every language; the style sheet shows one. */
export const launchSign: Plugin = {
  name: 'launch-sign',
  transformIndexHtml: html =>
    html.replace(/\{\{(\w+)\}\}/g, (_, name: keyof typeof TEXTS) =>
      TEXTS[name]
        .map((text, n) => `<span lang="${LANGUAGES[n]}">${text}</span>`)
        .join(''),
    ),
};

import { scanSource } from './sourceScan';

// Node and Chromium have these, so no test would notice. Hermes and React Native do not.
const MISSING_ON_A_PHONE = [
  '.toSorted',
  '.throwIfAborted',
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Array.fromAsync',
  'Map.groupBy',
  'Object.groupBy',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Buffer',
  'Temporal',
  'WebAssembly',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'structuredClone',
];

export function missingApisIn(file: string, code: string) {
  const { names } = scanSource(file, code);
  return MISSING_ON_A_PHONE.filter(name => names.has(name));
}

/**
 * One text in English, Traditional Chinese and Simplified Chinese. The Chinese is
 * model-written. A counted text has `_one` and `_other` in every language, since
 * without Intl.PluralRules (Hermes) i18next asks for `_one` in Chinese too.
 */
export type Phrase = readonly [en: string, zhHant: string, zhHans: string];
export type Phrases = Record<string, Phrase>;

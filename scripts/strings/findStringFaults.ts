import type { Phrases } from '../../src/i18n/phrases';

const HAN = /[\u3400-\u9fff]/;
const PLACEHOLDER = /{{\w+}}/g;

// The English date names its month where the Chinese numbers it.
const placeholders = (text: string) =>
  [...new Set(text.replace('monthName', 'month').match(PLACEHOLDER))]
    .sort()
    .join();
const hasWords = (text: string) => /[a-z]/i.test(text.replace(PLACEHOLDER, ''));

/** What is wrong with the app's texts. The types already demand all three languages. */
export function findStringFaults(areas: Record<string, Phrases>) {
  return Object.entries(areas).flatMap(([area, phrases]) =>
    Object.entries(phrases).flatMap(([key, [en, zhHant = '', zhHans = '']]) => {
      const chinese = [zhHant, zhHans];
      const faults = {
        'is missing': [en, ...chinese].some(text => !text),
        'is untranslated':
          hasWords(en) && chinese.some(text => !HAN.test(text)),
        'has other placeholders': chinese.some(
          text => placeholders(text) !== placeholders(en),
        ),
        'must say 國家/地區 or 国家/地区': chinese.some(text =>
          /[國国]家(?!\/地)/.test(text),
        ),
        'differs in Chinese from its _other':
          key.endsWith('_one') &&
          chinese.join() !==
            phrases[key.replace(/_one$/, '_other')]?.slice(1).join(),
      };
      return Object.entries(faults).flatMap(([fault, found]) =>
        found ? `${area}.${key} ${fault}` : [],
      );
    }),
  );
}

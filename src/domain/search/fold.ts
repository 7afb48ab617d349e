const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES_AND_INVISIBLES =
  /['`\u2018\u2019\u02bb\u02bc\u00ad\u200b-\u200f\ufeff]/g;
const PUNCTUATION =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u206f\u3001-\u303f\u30fb]+/g;

export const HAN = /[\u3400-\u9fff]/;

/**
 * Drops what people vary when they type: case, accents, width, punctuation and the
 * Chinese script. What is left is words with one space between them.
 */
export function fold(text: string, simplified: Record<string, string>) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(APOSTROPHES_AND_INVISIBLES, '')
    .replace(/&/g, ' and ')
    .replace(PUNCTUATION, ' ')
    .replace(/[\u3400-\u9fff]/g, han => simplified[han] ?? han)
    .trim()
    .replace(/^the /, '');
}

export const withoutSpaces = (words: string) => words.replace(/ /g, '');

/** Leaves out the words that join a name's parts. 共和 is "republic", not "and". */
export const withoutJoiners = (words: string) =>
  words
    .replace(/\b(?:and|of|the)\b|(共和)|[和及与]/g, '$1')
    .replace(/ +/g, ' ')
    .trim();

/** Leaves out the words that people add to a name, rightly or not. */
export const withoutTitles = (words: string) =>
  words.replace(
    /\b(?:republic|kingdom|state|federation|islands?|sar)\b|共和国|王国|联邦|群岛|国$/g,
    '',
  );

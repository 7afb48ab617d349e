import MarkdownIt, { type Token } from 'markdown-it';

// Indented prose is not code, and "[Note]: cash" is not a link's definition.
const markdown = new MarkdownIt().disable(['code', 'reference']);

// Bold that the parser leaves: cut off by the output cap, or closed after
// punctuation and before a letter, as Chinese does in **簽證：**免簽.
const STRAY_BOLD = /(?<!\*)\*\*(?!\*)/g;
/** Its rarer kin go only in pairs, since a hotel has *** and a form has __. */
const STRAY_PAIR = /(?<![\d*_])(\*{3}|__)([^\s*_][^*_]*)(?<!\s)\1/g;
/** Chinese often has no space after a heading's marks. One # is a number or a tag. */
const TIGHT_HEADING = /^#{2,6}(?=[^#\s])/gm;
/** In 2*50*3 the stars multiply, and read as emphasis would leave 2503. */
const TIMES = /(?<=\d)\*(?=\d)/g;

function inlineText(tokens: Token[]) {
  let text = '';
  let address = '';
  for (const token of tokens) {
    if (token.type.endsWith('break')) {
      text += '\n';
    } else if (token.type === 'link_open') {
      address = token.markup ? '' : String(token.attrGet('href'));
    } else if (token.type === 'link_close') {
      text += text.endsWith(address) ? '' : ` (${address})`;
    } else {
      text += token.content
        .replace(STRAY_PAIR, '$2')
        .replace(STRAY_BOLD, '')
        .replace(/<br ?\/?>/g, '\n');
    }
  }
  return text;
}

/** Keeps paragraphs, lists with their numbers, table rows and links' addresses. */
export function plainText(source: string): string {
  let text = '';
  /** What separates the next words from those before, and the list marker before them. */
  let gap = '';
  let marker = '';
  let depth = 0;
  const indent = (levels: number) => '  '.repeat(Math.max(0, levels));

  function write(words: string) {
    const start = marker ? indent(depth - 1) + marker : indent(depth);
    text += gap + start + words.replace(/\n/g, `\n${indent(depth)}`);
    marker = '';
    gap = '\n';
  }

  const mended = source.replace(TIMES, '×').replace(TIGHT_HEADING, '$& ');
  for (const token of markdown.parse(mended, {})) {
    if (token.level === 0 && token.nesting >= 0) {
      gap = '\n\n';
    }
    if (token.type === 'list_item_open') {
      depth++;
      marker = token.info ? `${token.info}${token.markup} ` : '• ';
    } else if (token.type === 'list_item_close') {
      depth--;
      marker = '';
    } else if (token.type === 'inline') {
      write(inlineText(token.children ?? []));
    } else if (token.type === 'fence') {
      const isMarkdown = /^(markdown|md)$/i.test(token.info.trim());
      write(isMarkdown ? plainText(token.content) : token.content.trimEnd());
    } else if (token.type === 'th_close' || token.type === 'td_close') {
      gap = ' · ';
    } else if (token.type === 'tr_close') {
      gap = '\n';
    }
  }
  return text.trim();
}

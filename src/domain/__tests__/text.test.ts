import fc from 'fast-check';
import { holds } from '../../../test-support/properties';
import { isSendable, titleFor } from '../chat';
import { countCodePoints, shorten, tidy } from '../text';

const PIECES = [
  'a',
  '旅',
  '😀',
  '🇫🇷',
  '🇯🇵',
  '👍🏽',
  '👨‍👩‍👧',
  '❤️',
  '1️⃣',
  'e\u0301',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
];

test('a cut keeps as many whole characters as fit', () => {
  holds(
    fc.property(
      fc.array(fc.constantFrom(...PIECES), { maxLength: 20 }),
      fc.integer({ min: 1, max: 30 }),
      (pieces, limit) => {
        const whole = pieces.join('');
        const fitting = pieces
          .map((_, end) => `${pieces.slice(0, end).join('')}…`)
          .filter(cut => countCodePoints(cut) <= limit);
        expect(shorten(whole, limit)).toBe(
          countCodePoints(whole) <= limit ? whole : fitting.at(-1),
        );
      },
    ),
  );
});

test('pasted text is stored as typed text is', () => {
  expect(tidy('  one\r\ntwo\0 \n')).toBe('one\ntwo');
});

test('a message is 1 to 4,000 code points', () => {
  expect([' \n', '😀'.repeat(4000), '😀'.repeat(4001)].map(isSendable)).toEqual(
    [false, true, false],
  );
});

test('a title is one line of at most 60 code points', () => {
  expect(titleFor('Two\nlines')).toBe('Two lines');
  expect(titleFor('😀'.repeat(61))).toBe(`${'😀'.repeat(59)}…`);
});

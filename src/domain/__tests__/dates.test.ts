import fc from 'fast-check';
import { anyDate, holds } from '../../../test-support/properties';
import {
  findDateProblem,
  firstDayOf,
  fromPickerInstant,
  toPickerInstant,
} from '../dates';
import { checkStamp } from '../stamp';

test.each([
  ['2026-03-15', null],
  ['1900-01-01', null],
  ['1965-07-04', null],
  ['2024-02-29', null],
  ['2026-03-16', 'future'],
  ['1899-12-31', 'tooEarly'],
  ['0002-05-14', 'tooEarly'],
  ['2023-02-29', 'notADate'],
  ['1900-02-29', 'notADate'],
  ['2023-13-01', 'notADate'],
  ['2023-5-14', 'notADate'],
  ['', 'notADate'],
])('%j on 2026-03-15: %s', (date, problem) => {
  expect(findDateProblem(date, '2026-03-15')).toBe(problem);
});

test('every allowed date is valid and comes back from the picker unchanged', () => {
  holds(
    fc.property(anyDate(), date => {
      expect(findDateProblem(date, '2026-03-15')).toBeNull();
      expect(fromPickerInstant(toPickerInstant(date))).toBe(date);
    }),
  );
});

test('a stored date left alone is valid even when it lies ahead', () => {
  const fields = { visitDate: '2026-03-16', precision: 'day', note: '' };
  expect(checkStamp(fields, '2026-03-15', '2026-03-16').valid).toBe(true);
  expect(checkStamp(fields, '2026-03-15', '2026-03-17').valid).toBe(false);
});

test('an allowed day is in an allowed month and year, each stored as its first day', () => {
  holds(
    fc.property(anyDate(), visitDate => {
      for (const [precision, first] of [
        ['month', `${visitDate.slice(0, 7)}-01`],
        ['year', `${visitDate.slice(0, 4)}-01-01`],
      ]) {
        const fields = { visitDate, precision, note: '' };
        expect(firstDayOf(fields)).toBe(first);
        expect(checkStamp(fields, visitDate).valid).toBe(true);
      }
    }),
  );
});

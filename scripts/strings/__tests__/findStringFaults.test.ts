import * as strings from '../../../src/i18n/strings';
import { findStringFaults } from '../findStringFaults';

test("the app's texts have no fault", () => {
  expect(findStringFaults(strings)).toEqual([]);
});

test.each([
  [{ save: ['Save', '儲存'] }, 'is missing'],
  [{ save: ['Save', '儲存', 'Save'] }, 'is untranslated'],
  [
    { save: ['Save {{name}}', '儲存{{name}}', '保存'] },
    'has other placeholders',
  ],
  [{ save: ['Country', '國家', '国家/地区'] }, 'must say'],
  [
    { n_one: ['One', '一個', '一个'], n_other: ['Many', '多個', '一个'] },
    'differs in Chinese',
  ],
])('%j %s', (phrases, fault) => {
  expect(findStringFaults({ area: phrases })).toContainEqual(
    expect.stringContaining(fault),
  );
});

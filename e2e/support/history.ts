// A well-travelled life: 42 countries, with 46 stamps on 24 dates.
import type { Page } from '@playwright/test';
import { button, expect } from './app';

/** A date has as many parts as are remembered of it. */
type Trip = [date: string, codes: string[]];

const trips = (lines: string): Trip[] =>
  lines.split(';').map(line => {
    const [date, ...codes] = line.trim().split(' ');
    return [date, codes];
  });

export const [INTERRAIL] = trips('2019-08-02 FR ES DE PL RO IT SE FI');

export const HISTORY = trips(`
  1998 FR; 2001 ES PT; 2003 US CA; 2004 IT; 2006 EG; 2008 DE PL RO;
  2010-07 TH VN MM; 2011-03 MA DZ; 2012-08 SE NO FI; 2013-11 IN; 2014-02 MX; 2015-09 PE BO CL;
  2016-04 JP; 2017-12 AU NZ; 2018-06-09 TR FR; 2019-01-20 KE TZ; 2019-10-05 CN MN;
  2021-08-14 IS; 2022-03-02 AR BR CO; 2022-09-17 ZA NA BW; 2023-05-14 IT ES;
  2024-02-11 ID; 2024-07-30 KZ UZ; 2025-04-03 JP SA`);

/** Counts every finger that comes down on the page, whatever it is for. */
export async function countTaps(page: Page) {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return (): Promise<number> => page.evaluate(() => window.taps);
}

/** Types into a field with keys alone, after a tap unless it has the focus already. */
export async function typeInto(field, text: string) {
  if (!(await field.evaluate(input => input === document.activeElement))) {
    // Near its start, where a date field has its first part.
    await field.tap({ position: { x: 20, y: 24 } });
  }
  await field.page().keyboard.type(text);
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

async function giveDate(sheet, date: string) {
  const [year, month, day] = date.split('-');
  const precision = button(sheet, day ? 'Day' : month ? 'Month' : 'Year');
  if ((await precision.getAttribute('aria-pressed')) !== 'true') {
    await precision.tap();
  }
  if (day) {
    const field = sheet.getByLabel('Visit date');
    // The order of the parts is that of Chromium's own language, not the page's.
    await typeInto(field, `${month}${day}${year}`);
    await expect(field).toHaveValue(date);
  } else {
    await typeInto(sheet.getByLabel('Year of visit'), year);
    if (month) {
      await button(sheet, MONTHS[Number(month) - 1]).tap();
    }
  }
}

/** With a selection started, stamps each trip in turn. `pick` adds a country to the selection. */
export async function enterTrips(
  page: Page,
  history: Trip[],
  pick: (iso2: string) => Promise<void>,
) {
  const sheet = page.getByRole('dialog');
  for (const trip of history) {
    const [date, codes] = trip;
    for (const iso2 of codes) {
      await pick(iso2);
    }
    await button(page, 'Continue').tap();
    await giveDate(sheet, date);
    const last = trip === history.at(-1);
    await button(sheet, last ? 'Save' : 'Save and add another trip').tap();
    await expect(sheet).toHaveCount(0);
  }
}

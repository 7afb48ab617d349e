// Whatever is done through the screens, every screen agrees with a list of stamps and a set of wishes.
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { palettes } from '../src/theme/palette';
import {
  allInOrder,
  openCountry,
  openTab,
  pickDate,
  press,
  readStats,
  restartApp,
  launchApp,
  textOf,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { fillOnMap } from '../test-support/map';
import { disk } from '../test-support/nativeSqlite';
import { holds } from '../test-support/properties';

const NAMES = { FR: 'France', JP: 'Japan', NA: 'Namibia' };
const CONTINENT = { FR: 'EU', JP: 'AS', NA: 'AF' };
const CODES = Object.keys(NAMES);
const DATES = {
  '1999-12-31': '31 Dec 1999',
  '2024-01-01': '1 Jan 2024',
  '2024-06-09': '9 Jun 2024',
};
const { primary, accent, mapUnexplored } = palettes.light;
const FILL = { Visited: primary, Wish: accent, Unexplored: mapUnexplored };

const newestFirst = stamps =>
  [...stamps].sort((a, b) => a.date.localeCompare(b.date)).reverse();

async function saveWithDate(date) {
  await pickDate(date);
  await press('Save');
}

async function leaveDetail() {
  for (const name of ['Close', 'Discard', 'Back', 'Cancel']) {
    const control = screen.queryByRole('button', { name });
    if (control) {
      await press(control);
    }
  }
}

/** Each does its step in the app, and gives the model as it would be if the write held. */
const STEPS = {
  async stamp({ stamps, wishes }, { iso2, date }) {
    await press('Stamp visit');
    await saveWithDate(date);
    return {
      stamps: [...stamps, { iso2, date }],
      wishes: wishes.filter(code => code !== iso2),
    };
  },
  async edit(model, { date }, newest) {
    await press(allInOrder('stamp')[0]);
    await saveWithDate(date);
    return {
      ...model,
      stamps: model.stamps.map(s => (s === newest ? { ...s, date } : s)),
    };
  },
  async move({ stamps, wishes }, { other }, newest) {
    await press(allInOrder('stamp')[0]);
    await press('Move to another country');
    await type('Search countries', other);
    await press(screen.getByTestId(`country-${other}`));
    await press('Save');
    return {
      stamps: stamps.map(s => (s === newest ? { ...s, iso2: other } : s)),
      wishes: wishes.filter(code => code !== other),
    };
  },
  async delete(model, _step, newest) {
    await press(allInOrder('stamp')[0]);
    await press('Delete stamp');
    await press('Delete');
    return { ...model, stamps: model.stamps.filter(s => s !== newest) };
  },
  async wish({ stamps, wishes }, { iso2 }) {
    const wished = wishes.includes(iso2);
    await press(wished ? 'Remove from wish list' : 'Add to wish list');
    return {
      stamps,
      wishes: wished ? wishes.filter(code => code !== iso2) : [...wishes, iso2],
    };
  },
};

async function stampTrip({ stamps, wishes }, { iso2, other, date }) {
  const codes = [...new Set([iso2, other])];
  await openTab('Countries');
  await press('Select countries to stamp');
  for (const code of codes) {
    await type('Search countries', code);
    await press(screen.getByTestId(`country-${code}`));
  }
  await press('Continue');
  await saveWithDate(date);
  await leaveDetail();
  return {
    stamps: [...stamps, ...codes.map(code => ({ iso2: code, date }))],
    wishes: wishes.filter(code => !codes.includes(code)),
  };
}

async function perform(model, step) {
  if (step.kind === 'restart') {
    await restartApp();
    return model;
  }
  let next = { stamps: [], wishes: [] };
  disk.failing = step.fails ? /COMMIT/ : null;
  if (step.kind === 'erase') {
    await openTab('Profile');
    for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
      await press(name);
    }
  } else if (step.kind === 'trip') {
    next = await stampTrip(model, step);
  } else {
    const [newest] = newestFirst(
      model.stamps.filter(s => s.iso2 === step.iso2),
    );
    const possible = newest
      ? ['stamp', 'edit', 'move', 'delete']
      : ['stamp', 'wish'];
    await openCountry(step.iso2);
    next = await STEPS[possible.includes(step.kind) ? step.kind : 'stamp'](
      model,
      step,
      newest,
    );
    await leaveDetail();
  }
  disk.failing = null;
  return step.fails ? model : next;
}

async function expectAgreement({ stamps, wishes }) {
  const visited = CODES.filter(iso2 => stamps.some(s => s.iso2 === iso2));
  const status = iso2 =>
    (visited.includes(iso2) && 'Visited') ||
    (wishes.includes(iso2) ? 'Wish' : 'Unexplored');

  await openTab('Map');
  await press('World');
  await wait(1000);
  expect(CODES.map(fillOnMap)).toEqual(CODES.map(iso2 => FILL[status(iso2)]));

  await openTab('Countries');
  for (const iso2 of CODES) {
    await type('Search countries', NAMES[iso2]);
    expect(textOf(`country-${iso2}`)).toBe(`${NAMES[iso2]} ${status(iso2)}`);
  }

  expect(await readStats()).toEqual({
    percent: ['0%', '0.5%', '1.0%', '1.5%'][visited.length],
    visited: visited.length,
    wish: wishes.length,
    stamps: stamps.length,
  });
  expect(
    CODES.filter(iso2 => textOf(`count-${CONTINENT[iso2]}`).startsWith('1 /')),
  ).toEqual(visited);

  await openTab('Profile');
  expect(textsOfAll('recent-stamp')).toEqual(
    newestFirst(stamps)
      .slice(0, 10)
      .map(s => `${NAMES[s.iso2]} ${DATES[s.date]}`),
  );
  const firstYears = visited.map(iso2 =>
    newestFirst(stamps)
      .findLast(s => s.iso2 === iso2)
      .date.slice(0, 4),
  );
  expect(textsOfAll('timeline-year').map(text => text.slice(0, 6))).toEqual(
    [...new Set(firstYears)]
      .sort()
      .reverse()
      .map(year => `${year} ${firstYears.filter(y => y === year).length}`),
  );
}

const anyStep = fc.record({
  kind: fc.constantFrom(
    'stamp',
    'stamp',
    'trip',
    'trip',
    'move',
    'move',
    'edit',
    'edit',
    'delete',
    'delete',
    'wish',
    'wish',
    'wish',
    'erase',
    'restart',
  ),
  iso2: fc.constantFrom(...CODES),
  other: fc.constantFrom(...CODES),
  date: fc.constantFrom(...Object.keys(DATES)),
  fails: fc.constantFrom(false, false, false, true),
});

test('the map, the list, Stats and Profile agree with the model after every step', async () => {
  await launchApp();
  await holds(
    fc.asyncProperty(
      fc.noShrink(fc.array(anyStep, { minLength: 12, maxLength: 12 })),
      async steps => {
        disk.wipe();
        await restartApp();
        let model = { stamps: [], wishes: [] };
        for (const step of steps) {
          model = await perform(model, step);
          await expectAgreement(model);
        }
      },
    ),
    4,
  );
}, 300_000);

import { screen } from '@testing-library/react-native';
import { saveStamps } from '../src/store/journal';
import {
  button,
  changeDevice,
  launchApp,
  openCountry,
  openTab,
  pickDate,
  press,
  restartApp,
  stampCountry,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';

const EAST = 'Pacific/Kiritimati'; // UTC+14
const WEST = 'Pacific/Pago_Pago'; // UTC−11

beforeEach(async () => {
  jest.setSystemTime(new Date('2024-01-01T10:30:00Z'));
  await launchApp();
});

test.each([
  [EAST, '2 Jan 2024', '2024-01-03'],
  [WEST, '31 Dec 2023', '2024-01-01'],
])(
  'in %s today is %s, and %s is refused',
  async (timeZone, today, tomorrow) => {
    await changeDevice({ timeZone });
    await openCountry('KI');
    await press('Stamp visit');
    expect(screen.getByText(today)).toBeOnTheScreen();
    expect(button('Save')).toBeEnabled();
    await pickDate(tomorrow);
    expect(button('Save')).toBeDisabled();
  },
);

test('a date saved in the east reads, edits and counts the same in the west, where it is still to come', async () => {
  await changeDevice({ timeZone: EAST });
  await stampCountry('KI', '2024-01-01');
  await changeDevice({ timeZone: WEST });
  await restartApp();
  await openTab('Profile');
  expect(textsOfAll('timeline-year')).toEqual(['2024 1 new country Kiribati']);
  await openCountry('KI');
  await press(/1 Jan 2024/);
  await type('Note', 'Flew west');
  await press('Save');
  expect(textsOfAll('stamp')).toEqual(['1 Jan 2024 Flew west']);
});

test('today is judged at the moment of saving', async () => {
  await changeDevice({ timeZone: EAST });
  await openCountry('KI');
  await press('Stamp visit');
  await changeDevice({ timeZone: WEST });
  await press('Save');
  expect(
    screen.getByText("The date can't be later than today"),
  ).toBeOnTheScreen();
  expect(disk.run('SELECT * FROM stamps')).toEqual([]);
});

test('the rule holds below the screen', async () => {
  const outcome = saveStamps([{ id: 'x', countryIso2: 'FR' }], {
    visitDate: '2024-01-02',
    precision: 'day',
    note: '',
  });
  await wait();
  expect(await outcome).toBe('invalid');
});

test('a zone that the engine does not know still lets a stamp be saved', async () => {
  await changeDevice({ timeZone: 'GMT+nowhere' });
  await stampCountry('FR', '2023-05-14');
  expect(disk.run('SELECT visitDate FROM stamps')).toEqual([
    { visitDate: '2023-05-14' },
  ]);
});

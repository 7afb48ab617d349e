import fc from 'fast-check';
import { holds } from '../../../test-support/properties';
import { CONTINENTS, COUNTRIES, getCountry } from '../catalogue';
import { drawCountry, eligibleCountries } from '../picker';
import { deriveStatuses } from '../status';

test('each eligible country but the previous one has the same share of the draws', () => {
  holds(
    fc.property(
      fc.subarray([...COUNTRIES], { minLength: 2 }),
      fc.nat(),
      (eligible, n) => {
        const previous = eligible[n % eligible.length];
        const others = eligible.filter(country => country !== previous);
        const draws = others.map((_, i) =>
          drawCountry(eligible, previous, () => (i + 0.5) / others.length),
        );
        expect(draws).toEqual(others);
      },
    ),
    50,
  );
});

test('the only eligible country repeats, and none gives none', () => {
  const fiji = getCountry('FJ');
  expect(drawCountry([fiji], fiji, () => 0.99)).toBe(fiji);
  expect(drawCountry([], fiji, () => 0)).toBeUndefined();
});

test('the options decide who is eligible, and a wish does not', () => {
  const statuses = deriveStatuses(['FJ', 'FR'], ['NZ']);
  const count = (pickerContinent, pickerExcludeVisited) =>
    eligibleCountries({ pickerContinent, pickerExcludeVisited }, statuses)
      .length;
  expect([count('any', false), count('any', true)]).toEqual([199, 197]);
  expect(CONTINENTS.map(continent => count(continent, true))).toEqual([
    54, 51, 44, 23, 12, 13,
  ]);
});

import { palettes } from '../palette';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const TEXT_ON_GROUND = [
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap(ink =>
    ['page', 'card', 'raised'].map(ground => [ink, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['primary', 'primaryTint'],
  ['wishText', 'wishTint'],
  ['wishText', 'card'],
];

function contrast(scheme, pair) {
  const [a, b] = pair.map(name => luminance(palettes[scheme][name]));
  return Math.max(a / b, b / a);
}

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test('text keeps 4.5:1', () => {
    expect(TEXT_ON_GROUND.filter(pair => contrast(scheme, pair) < 4.5)).toEqual(
      [],
    );
  });

  test('an unexplored island stands out from the sea, though no shore is stroked', () => {
    expect(contrast(scheme, ['mapUnexplored', 'mapSea'])).toBeGreaterThan(1.35);
  });
});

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

test.each(['light', 'dark'])('text keeps 4.5:1 in the %s theme', scheme => {
  const tooFaint = TEXT_ON_GROUND.filter(pair => {
    const [a, b] = pair.map(name => luminance(palettes[scheme][name]));
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});

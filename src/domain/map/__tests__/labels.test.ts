import fc from 'fast-check';
import { LANGUAGES } from '../../language';
import { grow, overlaps } from '../geometry';
import { placeLabels } from '../labels';

describe.each(LANGUAGES)('in %s', language => {
  test.each([1, 2])(
    'no two names overlap at any zoom, with text at %s×',
    fontScale => {
      const labels = placeLabels(language, fontScale);
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 600 }), level => {
          const zoom = 2 ** (level / 100);
          const shown = labels
            .filter(label => label.fromZoom <= zoom)
            .map(({ land: { code, anchor }, box }) => ({
              code,
              box: grow(
                box.map(
                  (side, index) =>
                    side + zoom * (index % 2 ? anchor.y : anchor.x),
                ),
                -0.01,
              ),
            }));
          const clashing = shown.filter(a =>
            shown.some(b => a !== b && overlaps(a.box, b.box)),
          );
          expect(clashing.map(({ code }) => code)).toEqual([]);
        }),
        { seed: 1, numRuns: 20 },
      );
    },
  );

  test('every country is named by 64×', () => {
    const named = placeLabels(language, 1).filter(
      ({ land, fromZoom }) => land.isCountry && fromZoom <= 64,
    );
    expect(named).toHaveLength(199);
  });
});

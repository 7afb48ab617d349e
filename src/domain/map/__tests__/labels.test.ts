import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import { anyCamera, phone, smallPhone } from '../../../../test-support/stages';
import { COUNTRIES, findCountry } from '../../catalogue';
import { LANGUAGES } from '../../language';
import { viewBox } from '../camera';
import { cameraFor } from '../framing';
import { contains, grow, middleOf, overlaps } from '../geometry';
import { placedBox } from '../label';
import { getLand } from '../lands';
import { locateInScene } from '../locate';
import { planMarkers } from '../markers';

describe.each(LANGUAGES)('in %s', language => {
  const markersAt = (camera, more = {}, kept = []) =>
    planMarkers(
      camera,
      {
        stage: phone,
        language,
        fontScale: 1,
        pinned: null,
        isMarked: () => false,
        ...more,
      },
      kept,
      'resting',
    );
  const namedAt = (camera, more) =>
    markersAt(camera, more).labels.map(({ land }) => land.code);

  test.each([1, 2])(
    'no name overlaps another or the edge, with text at %s×',
    fontScale => {
      holds(
        fc.property(anyCamera(), camera => {
          const boxes = markersAt(camera, { fontScale }).labels.map(label =>
            grow(placedBox(label, camera.zoom), -0.5),
          );
          const screen = viewBox(camera, phone).map(side => side * camera.zoom);
          expect(
            boxes.filter(
              a =>
                !contains(screen, a) ||
                boxes.some(b => a !== b && overlaps(a, b)),
            ),
          ).toEqual([]);
        }),
      );
    },
  );

  test.each([2, 4, 8, 12, 24, 64, 128])(
    'at %s×, each name and each label point opens its own land',
    zoom => {
      const missed = COUNTRIES.flatMap(({ iso2 }) => {
        const country = getLand(iso2);
        const markers = markersAt({ ...country.anchor, zoom });
        const taps = markers.labels.flatMap(label => {
          const box = grow(placedBox(label, zoom), -1).map(side => side / zoom);
          return [
            middleOf(box),
            { x: box[0], y: box[1] },
            { x: box[2], y: box[3] },
          ].map(at => [at, label.land]);
        });
        return [...taps, [country.anchor, country]]
          .filter(([at, land]) => locateInScene(at, zoom, markers) !== land)
          .map(([, land]) => land.code);
      });
      expect(missed).toEqual([]);
    },
  );

  test('every country is named at 64×', () => {
    expect(
      COUNTRIES.filter(
        ({ iso2 }) =>
          !namedAt({ ...getLand(iso2).anchor, zoom: 64 }).includes(iso2),
      ),
    ).toEqual([]);
  });

  test.each([phone, smallPhone])(
    'a country that is shown is named on a $width pt screen',
    stage => {
      const unnamed = COUNTRIES.filter(
        ({ iso2 }) =>
          !namedAt(cameraFor({ country: iso2 }, stage), {
            stage,
            pinned: getLand(iso2),
          }).includes(iso2),
      );
      expect(unnamed).toEqual([]);
    },
  );

  test.each([
    ['TR', 38, 25, 48],
    ['BR', 15, -68, 12],
    ['RU', 62, 140, 128],
    ['CA', 52, -75, 90],
  ])(
    '%s is named inland where it fills much of the view',
    (code, lat, lng, zoom) => {
      const { labels } = markersAt(
        cameraFor({ place: { lat, lng }, zoom }, phone),
      );
      expect(labels.find(({ land }) => land.code === code)).toMatchObject({
        inside: true,
      });
    },
  );

  test.each([
    ['EU', phone, 22, ['IT']],
    ['AS', phone, 20, ['ID', 'PK', 'TH']],
    ['AF', phone, 28, []],
    ['NA', phone, 10, []],
    ['EU', smallPhone, 16, ['IT']],
  ])('the frame of %s names its countries', (region, stage, least, among) => {
    const named = namedAt(cameraFor({ region }, stage), { stage }).filter(
      code => findCountry(code)?.continent === region,
    );
    expect(named.length).toBeGreaterThanOrEqual(least);
    expect(named).toEqual(expect.arrayContaining(among));
  });

  test('Luxembourg waits for room', () => {
    expect(namedAt({ ...getLand('LU').anchor, zoom: 16 })).not.toContain('LU');
  });

  test('a pan leaves the names that are still in view where they are', () => {
    const camera = cameraFor({ region: 'EU' }, phone);
    const { labels } = markersAt(camera);
    const after = markersAt({ ...camera, y: camera.y + 2 }, {}, labels).labels;
    const ofFrance = all => all.find(({ land }) => land.code === 'FR');
    expect(ofFrance(after)).toBe(ofFrance(labels));
  });
});

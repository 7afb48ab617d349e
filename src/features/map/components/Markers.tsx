import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { toneOf } from '../../../components/common/map/colors';
import type { Language } from '../../../domain/language';
import { DOTTED, hasDot } from '../../../domain/map/dots';
import { boxAround, overlaps } from '../../../domain/map/geometry';
import { LABELS_FROM, placeLabels } from '../../../domain/map/labels';
import type { Land } from '../../../domain/map/lands';
import type { Sheet } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { Dot } from './Dot';
import { Name } from './Name';

interface Props {
  /** The part of the map to mark, and the zoom that it is drawn for. */
  area: Sheet;
  statuses: Statuses;
  zoom: DerivedValue<number>;
}

const isIn = (area: Sheet, land: Land) =>
  overlaps(area.box, boxAround(land.anchor, 0));

export const Dots = memo(({ area, statuses, zoom }: Props) =>
  DOTTED.filter(land => isIn(area, land)).map(land => (
    <Dot
      key={land.code}
      land={land}
      tone={toneOf(land, statuses)}
      zoom={zoom}
    />
  )),
);

interface NamesProps extends Props {
  language: Language;
}

/** The names in the area that have room at its zoom. */
export const Names = memo(({ area, statuses, zoom, language }: NamesProps) => {
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const labels =
    area.zoom < LABELS_FROM ? [] : placeLabels(language, fontScale);
  return labels
    .filter(({ land, fromZoom }) => fromZoom <= area.zoom && isIn(area, land))
    .map(label => (
      <Name
        key={label.land.code}
        label={label}
        // A dot's name lies on the sea or on a neighbour.
        tone={hasDot(label.land) ? 'unexplored' : toneOf(label.land, statuses)}
        fontScale={fontScale}
        zoom={zoom}
      />
    ));
});

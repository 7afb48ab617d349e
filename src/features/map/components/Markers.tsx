import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { toneOf } from '../../../components/common/map/colors';
import type { Language } from '../../../domain/language';
import { DOTTED, hasDot } from '../../../domain/map/dots';
import { boxAround, overlaps } from '../../../domain/map/geometry';
import { LABELS_FROM, placeLabels } from '../../../domain/map/labels';
import type { Sheet } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { Dot } from './Dot';
import { Name } from './Name';

interface Props {
  statuses: Statuses;
  zoom: DerivedValue<number>;
}

export const Dots = memo(({ statuses, zoom }: Props) =>
  DOTTED.map(land => (
    <Dot
      key={land.code}
      land={land}
      tone={toneOf(land, statuses)}
      zoom={zoom}
    />
  )),
);

interface NamesProps extends Props {
  sheet: Sheet;
  language: Language;
}

/** The names on the sheet that have room at its zoom. */
export const Names = memo(({ sheet, statuses, zoom, language }: NamesProps) => {
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const labels =
    sheet.zoom < LABELS_FROM ? [] : placeLabels(language, fontScale);
  return labels
    .filter(
      ({ land, fromZoom }) =>
        fromZoom <= sheet.zoom &&
        overlaps(boxAround(land.anchor, 0), sheet.box),
    )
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

import { Path } from 'react-native-svg';
import { COARSE_BORDERS, getLand, LANDS } from '../../../domain/map/lands';
import type { Statuses } from '../../../domain/status';
import { usePalette } from '../../../theme/ThemeProvider';
import { FILL } from './colors';
import { Borders } from './MapSvg';

const allOf = (isCountry: boolean) =>
  LANDS.filter(land => land.isCountry === isCountry)
    .map(land => land.d)
    .join('');

const COUNTRIES_PATH = allOf(true);
const OTHER_LAND_PATH = allOf(false);

interface Props {
  statuses: Statuses;
  zoom: number;
  /** Each filled country's testID is this, a dash and its code. */
  testID: string;
}

/** The coarse world in few shapes: all land as two, and a fill over each country that has one. */
export function WorldPicture({ statuses, zoom, testID }: Props) {
  const palette = usePalette();
  return (
    <>
      <Path d={OTHER_LAND_PATH} fill={palette[FILL.other]} />
      <Path d={COUNTRIES_PATH} fill={palette[FILL.unexplored]} />
      {[...statuses].map(([code, status]) => (
        <Path
          key={code}
          testID={`${testID}-${code}`}
          d={getLand(code).d}
          fill={palette[FILL[status]]}
        />
      ))}
      <Borders d={COARSE_BORDERS} zoom={zoom} />
    </>
  );
}

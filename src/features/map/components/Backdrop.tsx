import { memo } from 'react';
import { MapSvg } from '../../../components/common/map/MapSvg';
import { WorldPicture } from '../../../components/common/map/WorldPicture';
import { BACKDROP } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { OnMap } from './OnMap';

/** The whole world under the sharp sheet, for what a move uncovers before the next redraw. */
export const Backdrop = memo(({ statuses }: { statuses: Statuses }) => (
  <OnMap sheet={BACKDROP}>
    <MapSvg sheet={BACKDROP}>
      <WorldPicture
        statuses={statuses}
        zoom={BACKDROP.zoom}
        testID="backdrop"
      />
    </MapSvg>
  </OnMap>
));

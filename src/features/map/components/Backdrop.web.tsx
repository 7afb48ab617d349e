import { memo, useEffect, useRef } from 'react';
import { FILL, toneOf } from '../../../components/common/map/colors';
import { COARSE_BORDERS, LANDS } from '../../../domain/map/lands';
import { GRID } from '../../../domain/map/pathData';
import { BACKDROP, sheetSize } from '../../../domain/map/sheet';
import type { Statuses } from '../../../domain/status';
import { usePalette } from '../../../theme/ThemeProvider';
import { OnMap } from './OnMap';

const PIXELS_TO_A_POINT = 2;
const PIXELS = sheetSize({
  ...BACKDROP,
  zoom: BACKDROP.zoom * PIXELS_TO_A_POINT,
});
const SCALE = (BACKDROP.zoom * PIXELS_TO_A_POINT) / GRID;

/**
 * A canvas, which like an Svg on a phone is a bitmap of fixed size. A browser would
 * raster an svg at the zoom where it first appeared, which at 64× is gigabytes.
 */
export const Backdrop = memo(({ statuses }: { statuses: Statuses }) => {
  const palette = usePalette();
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    // Nothing shows it until the map moves, so it keeps out of the way of the paint.
    const timer = setTimeout(() => {
      const pen = canvas.current!.getContext('2d')!;
      pen.resetTransform();
      pen.clearRect(0, 0, PIXELS.width, PIXELS.height);
      pen.scale(SCALE, SCALE);
      pen.translate(-BACKDROP.box[0] * GRID, -BACKDROP.box[1] * GRID);
      for (const land of LANDS) {
        pen.fillStyle = palette[FILL[toneOf(land, statuses)]];
        pen.fill(new Path2D(land.d));
      }
      pen.strokeStyle = palette.mapBorder;
      pen.lineWidth = 1 / SCALE;
      pen.stroke(new Path2D(COARSE_BORDERS));
    }, 150);
    return () => clearTimeout(timer);
  }, [statuses, palette]);

  return (
    <OnMap sheet={BACKDROP}>
      <canvas ref={canvas} {...PIXELS} style={sheetSize(BACKDROP)} />
    </OnMap>
  );
});

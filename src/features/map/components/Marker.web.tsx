import { useLayoutEffect, useRef } from 'react';
import { markerPlace, type MarkerProps } from '../utils/markerPlace';

const STYLE = { position: 'absolute', willChange: 'transform' } as const;

// Reanimated's own listeners have positive ids.
let lastListener = 0;

/** Writes its style directly: in a browser, an animated style to each marker takes a whole frame. */
export function Marker({ x, y, zoom, isDot = false, children }: MarkerProps) {
  const element = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const { style } = element.current!;
    const move = (now: number) => {
      const place = markerPlace({ x, y }, now, isDot);
      style.transform = `matrix(${place.scale}, 0, 0, ${place.scale}, ${place.x}, ${place.y})`;
    };
    const id = --lastListener;
    move(zoom.value);
    zoom.addListener(id, move);
    return () => zoom.removeListener(id);
  }, [x, y, zoom, isDot]);

  return (
    <div ref={element} style={STYLE}>
      {children}
    </div>
  );
}

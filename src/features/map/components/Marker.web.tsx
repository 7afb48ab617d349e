import { useLayoutEffect, useRef } from 'react';
import { markerPlace } from '../utils/markerPlace';
import type { MarkerProps } from './Marker.types';

const STYLE = { position: 'absolute', willChange: 'transform' } as const;

// Reanimated's own listeners have positive ids.
let lastListener = 0;

/** Writes its style directly: in a browser, an animated style to each marker takes a whole frame. */
export function Marker(props: MarkerProps) {
  const { at, zoom, fromZoom = 0, isDot = false, children } = props;
  const element = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const marker = element.current!;
    const place = (now: number) => {
      const { x, y, scale } = markerPlace(at, now, isDot);
      marker.style.transform = `matrix(${scale}, 0, 0, ${scale}, ${x}, ${y})`;
      marker.hidden = now < fromZoom;
    };
    const id = --lastListener;
    place(zoom.value);
    zoom.addListener(id, place);
    return () => zoom.removeListener(id);
  }, [at, zoom, fromZoom, isDot]);

  return (
    <div ref={element} style={STYLE}>
      {children}
    </div>
  );
}

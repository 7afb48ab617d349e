// Reads "lat,lng" lines and prints the code that a tap there opens on a 390 pt screen, or "-".
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { readLatLng, readZoom } from '../../src/domain/map/address';
import { MAX_ZOOM } from '../../src/domain/map/framing';
import { clamp } from '../../src/domain/map/geometry';
import { locate } from '../../src/domain/map/locate';
import { project } from '../../src/domain/map/projection';

function zoomArgument() {
  try {
    const { values } = parseArgs({ options: { zoom: { type: 'string' } } });
    return readZoom(values.zoom);
  } catch {
    return null;
  }
}

function codeAt(line: string, zoom: number) {
  const [lat, lng, ...extra] = line.split(',');
  const place = extra.length === 0 && readLatLng(lat, lng);
  if (!place) {
    // Still answered, so that the output stays line for line with the input.
    console.error(`Not a lat,lng pair: ${JSON.stringify(line)}`);
    return '-';
  }
  const land = locate(project(place), clamp(zoom, 1, MAX_ZOOM));
  return land?.isCountry ? land.code : '-';
}

const zoom = zoomArgument();
if (zoom) {
  createInterface({ input: process.stdin }).on('line', line =>
    console.log(codeAt(line, zoom)),
  );
} else {
  console.error('Usage: npm run -s map:locate -- [--zoom 1..128] < points.csv');
  process.exitCode = 2;
}

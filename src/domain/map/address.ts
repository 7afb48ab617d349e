import type { LatLng } from './projection';

/** NaN unless the text is a number. `Number` alone reads an empty text as 0. */
const readNumber = (text: unknown) =>
  typeof text === 'string' && text.trim() !== '' ? Number(text) : NaN;

export function readLatLng(latText: unknown, lngText: unknown): LatLng | null {
  const lat = readNumber(latText);
  const lng = readNumber(lngText);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** 1 when no zoom is given, and null when it is not a positive number. */
export function readZoom(text: unknown) {
  const zoom = text === undefined ? 1 : readNumber(text);
  return zoom > 0 && Number.isFinite(zoom) ? zoom : null;
}

/** The place that `/map?lat&lng&zoom` names, or null if any part of it is bad. */
export function readAddress(address: {
  lat?: unknown;
  lng?: unknown;
  zoom?: unknown;
}) {
  const place = readLatLng(address.lat, address.lng);
  const zoom = readZoom(address.zoom);
  return place && zoom ? { place, zoom } : null;
}

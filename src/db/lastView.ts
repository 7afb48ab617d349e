// Where the map was left. It is no part of the journal, and is ready before the database opens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readAddress } from '../domain/map/address';
import type { Place } from '../domain/map/framing';

const KEY = 'mapView';

export async function readLastView() {
  const [lat, lng, zoom] = (await AsyncStorage.getItem(KEY))?.split(',') ?? [];
  return readAddress({ lat, lng, zoom });
}

export const writeLastView = (view: Place | null) =>
  view
    ? AsyncStorage.setItem(
        KEY,
        [view.place.lat, view.place.lng, view.zoom].join(),
      )
    : AsyncStorage.removeItem(KEY);

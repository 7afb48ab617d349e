import { getTimeZone } from 'react-native-localize';
import { localDateOf } from '../domain/dates';

/** The device's date. Hermes keeps the zone that it started in, so ask the OS for it. */
export function today() {
  try {
    const [month, day, year] = new Intl.DateTimeFormat('en-US', {
      timeZone: getTimeZone(),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
      .format(new Date())
      .split('/');
    return `${year}-${month}-${day}`;
  } catch {
    // Hermes refuses some zone names, such as a bare offset; stamping must go on.
    return localDateOf(new Date());
  }
}

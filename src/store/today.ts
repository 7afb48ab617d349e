import { getTimeZone } from 'react-native-localize';
import { localDateOf } from '../domain/dates';

// A sheet asks at every keystroke, and a formatter is slow to make.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** The device's date. Hermes keeps the zone that it started in, so ask the OS for it. */
export function today() {
  try {
    const timeZone = getTimeZone();
    formatters[timeZone] ??= new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    const [month, day, year] = formatters[timeZone]
      .format(new Date())
      .split('/');
    return `${year}-${month}-${day}`;
  } catch {
    // Hermes refuses some zone names, such as a bare offset; stamping must go on.
    return localDateOf(new Date());
  }
}

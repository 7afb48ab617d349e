// The phone and its surroundings, as far as the app can sense them. Tests change them at will.
const factory = () => ({
  locale: { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
  timeZone: 'UTC',
  colorScheme: 'light',
  online: true,
  /** How the relay behaves: a mode of the stand-in. */
  relayMode: 'instant',
  log: [],
});

const listeners = new Set();

export const device = {
  ...factory(),
  reset: () => Object.assign(device, factory()),
  change(changes) {
    Object.assign(device, changes);
    [...listeners].forEach(listener => listener());
  },
  onChange(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

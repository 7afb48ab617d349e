import { ASSISTANT_RELAY_URL, ASSISTANT_STAND_IN } from '@env';

/** From .env, fixed when the app is built. */
export const buildSettings = {
  relayAddress: ASSISTANT_RELAY_URL?.trim() ?? '',
  standInMode: ASSISTANT_STAND_IN,
};

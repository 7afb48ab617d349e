import { buildSettings } from './buildSettings';
import { createRelayClient, type AssistantClient } from './relayClient';

function chooseClient(): AssistantClient | null {
  const { relayAddress, standInMode } = buildSettings;
  if (__DEV__) {
    // Required here, so that Metro leaves the stand-in out of a release bundle.
    const { createStandIn }: typeof import('./standIn') = require('./standIn');
    return relayAddress
      ? createRelayClient(relayAddress)
      : createStandIn(() => standInMode);
  }
  return /^https:\/\//i.test(relayAddress)
    ? createRelayClient(relayAddress)
    : null;
}

/** Null in a release build that has no HTTPS relay. */
export const assistantClient = chooseClient();

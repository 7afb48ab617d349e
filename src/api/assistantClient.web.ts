import { buildSettings } from './buildSettings';
import { createRelayClient, type AssistantClient } from './relayClient';
import { createStandIn } from './standIn';

export const assistantClient: AssistantClient | null =
  buildSettings.relayAddress
    ? createRelayClient(buildSettings.relayAddress)
    : createStandIn(
        () =>
          localStorage.getItem('ASSISTANT_STAND_IN') ??
          buildSettings.standInMode,
      );

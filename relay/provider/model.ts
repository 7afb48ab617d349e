import type { AssistantRequest, Reply } from '../../src/api/contract';
import type { Settings } from '../settings';
import { promptFor } from './prompt';
import { replyFrom } from './reply';
import { createTransport } from './transport';

export type AskModel = (
  request: AssistantRequest,
  signal: AbortSignal,
) => Promise<Reply>;

export function connectModel(provider: Settings['provider']): AskModel {
  const post = createTransport(provider);
  return async (request, signal) => {
    const call = {
      model: provider.model,
      messages: promptFor(request),
      [provider.outputCapField]: provider.maxOutputTokens,
      reasoning_effort: provider.reasoningEffort,
    };
    return replyFrom(await post(call, signal), provider.key);
  };
}

import OpenAI, { APIError } from 'openai';
import type { AssistantRequest, Reply } from '../../src/api/contract';
import { nameOfError } from '../log';
import type { Settings } from '../settings';
import { promptFor } from './prompt';
import { providerFault, replyFrom } from './reply';
import { createTransport } from './transport';

export type AskModel = (
  request: AssistantRequest,
  signal: AbortSignal,
) => Promise<Reply>;

export function connectModel(provider: Settings['provider']): AskModel {
  const client = new OpenAI({
    baseURL: provider.url,
    // The library insists on a key. The transport sends the real one, if there is one.
    apiKey: 'unused',
    fetch: createTransport(provider),
    // A retry is paid for twice, and the app has its own Retry.
    maxRetries: 0,
    // OPENAI_LOG would otherwise print conversations.
    logLevel: 'off',
  });

  return async (request, signal) => {
    const completion = await client.chat.completions
      .create(
        {
          model: provider.model,
          messages: promptFor(request),
          [provider.outputCapField]: provider.maxOutputTokens,
        },
        { signal },
      )
      .catch((error: unknown) => {
        const status = error instanceof APIError && error.status;
        throw providerFault(status ? `HTTP ${status}` : nameOfError(error));
      });
    return replyFrom(completion, provider.key);
  };
}

import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const TEST_REPLY = 'May to September is the dry season.';

export interface ProviderCall {
  path: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { role: string; content: string }[] };
  /** For answering a held call later. */
  response: ServerResponse;
  /** Resolves when the call is answered or the relay drops it. */
  closed: Promise<unknown>;
}

export type Behaviour = (response: ServerResponse) => void;

export const sends =
  (status: number, body: unknown, type = 'application/json'): Behaviour =>
  response =>
    response
      .writeHead(status, { 'Content-Type': type })
      .end(typeof body === 'string' ? body : JSON.stringify(body));

export const completes = (message: object, finishReason = 'stop') =>
  sends(200, {
    id: 'chatcmpl-test',
    object: 'chat.completion',
    created: 0,
    model: 'test-model',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', refusal: null, ...message },
      },
    ],
  });

export const replies = (content: string) => completes({ content });

export const holds: Behaviour = () => {};

export const stallsMidBody: Behaviour = response =>
  response
    .writeHead(200, { 'Content-Type': 'application/json' })
    .write('{"choices":[');

/** An OpenAI-compatible chat endpoint on a free loopback port. It replies TEST_REPLY unless told otherwise. */
export async function startTestProvider({
  record = true,
  base = '/v1',
  port = 0,
} = {}) {
  const calls: ProviderCall[] = [];
  const script: ((call: ProviderCall) => void)[] = [];

  const server = createServer(async (request, response) => {
    const closed = once(response, 'close');
    const body = await json(request).catch(() => undefined);
    if (!body || request.url !== `${base}/chat/completions`) {
      return sends(404, { error: { message: 'Not a chat call.' } })(response);
    }
    const { url: path, headers } = request;
    const call = { path, headers, body, response, closed } as ProviderCall;
    if (record) {
      calls.push(call);
    }
    const scripted = script.shift();
    return scripted ? scripted(call) : replies(TEST_REPLY)(response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    /** The value for RELAY_PROVIDER_URL. */
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${base}`,
    calls,
    /** Sets how the next call is treated, and resolves when that call arrives. */
    next: (behaviour: Behaviour) =>
      new Promise<ProviderCall>(resolve =>
        script.push(call => {
          behaviour(call.response);
          resolve(call);
        }),
      ),
    async close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type TestProvider = Awaited<ReturnType<typeof startTestProvider>>;

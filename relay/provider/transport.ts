import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { nameOfError } from '../log';
import { readBody } from '../readBody';
import { providerFault } from '../refusal';
import type { Settings } from '../settings';

const LARGEST_ANSWER_BYTES = 1024 * 1024;
/** Many servers drop an idle connection at 5 s, and a call sent just then would fail. */
const IDLE_MS = 4000;
/** A gateway that gave up waiting may have left the model running, and billing. */
const GATEWAY_TIMEOUTS = [504, 524];

async function bodyOf(answer: IncomingMessage) {
  const status = answer.statusCode ?? 0;
  if (status >= 300) {
    answer.destroy();
    throw providerFault(`HTTP ${status}`, !GATEWAY_TIMEOUTS.includes(status));
  }
  const body = await readBody(answer, LARGEST_ANSWER_BYTES).catch(error => {
    throw providerFault(nameOfError(error));
  });
  if (body === undefined) {
    answer.destroy();
    throw providerFault('ANSWER_TOO_LARGE');
  }
  return body;
}

/**
 * Posts a chat call once, since a retry is paid for twice, and resolves to the body of
 * a 2xx answer. It follows no redirect.
 */
export function createTransport({ url, key }: Settings['provider']) {
  const secure = url.startsWith('https:');
  const protocol = secure ? https : http;
  const agent = new protocol.Agent({ keepAlive: true, timeout: IDLE_MS });
  const headers = {
    Accept: 'application/json',
    'Accept-Encoding': 'identity',
    'Content-Type': 'application/json',
    'User-Agent': 'country-visit-tracker-relay',
    ...(key && { Authorization: `Bearer ${key}` }),
  };
  return (call: object, signal: AbortSignal) =>
    new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method: 'POST', headers, agent, signal };
      let reached = false;
      const request = protocol
        .request(`${url}/chat/completions`, options, resolve)
        .on('socket', socket => {
          reached = request.reusedSocket;
          if (!reached) {
            socket.once(
              secure ? 'secureConnect' : 'connect',
              () => (reached = true),
            );
          }
        })
        .on('error', error =>
          reject(providerFault(nameOfError(error), !reached)),
        );
      request.end(JSON.stringify(call));
    }).then(bodyOf);
}

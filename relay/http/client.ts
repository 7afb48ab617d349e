import type { IncomingMessage } from 'node:http';
import { isIP, isIPv4 } from 'node:net';
import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

const withoutPort = (entry: string) =>
  entry.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** Each trusted proxy appends one entry. What stands before those, the client wrote. */
function forwardedAddress(request: IncomingMessage, trustedProxies: number) {
  const entries = String(request.headers['x-forwarded-for']).split(',');
  const entry = entries[entries.length - trustedProxies] ?? '';
  const address = withoutPort(entry.trim());
  return isIP(address) ? address : undefined;
}

/** One subscriber has a whole IPv6 /64, so its addresses count as one client. */
function subscriberOf(address: string) {
  if (isIPv4(address)) {
    return address;
  }
  const bits = convertIPv6ToBinary(address.split('%')[0]);
  return isIPv4MappedIPv6(bits)
    ? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits))
    : `${(bits / 2n ** 64n).toString(16)}/64`;
}

/** The name under which a request counts towards the hourly limit. */
export function clientOf(request: IncomingMessage, trustedProxies: number) {
  const address =
    forwardedAddress(request, trustedProxies) ?? request.socket.remoteAddress;
  return address ? subscriberOf(address) : 'disconnected';
}

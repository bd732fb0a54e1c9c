import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { convertIPv6ToBinary, isIPv4MappedIPv6 } from 'hono/utils/ipaddr';
import type { BaseContext } from '../context.ts';

/** The client's IP address as a rate-limit subject. An IPv6 client controls a whole /64, which counts as one. */
export function getClientAddress(context: BaseContext, http: Context): string {
  // Each trusted proxy appends its peer. Entries further left come from the client and can be forged.
  const hops = [...(http.req.header('X-Forwarded-For')?.split(',') ?? []), getConnInfo(http).remote.address];
  const hop = hops[Math.max(0, hops.length - 1 - context.configuration.TRUSTED_PROXY_COUNT)] ?? '';
  // Some proxies append the source port.
  const address = hop.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!isIPv6(address)) return address;
  const binaryAddress = convertIPv6ToBinary(address);
  return isIPv4MappedIPv6(binaryAddress) ? address : `${(binaryAddress >> 64n).toString(16)}/64`;
}

import { createHash } from 'node:crypto';
import { nameKey } from '@bank/contract/text';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = ['loopback', 'private', 'carrierGradeNat', 'linkLocal', 'uniqueLocal'];

const isPrivate = (address: string) =>
  ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());

/** The default for TRUST_PROXY. One hop only, so what a caller writes into X-Forwarded-For counts for nothing. */
export const isNearestProxy = (address: string, hop: number): boolean => hop === 0 && isPrivate(address);

/** One subscriber has a whole /64 of IPv6 addresses. Some proxies add the caller's port. */
function networkOf(forwarded: string): string {
  const address = forwarded.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return address.slice(0, 64);
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/**
 * Tells callers apart before they are signed in, by their address. A proxy that passes none on would make one caller
 * of them all, so there it goes by the username, challenge or token that the request names.
 */
export function originOf({ ip, ips = [], body }: FastifyRequest): string {
  if (ips.length > 1 || !isPrivate(ip)) return `from ${networkOf(ip)}`;
  const { username, challengeId, refreshToken } = (body ?? {}) as Record<string, string | undefined>;
  const subject = nameKey(username ?? challengeId ?? refreshToken ?? '');
  return `for ${createHash('sha256').update(subject).digest('base64url')}`;
}

import ipaddr from 'ipaddr.js';
import {RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from './api_error.js';
import {hashSecret} from './auth/secrets.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

// The per-address limits admit a class of 100 behind one address, with retries.
export const RATE_LIMITS = {
  signUpByAddress: {points: 500, duration: HOUR_SECONDS},
  loginByAddress: {points: 1000, duration: QUARTER_HOUR_SECONDS},
  resetByAddress: {points: 300, duration: HOUR_SECONDS},
  joinByAddress: {points: 1000, duration: HOUR_SECONDS},
  resolveByAddress: {points: 3000, duration: HOUR_SECONDS},
  // Counts calls to YouTube: a fifth of a key's default daily quota.
  providerQuotaByAddress: {
    points: 2000,
    duration: DAY_SECONDS,
    errorCode: 'provider_quota_exceeded',
  },
  joinByAccount: {points: 30, duration: HOUR_SECONDS},
  passwordByEmailAndAddress: {points: 10, duration: QUARTER_HOUR_SECONDS},
  passwordByEmail: {points: 100, duration: HOUR_SECONDS},
};

// An IPv6 client can use any address of its /64, so the whole prefix counts as one address.
export function getRateLimitAddress(ip) {
  // A proxy can forward other text, and a closed socket has no address.
  if (!ipaddr.isValid(ip)) {
    return String(ip);
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}

// Keys are hashed, so the store holds no email or network address.
function wrapLimiter(name, limiter, errorCode = 'rate_limited') {
  return {
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashSecret(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError(
          errorCode,
          `Rate limit ${name} exceeded; retry after ${retryAfterSeconds} s`,
          {retryAfterSeconds},
        );
      }
    },

    async resetAttempts(key) {
      await limiter.delete(hashSecret(key));
    },
  };
}

// `createLimiter(options)` returns a rate-limiter-flexible limiter on any store.
export function createRateLimiters(createLimiter) {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, {errorCode, ...limit}]) => [
      name,
      wrapLimiter(name, createLimiter({...limit, keyPrefix: name}), errorCode),
    ]),
  );
}

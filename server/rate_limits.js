import {RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from './api_error.js';
import {hashSecret} from './auth/secrets.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

// The per-address limits admit a class of 100 behind one address, with retries.
export const RATE_LIMITS = {
  signUpByAddress: {points: 500, duration: HOUR_SECONDS},
  loginByAddress: {points: 1000, duration: QUARTER_HOUR_SECONDS},
  resetByAddress: {points: 300, duration: HOUR_SECONDS},
  joinByAddress: {points: 1000, duration: HOUR_SECONDS},
  resolveByAddress: {points: 3000, duration: HOUR_SECONDS},
  joinByAccount: {points: 30, duration: HOUR_SECONDS},
  passwordByEmailAndAddress: {points: 10, duration: QUARTER_HOUR_SECONDS},
  passwordByEmail: {points: 100, duration: HOUR_SECONDS},
};

// Keys are hashed, so the store holds no email or network address.
function wrapLimiter(name, limiter) {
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
          'rate_limited',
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
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      wrapLimiter(name, createLimiter({...limit, keyPrefix: name})),
    ]),
  );
}

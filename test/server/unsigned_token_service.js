import {randomUUID} from 'node:crypto';
import {createSigner} from 'fast-jwt';
import {ACCESS_TOKEN_LIFETIME_MS} from '../../server/auth/token_service.js';

const encodeUnsignedToken = createSigner({algorithm: 'none'});

// Issues unsigned JWTs, and accepts exactly the unexpired ones that it issued.
export function createUnsignedTokenService() {
  const claimsByToken = new Map();

  return {
    createAccessToken({accountId, sessionId}) {
      const claims = {
        sub: accountId,
        sid: sessionId,
        exp: Math.floor((Date.now() + ACCESS_TOKEN_LIFETIME_MS) / 1000),
        jti: randomUUID(),
      };
      const accessToken = encodeUnsignedToken(claims);
      claimsByToken.set(accessToken, claims);
      return accessToken;
    },

    verifyAccessToken(accessToken) {
      const claims = claimsByToken.get(accessToken);
      const isValid = claims && claims.exp * 1000 > Date.now();
      return isValid ? {sessionId: claims.sid} : null;
    },

    expireAccessTokens() {
      claimsByToken.clear();
    },
  };
}

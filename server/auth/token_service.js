import {createSigner, createVerifier} from 'fast-jwt';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

export function createTokenService(secret) {
  const signToken = createSigner({
    key: secret,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  const verifyToken = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
  });

  return {
    createAccessToken({accountId, sessionId}) {
      return signToken({sub: accountId, sid: sessionId});
    },

    // Returns {sessionId}, or null if `accessToken` is not valid.
    verifyAccessToken(accessToken) {
      try {
        return {sessionId: verifyToken(accessToken).sid};
      } catch {
        return null;
      }
    },
  };
}

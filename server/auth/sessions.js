import {ApiError} from '../api_error.js';
import {formatAccount} from '../schemas/accounts.js';
import {createRefreshToken, hashSecret} from './secrets.js';

// A session expires after this long without a refresh.
export const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

function getSessionExpiry() {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

function formatSession(tokenService, {account, sessionId, refreshToken}) {
  return {
    accessToken: tokenService.createAccessToken({
      accountId: account.id,
      sessionId,
    }),
    refreshToken,
    account: formatAccount(account),
  };
}

export async function startSession({repositories, tokenService}, account) {
  const {refreshToken, tokenHash} = createRefreshToken();
  const session = await repositories.sessions.createSession({
    accountId: account.id,
    passwordHash: account.password_hash,
    tokenHash,
    expiresAt: getSessionExpiry(),
  });
  if (!session) {
    throw new ApiError(
      'invalid_credentials',
      'The password changed while the request was pending',
    );
  }
  return formatSession(tokenService, {
    account,
    sessionId: session.id,
    refreshToken,
  });
}

// A refresh token stays valid until a token issued for it is used, so a client
// whose response was lost can repeat the request.
export async function refreshSession(
  {repositories, tokenService},
  presentedToken,
) {
  const {refreshToken, tokenHash} = createRefreshToken();
  const session = await repositories.sessions.rotateToken({
    parentHash: hashSecret(presentedToken),
    tokenHash,
    now: new Date(),
    expiresAt: getSessionExpiry(),
  });
  const account =
    session && (await repositories.accounts.findById(session.account_id));
  if (!account) {
    throw new ApiError(
      'unauthorized',
      'refreshToken is unknown, expired or revoked',
    );
  }
  return formatSession(tokenService, {
    account,
    sessionId: session.id,
    refreshToken,
  });
}

import {createDecoder, createSigner} from 'fast-jwt';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  createTokenService,
} from '../../server/auth/token_service.js';
import {createUnsignedTokenService} from '../../test/server/unsigned_token_service.js';

const SECRET = 'test-token-secret-0123456789abcdef';
const SESSION = {accountId: 'account-1', sessionId: 'session-1'};

describe('the production token service', () => {
  const {createAccessToken, verifyAccessToken} = createTokenService(SECRET);

  afterEach(() => jest.useRealTimers());

  it('accepts its own token', () => {
    expect(verifyAccessToken(createAccessToken(SESSION))).toEqual({
      sessionId: 'session-1',
    });
  });

  it('rejects an unsigned token', () => {
    expect(
      verifyAccessToken(
        createUnsignedTokenService().createAccessToken(SESSION),
      ),
    ).toBeNull();
  });

  it('rejects an expired token that it accepted earlier', () => {
    jest.useFakeTimers({now: new Date('2026-01-01T00:00:00Z')});
    const accessToken = createAccessToken(SESSION);
    jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS - 2000);
    expect(verifyAccessToken(accessToken)).not.toBeNull();

    jest.advanceTimersByTime(2001);

    expect(verifyAccessToken(accessToken)).toBeNull();
  });

  it('rejects a token whose claims were altered', () => {
    const accessToken = createAccessToken(SESSION);
    const [header, , signature] = accessToken.split('.');
    const claims = {...createDecoder()(accessToken), sid: 'session-2'};
    const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');

    expect(verifyAccessToken(`${header}.${payload}.${signature}`)).toBeNull();
  });

  it('rejects a token signed with another secret', () => {
    expect(
      verifyAccessToken(
        createTokenService(`other-${SECRET}`).createAccessToken(SESSION),
      ),
    ).toBeNull();
  });

  it('rejects a signed token that never expires', () => {
    expect(
      verifyAccessToken(createSigner({key: SECRET})({sid: 'session-1'})),
    ).toBeNull();
  });

  it('rejects text that is no token', () => {
    expect(verifyAccessToken('undefined')).toBeNull();
  });
});

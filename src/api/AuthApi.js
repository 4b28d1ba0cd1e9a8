import {ApiClient} from './ApiClient';

// The routes that start and end a session. They need no access token.
export class AuthApi {
  constructor(services) {
    this.client = new ApiClient(services);
  }

  signUp(body) {
    return this.client.sendRequest('POST', '/auth/signup', {body});
  }

  signIn(body) {
    return this.client.sendRequest('POST', '/auth/login', {body});
  }

  resetPassword(body) {
    return this.client.sendRequest('POST', '/auth/reset', {body});
  }

  revokeSession(refreshToken) {
    return this.client.sendRequest('POST', '/auth/logout', {
      body: {refreshToken},
    });
  }
}

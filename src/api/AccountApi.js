export class AccountApi {
  constructor(session) {
    this.session = session;
  }

  updateAccount(body) {
    return this.session.sendRequest('PATCH', '/account', {body});
  }

  changePassword(body) {
    return this.session.sendRequest('POST', '/account/password', {body});
  }

  replaceRecoveryCode(body) {
    return this.session.sendRequest('POST', '/account/recovery-code', {body});
  }

  deleteAccount(body) {
    return this.session.sendRequest('DELETE', '/account', {body});
  }
}

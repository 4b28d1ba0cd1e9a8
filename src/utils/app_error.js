// The interface shows the translation of `errors.<code>` with `params`; `message` is for developers.
export class AppError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

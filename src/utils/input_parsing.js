import {AppError} from './app_error';

// Returns value as normalized by a schema of common/input_rules.js, or throws its first error code.
export function parseInput(schema, value) {
  const {success, data, error} = schema.safeParse(value);
  if (!success) {
    const code = error.issues[0].message;
    throw new AppError(code, `The input breaks the rule ${code}`);
  }
  return data;
}

import {AppError} from './app_error';

// Returns text on one line without surrounding spaces. maxLength counts code points.
export function parseName(text, maxLength) {
  const name = text.replace(/[\s\0]+/g, ' ').trim();
  const length = [...name].length;
  if (length === 0) {
    throw new AppError('name_required', 'name is empty');
  }
  if (length > maxLength) {
    throw new AppError(
      'name_too_long',
      `name length ${length} exceeds maxLength ${maxLength}`,
      {maxLength},
    );
  }
  return name;
}

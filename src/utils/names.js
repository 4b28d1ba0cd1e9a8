import {hasVisibleText} from '@scrawlback/common/input_rules.js';
import {AppError} from './app_error';

// Returns text on one line without surrounding spaces. maxLength counts code points.
export function parseName(text, maxLength) {
  const name = text.replace(/[\s\0]+/g, ' ').trim();
  const length = [...name].length;
  if (!hasVisibleText(name)) {
    throw new AppError('name_required', 'name has no visible character');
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

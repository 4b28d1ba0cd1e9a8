import {AppError} from '../utils/app_error';
import {normalizeDigits} from '../utils/digits';

// Returns the page number, from 1, that the user typed.
export function parsePageNumber(text, pageCount) {
  const digits = normalizeDigits(text).trim();
  const pageNumber = /^\d+$/.test(digits) ? Number(digits) : 0;
  if (pageNumber < 1 || pageNumber > pageCount) {
    throw new AppError(
      'page_number_invalid',
      `text "${text}" is not an integer in 1..${pageCount}`,
      {pageCount},
    );
  }
  return pageNumber;
}

// range is two inclusive page numbers in either order, or undefined for all pages.
export function selectPages(pages, range) {
  return range
    ? pages.slice(Math.min(...range) - 1, Math.max(...range))
    : pages;
}

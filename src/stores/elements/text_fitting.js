import {getItemBounds} from '../../ink/item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../ink/page_size';
import {measureElementHeight} from '../../rendering/element_layout';
import {LINE_HEIGHT} from '../../rendering/paragraph';
import {AppError} from '../../utils/app_error';

const FONT_SIZES = [12, 14, 16, 18, 20, 24, 28, 32, 40, 48, 64];
// About a page at the smallest size. It bounds the time that laying out a huge paste takes.
const MAX_TEXT_LENGTH = 10000;
const WIDENED_WIDTH = PAGE_WIDTH - 48;

// direction is 1 or -1. Returns undefined at the end of the range.
export function getNextFontSize(fontSize, direction) {
  return direction > 0
    ? FONT_SIZES.find(size => size > fontSize)
    : FONT_SIZES.findLast(size => size < fontSize);
}

// Whether element is a text box that one more line would move up the page.
export function isTextAtPageEnd(element) {
  if (element?.kind !== 'text') {
    return false;
  }
  const {y, h} = getItemBounds(element);
  return y + h + element.payload.fontSize * LINE_HEIGHT > PAGE_HEIGHT;
}

function createOverflowError({id}) {
  return new AppError(
    'text_too_long',
    `The content of element ${id} does not fit on a page`,
  );
}

// An element rotates about its centre, so keeping its top edge still moves its box.
function resizeFromTop(element, w, h) {
  const angle = (element.rotation * Math.PI) / 180;
  const growth = (h - element.h) / 2;
  return {
    x: element.x - growth * Math.sin(angle) - (w - element.w) / 2,
    y: element.y + growth * (Math.cos(angle) - 1),
    w,
    h,
  };
}

// The {w, fontSize} to try, in order. A font size that the user just chose is never reduced.
function listLayouts(element, {fontSize}) {
  const widenedWidth = Math.max(element.w, WIDENED_WIDTH);
  const smallerSizes =
    fontSize > element.payload.fontSize
      ? []
      : FONT_SIZES.filter(size => size < fontSize).reverse();
  return [
    {w: element.w, fontSize},
    ...[fontSize, ...smallerSizes].map(size => ({
      w: widenedWidth,
      fontSize: size,
    })),
  ];
}

// Returns the {x, y, w, h, payload} with which a text box, sticky note or table holds newPayload.
// It grows downwards; once it is as tall as the page it widens, and then its text gets smaller.
// Throws text_too_long if none of that suffices.
export function fitElementToPayload(element, newPayload, fonts) {
  const text = newPayload.text ?? newPayload.cells.flat().join('');
  if (text.length > MAX_TEXT_LENGTH) {
    throw createOverflowError(element);
  }
  // Text that overflows only in this device's font must stay editable.
  const maxHeight = Math.max(PAGE_HEIGHT, measureElementHeight(element, fonts));
  const minHeight =
    element.kind === 'sticky' ? Math.min(element.h, element.w) : 0;
  for (const {w, fontSize} of listLayouts(element, newPayload)) {
    const payload = {...newPayload, fontSize};
    const h = measureElementHeight({...element, w, payload}, fonts);
    if (h <= maxHeight) {
      return {...resizeFromTop(element, w, Math.max(h, minHeight)), payload};
    }
  }
  throw createOverflowError(element);
}

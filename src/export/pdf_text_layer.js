import {getItemBounds} from '../ink/item_bounds';
import {createElementPrimitives} from '../rendering/element_primitives';
import {
  formatElementTransform,
  formatGroupTransform,
  formatNumbers,
} from './pdf_operators';
import {PdfTextFont} from './pdf_text_font';
import {measureTextLines} from './text_lines';

const INVISIBLE_TEXT_MODE = '3 Tr';

function compareByPosition(first, second) {
  const firstBounds = getItemBounds(first);
  const secondBounds = getItemBounds(second);
  return firstBounds.y - secondBounds.y || firstBounds.x - secondBounds.x;
}

// Selection and speech follow the order of the content stream, so it must not be the z order.
export function listElementsInReadingOrder(items) {
  return items.filter(item => item.kind !== 'stroke').sort(compareByPosition);
}

// Invisible text over the images of typed text, which a reader can select, search and speak.
export class PdfTextLayer {
  constructor(context, fonts) {
    this.fonts = fonts;
    this.font = new PdfTextFont(context);
  }

  // content is the page's PdfContent.
  writeElement(content, element) {
    const primitives = createElementPrimitives(element, this.fonts);
    const operators = this.formatGroup(
      formatElementTransform(element),
      primitives,
    );
    if (operators) {
      content.resources.Font = {Text: this.font.getReference()};
      content.writeLine(operators);
    }
  }

  // Returns '' if primitives hold no text.
  formatGroup(transform, primitives) {
    let operators = '';
    for (const primitive of primitives) {
      if (primitive.type === 'text') {
        operators += this.formatText(primitive);
      } else if (primitive.type === 'group') {
        operators += this.formatGroup(
          formatGroupTransform(primitive),
          primitive.primitives,
        );
      }
    }
    return operators && `q ${transform} ${operators}Q `;
  }

  formatText(textBlock) {
    const {x, y, fontSize} = textBlock;
    const lines = measureTextLines(textBlock, this.fonts).map(line => {
      // The y axis of glyphs points up.
      const matrix = formatNumbers(1, 0, 0, -1, x + line.x, y + line.baseline);
      return `${matrix} Tm ${this.font.encodeGlyphs(line.glyphs, fontSize)} Tj`;
    });
    const style = `/Text ${formatNumbers(fontSize)} Tf ${INVISIBLE_TEXT_MODE}`;
    return `BT ${style} ${lines.join(' ')} ET `;
  }
}

import {strToU8, Zlib} from 'fflate';
import {mergeUint8Arrays} from 'pdf-lib';
import {getItemBounds} from '../ink/item_bounds';
import {computeStrokeOutline} from '../ink/stroke_outline';
import {
  createElementPrimitives,
  createPlaceholderPrimitives,
} from '../rendering/element_primitives';
import {getStrokeStyle} from '../rendering/stroke_style';
import {
  formatColor,
  formatElementTransform,
  formatGroupTransform,
  formatNumbers,
  formatOutlineFill,
  formatPath,
} from './pdf_operators';

const ROUND_CAPS_AND_JOINS = '1 J 1 j';

// One content stream with its resources, in page points. It is compressed as it is written, so
// the work can be interrupted between any two items.
export class PdfContent {
  constructor(images, fonts) {
    this.images = images;
    this.fonts = fonts;
    this.resources = {XObject: {}, ExtGState: {}};
    this.chunks = [];
    this.compressor = new Zlib({level: 1}, chunk => this.chunks.push(chunk));
    this.writeLine(ROUND_CAPS_AND_JOINS);
  }

  writeLine(operators) {
    this.compressor.push(strToU8(`${operators}\n`));
  }

  // Ends the stream and returns its reference. entries go in its dictionary.
  registerStream(context, entries = {}) {
    this.compressor.push(new Uint8Array(0), true);
    return context.register(
      context.stream(mergeUint8Arrays(this.chunks), {
        Filter: 'FlateDecode',
        ...entries,
      }),
    );
  }

  // Runs operators with an opacity and a blend mode, then restores the graphics state.
  writeBlended(operators, {opacity = 1, isMultiplied = false}) {
    if (opacity === 1 && !isMultiplied) {
      this.writeLine(`q ${operators} Q`);
      return;
    }
    const blendMode = isMultiplied ? 'Multiply' : 'Normal';
    const name = `${blendMode}${opacity}`;
    this.resources.ExtGState[name] = {BM: blendMode, ca: opacity, CA: opacity};
    this.writeLine(`q /${name} gs ${operators} Q`);
  }

  drawObject(reference, matrix = [1, 0, 0, 1, 0, 0]) {
    const name = `Object${reference.objectNumber}`;
    this.resources.XObject[name] = reference;
    this.writeLine(`q ${formatNumbers(...matrix)} cm /${name} Do Q`);
  }

  // An image element's file must have been given to images.embedFile.
  drawItem(item) {
    if (item.kind === 'stroke') {
      const style = getStrokeStyle(item);
      const fill = formatOutlineFill(
        computeStrokeOutline(item.points, item.width),
        getItemBounds(item),
      );
      this.writeBlended(`${formatColor(style.color)} rg ${fill}`, style);
    } else {
      this.drawElement(item);
    }
  }

  drawElement(element) {
    this.writeLine(`q ${formatElementTransform(element)}`);
    this.drawPrimitives(createElementPrimitives(element, this.fonts));
    this.writeLine('Q');
  }

  drawPrimitives(primitives) {
    primitives.forEach(primitive => {
      if (primitive.type === 'path') {
        this.drawPath(primitive);
      } else if (primitive.type === 'text') {
        this.drawText(primitive);
      } else if (primitive.type === 'image') {
        this.drawImageFile(primitive);
      } else {
        this.drawGroup(primitive);
      }
    });
  }

  drawGroup(group) {
    this.writeLine(`q ${formatGroupTransform(group)}`);
    this.drawPrimitives(group.primitives);
    this.writeLine('Q');
  }

  drawPath({path, fill, stroke, strokeWidth = 1, opacity}) {
    const segments = formatPath(path);
    if (fill) {
      this.writeBlended(`${formatColor(fill)} rg ${segments} f`, {opacity});
    }
    if (stroke) {
      const style = `${formatColor(stroke)} RG ${formatNumbers(strokeWidth)} w`;
      this.writeBlended(`${style} ${segments} S`, {opacity});
    }
  }

  drawText(textBlock) {
    const {reference, bounds} = this.images.embedText(textBlock);
    const x = textBlock.x + bounds.x;
    const y = textBlock.y + bounds.y;
    this.drawImage(reference, {...bounds, x, y});
  }

  drawImageFile({fileName, w, h}) {
    const reference = this.images.getFileReference(fileName);
    if (reference) {
      this.drawImage(reference, {x: 0, y: 0, w, h});
    } else {
      this.drawPrimitives(createPlaceholderPrimitives({w, h}));
    }
  }

  // A PDF image fills the unit square, with its first row at y = 1.
  drawImage(reference, {x, y, w, h}) {
    this.drawObject(reference, [w, 0, 0, -h, x, y + h]);
  }
}

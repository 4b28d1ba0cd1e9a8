import {measureChipSize} from '../../src/rendering/element_layout';
import {TOOL_COLORS} from '../../src/stores/ToolStore';
import {layoutWord, traceByHand} from './handwriting';

// Line 0 is the first rule of a lined page.
const FIRST_BASELINE_Y = 92;
const LINE_SPACING = 32;
const TEXT_X = 88;
const SPACE_WIDTH = 12;
const PEN_WIDTH = 1.9;
const STROKE_DURATION_MS = 900;
const ARROWHEAD_LENGTH = 13;

// Builds the items of one page, each stamped with the lecture time at which it was written.
export class PageWriter {
  constructor({fonts, crypto}, videoId) {
    this.fonts = fonts;
    this.createUuid = crypto.createUuid;
    this.videoId = videoId;
    this.timeMs = 0;
    this.textEnd = null;
    this.items = [];
  }

  setTime(minutes, seconds) {
    this.timeMs = (minutes * 60 + seconds) * 1000;
    this.sectionSeconds = this.timeMs / 1000;
  }

  addItem(fields) {
    this.items.push({
      id: this.createUuid(),
      z: this.items.length,
      video_id: this.videoId,
      video_time_ms: this.videoId && this.timeMs,
      ...fields,
    });
    this.timeMs += STROKE_DURATION_MS;
  }

  addStroke(polyline, style) {
    this.addItem({
      kind: 'stroke',
      ...style,
      points: traceByHand(polyline, style),
    });
  }

  addElement(kind, [x, y, w, h], payload, rotation = 0) {
    this.addItem({kind, x, y, w, h, rotation, payload});
  }

  // Adds a chip after the last text, by default with the time of the last setTime.
  addChip(fields = {}) {
    const payload = {
      seconds: this.sectionSeconds,
      videoId: this.videoId,
      label: '',
      tag: null,
      ...fields,
    };
    const {w, h} = measureChipSize(payload, this.fonts);
    const [x, y] = this.textEnd;
    this.addElement('timestamp', [x + 8, y - 24, w, h], payload);
  }

  addSticky([x, y], text, color = '#FFF1A8') {
    this.addElement('sticky', [x, y, 176, 132], {text, color, fontSize: 17}, 3);
  }

  addSticker([x, y], stickerId) {
    this.addElement('sticker', [x, y, 60, 60], {stickerId}, -8);
  }

  addTable(box, cells) {
    this.addElement('table', box, {
      rows: cells.length,
      cols: cells[0].length,
      cells,
      fontSize: 17,
    });
  }

  // coordinates is x, y, x, y, ...
  drawLine(coordinates, color = 'black') {
    const polyline = Array.from({length: coordinates.length / 2}, (_, index) =>
      coordinates.slice(2 * index, 2 * index + 2),
    );
    this.addStroke(polyline, {
      tool: 'pen',
      color: TOOL_COLORS.pen[color],
      width: 2.4,
    });
  }

  drawArrow([x1, y1, x2, y2], color) {
    const angle = Math.atan2(y1 - y2, x1 - x2);
    const [left, right] = [angle - 0.45, angle + 0.45].map(barbAngle => [
      x2 + ARROWHEAD_LENGTH * Math.cos(barbAngle),
      y2 + ARROWHEAD_LENGTH * Math.sin(barbAngle),
    ]);
    this.drawLine([x1, y1, x2, y2], color);
    this.drawLine([...left, x2, y2, ...right], color);
  }

  drawDashes([x1, y1, x2, y2]) {
    const count = Math.round(Math.hypot(x2 - x1, y2 - y1) / 15);
    const getPoint = step => [
      x1 + ((x2 - x1) * step) / count,
      y1 + ((y2 - y1) * step) / count,
    ];
    for (let index = 0; index < count; index++) {
      this.drawLine([...getPoint(index + 0.3), ...getPoint(index + 0.75)]);
    }
  }

  drawBox([x, y, w, h], color = 'red') {
    this.drawLine(
      [x - 3, y, x + w, y - 2, x + w + 2, y + h, x, y + h + 1, x + 1, y - 5],
      color,
    );
  }

  // In text, $...$ is a formula in print letters and *...* is highlighted.
  writeText(
    line,
    text,
    {x = TEXT_X, size = 1, color = 'black', highlight = 'yellow'} = {},
  ) {
    const y = FIRST_BASELINE_Y + line * LINE_SPACING;
    const style = {
      tool: 'pen',
      color: TOOL_COLORS.pen[color],
      width: PEN_WIDTH * size,
    };
    let penX = x;
    let isCursive = true;
    let highlightX = null;
    for (const token of text.match(/[$* ]|[^$* ]+/g)) {
      if (token === '$') {
        isCursive = !isCursive;
      } else if (token === ' ') {
        penX += SPACE_WIDTH * size * (isCursive ? 1 : 0.6);
      } else if (token !== '*') {
        const word = layoutWord(token, {x: penX, y, size, isCursive});
        word.polylines.forEach(polyline => this.addStroke(polyline, style));
        penX += word.width;
      } else if (highlightX === null) {
        highlightX = penX;
      } else {
        this.addStroke(
          [
            [highlightX + 2, y - 6 * size],
            [penX - 2, y - 7 * size],
          ],
          {
            tool: 'highlighter',
            color: TOOL_COLORS.highlighter[highlight],
            width: 21 * size,
          },
        );
        highlightX = null;
      }
    }
    this.textEnd = [penX, y];
  }

  writeTitle(text, highlight) {
    this.writeText(-0.2, `*${text}*`, {size: 1.55, highlight});
  }

  writeHeading(line, text) {
    this.writeText(line, text, {size: 1.22, color: 'blue'});
  }

  writeLines(firstLine, texts, options) {
    texts.forEach((text, index) =>
      this.writeText(firstLine + index, text, options),
    );
  }

  // rows holds each row's entries, separated by spaces.
  writeMatrix(firstLine, x, rows, color = 'black') {
    const entries = rows.map(row => row.split(' '));
    const top = FIRST_BASELINE_Y + firstLine * LINE_SPACING - 24;
    const bottom = top + rows.length * LINE_SPACING;
    const right = x + entries[0].length * 44 + 4;
    this.drawLine([x + 8, top, x, top, x, bottom, x + 8, bottom], color);
    entries.forEach((row, rowIndex) =>
      row.forEach((entry, columnIndex) =>
        this.writeText(firstLine + rowIndex, `$${entry}$`, {
          x: x + 24 + columnIndex * 44 - entry.length * 9,
          color,
        }),
      ),
    );
    this.drawLine(
      [right - 8, top, right, top, right, bottom, right - 8, bottom],
      color,
    );
  }
}

import {createEllipsePath, createRoundedRectPath} from '../path_data';

export const INK = '#27304A';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF3D6';
export const YELLOW = '#FFD23F';
export const AMBER = '#F9A826';
export const ORANGE = '#FF7A3D';
export const RED = '#F2545B';
export const PINK = '#FFA3B8';
export const GREEN = '#3CC483';
export const BLUE = '#4C8DF6';
export const SKY = '#CDE9FF';
export const PURPLE = '#9B7BF0';
export const GRAY = '#C4CBDA';

const OUTLINE_WIDTH = 3;
const BORDER_WIDTH = 13;

export function createCirclePath(x, y, radius) {
  const size = 2 * radius;
  return createEllipsePath({x: x - radius, y: y - radius, w: size, h: size});
}

export function createBoxPath(x, y, w, h, radius) {
  return createRoundedRectPath({x, y, w, h}, radius);
}

export function fillPath(path, fill) {
  return {path, fill};
}

export function strokePath(path, stroke = INK, strokeWidth = OUTLINE_WIDTH) {
  return {path, stroke, strokeWidth};
}

export function outlinePath(path, fill) {
  return {...strokePath(path), fill};
}

// Adds the white die-cut border behind layers, which must stay within 7..93.
export function createSticker(...layers) {
  const silhouette = layers.map(({path}) => path).join('');
  return [
    strokePath(silhouette, '#D5D9E3', BORDER_WIDTH),
    strokePath(silhouette, WHITE, BORDER_WIDTH - 1.5),
    ...layers,
  ];
}

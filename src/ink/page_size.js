// In page points, with A4 proportions, on every device.
export const PAGE_WIDTH = 768;
export const PAGE_HEIGHT = 1086;
export const PAGE_BOUNDS = {x: 0, y: 0, w: PAGE_WIDTH, h: PAGE_HEIGHT};

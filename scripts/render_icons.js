// Renders the app icons and splash images from assets/icons/mark.svg.
import path from 'node:path';

import sharp from 'sharp';

import {PROJECT_ROOT} from './project.js';

const ICON_DIRECTORY = path.join(PROJECT_ROOT, 'assets/icons');
const IMAGE_SIZE_PX = 1024;
const TRANSPARENT = '#00000000';

const ON_ACCENT = {scrawl: '#FFFFFF', play: '#FF9A62'};
const ON_LIGHT = {scrawl: '#2747C7', play: '#C2410C'};
const ON_DARK = {scrawl: '#9DB0FF', play: '#FF9A62'};
const MONOCHROME = {scrawl: '#FFFFFF', play: '#FFFFFF'};

// Android masks an adaptive icon to a circle of 66/108 of its size, which a 540 px mark fits.
const VARIANTS = [
  {name: 'icon', colors: ON_ACCENT, markSizePx: 800, background: '#2747C7'},
  {name: 'icon_dark', colors: ON_DARK, markSizePx: 800},
  {
    name: 'icon_tinted',
    colors: MONOCHROME,
    markSizePx: 800,
    background: '#000000',
  },
  {name: 'adaptive_foreground', colors: ON_ACCENT, markSizePx: 540},
  {name: 'adaptive_monochrome', colors: MONOCHROME, markSizePx: 540},
  {name: 'splash', colors: ON_LIGHT, markSizePx: 800},
  {name: 'splash_dark', colors: ON_DARK, markSizePx: 800},
];

async function renderVariant({
  name,
  colors,
  markSizePx,
  background = TRANSPARENT,
}) {
  const stylesheet = `.scrawl {stroke: ${colors.scrawl}} .play {fill: ${colors.play}; stroke: ${colors.play}}`;
  const mark = await sharp(path.join(ICON_DIRECTORY, 'mark.svg'), {
    svg: {stylesheet},
  })
    .resize(markSizePx)
    .toBuffer();
  await sharp({
    create: {
      width: IMAGE_SIZE_PX,
      height: IMAGE_SIZE_PX,
      channels: 4,
      background,
    },
  })
    .composite([{input: mark}])
    .png({compressionLevel: 9})
    .toFile(path.join(ICON_DIRECTORY, `${name}.png`));
}

for (const variant of VARIANTS) {
  await renderVariant(variant);
}

import {ImageFormat} from '@shopify/react-native-skia';
import {createFakeFiles} from '../dev/fakes/files';
import {measureChipSize} from '../src/rendering/element_layout';
import {getImagePath} from '../src/utils/image_paths';
import {getPageRenderer} from '../src/rendering/page_renderer';
import {getPaint} from '../src/rendering/skia_objects';
import {getTestFonts} from './fonts';
import {createElement, createStroke} from './item_factories';
import {drawBitmap, encodeImage} from './pixels';

export const RED = [255, 0, 0];
export const PLACEHOLDER_GREY = [230, 233, 239];
export const HIGHLIGHTER = {tool: 'highlighter', color: '#FFFF00', width: 20};

// Red in the top half and blue in the bottom left quarter. The rest is transparent in a PNG.
export function encodeTestImage(format = ImageFormat.PNG) {
  return encodeImage({width: 128, height: 128, format}, canvas => {
    canvas.drawRect(
      {x: 0, y: 0, width: 128, height: 64},
      getPaint({color: '#FF0000'}),
    );
    canvas.drawRect(
      {x: 0, y: 64, width: 64, height: 64},
      getPaint({color: '#0000FF'}),
    );
  });
}

// Returns {fonts, files} with the image files photo.png and photo.jpg.
export function createRenderingServices() {
  const bytesByPath = new Map([
    [getImagePath('photo.png'), encodeTestImage(ImageFormat.PNG)],
    [getImagePath('photo.jpg'), encodeTestImage(ImageFormat.JPEG)],
  ]);
  return {fonts: getTestFonts(), files: createFakeFiles(bytesByPath)};
}

// A horizontal stroke from x = 100 to x = 200.
export function createLine(y, overrides) {
  return createStroke(
    [
      [100, y],
      [200, y],
    ],
    overrides,
  );
}

export function createSizedChip(overrides) {
  const chip = createElement('timestamp', overrides);
  return {...chip, ...measureChipSize(chip.payload, getTestFonts())};
}

// Draws content without tiles. options has drawBitmap's bounds and scale, and services.
export function drawPageBitmap(
  content,
  {services = createRenderingServices(), ...options} = {},
) {
  return drawBitmap(
    canvas =>
      getPageRenderer(services).drawPage(canvas, {
        background: 'plain',
        items: [],
        ...content,
      }),
    options,
  );
}

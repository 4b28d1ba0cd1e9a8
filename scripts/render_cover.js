// Renders assets/covers/binding.png, which every notebook cover shares, from binding.svg.
import path from 'node:path';

import sharp from 'sharp';

import {PROJECT_ROOT} from './project.js';

const COVER_DIRECTORY = path.join(PROJECT_ROOT, 'assets/covers');
// A cover of 200 points on a 3x screen.
const IMAGE_WIDTH_PX = 600;

await sharp(path.join(COVER_DIRECTORY, 'binding.svg'))
  .resize(IMAGE_WIDTH_PX)
  .png({compressionLevel: 9})
  .toFile(path.join(COVER_DIRECTORY, 'binding.png'));

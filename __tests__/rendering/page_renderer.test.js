import {PAGE_BOUNDS} from '../../src/ink/page_size';
import {getImagePath} from '../../src/utils/image_paths';
import {
  renderPagePng,
  renderSelectionImage,
} from '../../src/rendering/page_images';
import {getPageRenderer} from '../../src/rendering/page_renderer';
import {clipToBounds} from '../../src/rendering/skia_objects';
import {STICKERS} from '../../src/rendering/stickers';
import {createElement, createStroke} from '../../test/item_factories';
import {
  BLACK,
  countDarkPixels,
  countDifferentPixels,
  decodeBitmap,
  drawBitmap,
  getPixel,
  WHITE,
} from '../../test/pixels';
import {
  createLine,
  createRenderingServices,
  createSizedChip,
  drawPageBitmap,
  HIGHLIGHTER,
  PLACEHOLDER_GREY,
  RED,
} from '../../test/rendering';

const FADED_BLACK = [204, 204, 204];

async function renderThumbnail(
  items,
  options,
  services = createRenderingServices(),
) {
  return decodeBitmap(
    await renderPagePng(services, {background: 'plain', items}, options),
  );
}

describe('drawing a page', () => {
  it('draws strokes and elements in one z order', () => {
    const items = [
      createLine(170),
      createElement('sticky', {payload: {color: '#FF0000'}}),
      createLine(180),
    ];

    const bitmap = drawPageBitmap({items});

    expect([getPixel(bitmap, 150, 170), getPixel(bitmap, 150, 180)]).toEqual([
      RED,
      BLACK,
    ]);
  });

  it('keeps ink black under a highlighter', () => {
    const bitmap = drawPageBitmap({
      items: [createLine(100), createLine(100, HIGHLIGHTER)],
    });

    expect(getPixel(bitmap, 150, 100)).toEqual(BLACK);
  });

  it('keeps a highlighter even where it crosses itself', () => {
    const loop = createStroke(
      [
        [0, 100],
        [200, 100],
        [100, 200],
        [100, 0],
      ],
      HIGHLIGHTER,
    );

    const bitmap = drawPageBitmap({items: [loop]});

    expect(getPixel(bitmap, 50, 100)).not.toEqual(WHITE);
    expect(getPixel(bitmap, 100, 100)).toEqual(getPixel(bitmap, 50, 100));
  });

  it.each([
    ['earlier in the video', {video_id: 'a', video_time_ms: 125000}, BLACK],
    ['later in the video', {video_id: 'a', video_time_ms: 240000}, FADED_BLACK],
    ['later in another video', {video_id: 'b', video_time_ms: 240000}, BLACK],
    ['with no video', {}, BLACK],
  ])(
    'at 3:00 draws an item written %s (%j) as %j',
    (_, videoTime, expected) => {
      const items = [
        createLine(50, videoTime),
        createElement('shape', videoTime),
      ];

      const bitmap = drawPageBitmap({
        items,
        fade: {videoId: 'a', timeMs: 180000},
      });

      expect([getPixel(bitmap, 150, 50), getPixel(bitmap, 150, 100)]).toEqual([
        expected,
        expected,
      ]);
    },
  );

  it('keeps the time of a chip with an Arabic label beside its icon', () => {
    const timeBounds = {x: 100, y: 100, w: 66, h: 32};

    const [arabicBitmap, mixedBitmap] = ['برهان', 'A برهان'].map(label =>
      drawPageBitmap(
        {items: [createSizedChip({payload: {label}})]},
        {bounds: timeBounds},
      ),
    );

    expect(countDifferentPixels(arabicBitmap, mixedBitmap, 20)).toBe(0);
  });

  it('starts Arabic text at the right edge of its box', () => {
    const bitmap = drawPageBitmap({
      items: [createElement('text', {payload: {text: 'مرحبا'}})],
    });

    expect(countDarkPixels(bitmap, {x: 100, y: 100, w: 100, h: 40})).toBe(0);
    expect(
      countDarkPixels(bitmap, {x: 200, y: 100, w: 100, h: 40}),
    ).toBeGreaterThan(50);
  });

  it.each([
    [
      'an arrowhead',
      [
        createElement('shape', {
          h: 2,
          payload: {type: 'arrow', strokeWidth: 12},
        }),
      ],
    ],
    [
      'overflowing text',
      [
        createElement('text', {
          h: 20,
          rotation: 90,
          payload: {text: 'a\nb\nc\nd'},
        }),
      ],
    ],
    [
      'large stickers',
      Object.keys(STICKERS).map(stickerId =>
        createElement('sticker', {w: 500, h: 500, payload: {stickerId}}),
      ),
    ],
  ])('includes %s in the paint bounds', (_, items) => {
    const renderer = getPageRenderer(createRenderingServices());
    const drawClipped = bounds =>
      drawBitmap(canvas => {
        renderer.drawBackground(canvas, 'yellowGrid');
        clipToBounds(canvas, bounds);
        renderer.drawItems(canvas, items);
      });

    const clippedBitmap = drawClipped(renderer.getPaintBounds(items[0]));

    expect(
      countDifferentPixels(clippedBitmap, drawClipped(PAGE_BOUNDS), 40),
    ).toBeLessThan(10);
  });
});

describe('renderPagePng', () => {
  it('draws a thumbnail with images and chips', async () => {
    const items = [createElement('image'), createSizedChip({x: 400, y: 400})];

    const bitmap = await renderThumbnail(items, {widthPx: 384});

    expect([bitmap.width, bitmap.height]).toEqual([384, 543]);
    expect(getPixel(bitmap, 100, 60)).toEqual(RED);
    expect(getPixel(bitmap, 215, 201)).toEqual([0xc2, 0x41, 0x0c]);
  });

  it.each([
    ['a dot', [[101, 101]]],
    [
      'a corner',
      [
        [100, 100],
        [200, 110],
        [120, 180],
      ],
    ],
    [
      'light pressure',
      [
        [100, 100, 0.1],
        [200, 130, 0.1],
      ],
    ],
  ])('draws %s in a thumbnail like the full outline', async (_, points) => {
    const items = [createStroke(points, {width: 3.5})];

    const bitmap = await renderThumbnail(items, {widthPx: 384});

    const expectedBitmap = drawPageBitmap({items}, {scale: 0.5});
    expect(countDifferentPixels(bitmap, expectedBitmap, 80)).toBe(0);
  });

  it('crops to the given bounds', async () => {
    const bounds = {x: 100, y: 490, w: 100, h: 20};

    const bitmap = await renderThumbnail([createLine(500)], {
      widthPx: 200,
      bounds,
    });

    expect([bitmap.width, bitmap.height]).toEqual([200, 40]);
    expect([getPixel(bitmap, 100, 5), getPixel(bitmap, 100, 20)]).toEqual([
      WHITE,
      BLACK,
    ]);
  });

  it.each([
    ['missing', (files, path) => files.deletePath(path)],
    [
      'not an image',
      (files, path) => files.writeBytes(path, Uint8Array.of(1, 2, 3)),
    ],
  ])('draws a placeholder for a file that is %s', async (_, damageFile) => {
    const services = createRenderingServices();
    await damageFile(services.files, getImagePath('photo.png'));

    const bitmap = await renderThumbnail(
      [createElement('image')],
      {widthPx: 384},
      services,
    );

    expect(getPixel(bitmap, 55, 55)).toEqual(PLACEHOLDER_GREY);
  });

  it('reads an image file once for several elements and pages', async () => {
    const services = createRenderingServices();
    const readBytes = jest.spyOn(services.files, 'readBytes');
    const items = [createElement('image'), createElement('image')];

    await renderThumbnail(items, {widthPx: 64}, services);
    await renderThumbnail(items, {widthPx: 64}, services);

    expect(readBytes).toHaveBeenCalledTimes(1);
  });
});

describe('renderSelectionImage', () => {
  it('looks like the items when it is drawn into its bounds', () => {
    const items = [createLine(100.3), createElement('shape', {rotation: 10})];
    const services = createRenderingServices();

    const {image, bounds} = renderSelectionImage(services, items, 1);

    const bitmap = drawBitmap(canvas => {
      getPageRenderer(services).drawBackground(canvas, 'plain');
      canvas.drawImage(image, bounds.x, bounds.y);
    });
    expect(countDifferentPixels(bitmap, drawPageBitmap({items}), 64)).toBe(0);
  });

  it('limits the size of the image at a high zoom', () => {
    const items = [
      createStroke([
        [0, 0],
        [768, 1086],
      ]),
    ];

    const {image} = renderSelectionImage(createRenderingServices(), items, 15);

    expect(image.width() * image.height()).toBeLessThan(6.1e6);
  });
});

import {MAX_ATTACHMENT_BYTES} from '@scrawlback/common/limits.js';
import {getItemBounds, inflateBounds} from '../../src/ink/item_bounds';
import {BACKGROUND_NAMES} from '../../src/rendering/backgrounds';
import {getPageRenderer} from '../../src/rendering/page_renderer';
import {STICKERS} from '../../src/rendering/stickers';
import {generateHandwriting} from '../../test/generated_handwriting';
import {
  createElement,
  createStoredStroke,
  createStroke,
} from '../../test/item_factories';
import {exportAndRead, exportPages, readPdfPages} from '../../test/pdf';
import {
  BLACK,
  countDarkPixels,
  countDifferentPixels,
  getPixel,
  shrinkBitmap,
  WHITE,
} from '../../test/pixels';
import {
  createLine,
  createRenderingServices,
  createSizedChip,
  drawPageBitmap,
  HIGHLIGHTER,
  PLACEHOLDER_GREY,
} from '../../test/rendering';

// Both are drawn at twice the size and averaged, which hides differences in anti-aliasing.
async function renderBothWays(page) {
  const services = createRenderingServices();
  await getPageRenderer(services).loadImages(page.items ?? []);
  const [pdfPage] = await exportAndRead([page], 2);
  return {
    pdfBitmap: shrinkBitmap(pdfPage.bitmap),
    editorBitmap: shrinkBitmap(drawPageBitmap(page, {services, scale: 2})),
  };
}

function createItemsOfEveryKind() {
  return [
    ...generateHandwriting({seed: 4, strokeCount: 50}).map(createStoredStroke),
    createStroke(
      [
        [40, 50],
        [500, 50],
        [300, 90],
        [300, 20],
      ],
      HIGHLIGHTER,
    ),
    createElement('text', {
      x: 40,
      y: 130,
      payload: {text: 'A line that is long enough to wrap'},
    }),
    createElement('text', {
      x: 300,
      y: 150,
      rotation: 25,
      payload: {color: '#2747C7'},
    }),
    createElement('sticky', {x: 530, y: 140, rotation: -8}),
    createElement('table', {x: 40, y: 320, rotation: 5}),
    createElement('image', {x: 290, y: 320, rotation: -20}),
    createElement('image', {x: 530, y: 320, payload: {fileName: 'photo.jpg'}}),
    ...['rect', 'ellipse', 'line', 'arrow'].map((type, index) =>
      createElement('shape', {
        x: 40 + 180 * index,
        y: 500,
        w: 140,
        rotation: 15 * index,
        payload: {type},
      }),
    ),
    createSizedChip({x: 40, y: 660}),
    createSizedChip({
      x: 200,
      y: 660,
      payload: {label: 'Proof', tag: 'question'},
    }),
    ...Object.keys(STICKERS).map((stickerId, index) =>
      createElement('sticker', {
        x: 40 + 85 * (index % 8),
        y: 730 + 85 * Math.floor(index / 8),
        w: 70,
        h: 70,
        rotation: 3 * index,
        payload: {stickerId},
      }),
    ),
  ];
}

describe('writePdf', () => {
  it('writes A4 pages', async () => {
    const [page] = await exportAndRead([{}]);

    expect(page.size).toEqual([595.28, 841.89]);
  });

  it('puts a dot at (100, 100) of page 2 at that position of page 2', async () => {
    const dot = createStroke([[100, 100]], {width: 6});

    const pages = await exportAndRead([{}, {items: [dot]}]);

    expect(pages.map(({bitmap}) => getPixel(bitmap, 100, 100))).toEqual([
      WHITE,
      BLACK,
    ]);
    expect(countDarkPixels(pages[1].bitmap, {x: 97, y: 97, w: 6, h: 6})).toBe(
      countDarkPixels(pages[1].bitmap, {x: 0, y: 0, w: 200, h: 200}),
    );
  });

  it('writes ink, shapes and backgrounds as vectors', async () => {
    const items = [createLine(50), createElement('shape')];

    const [page] = await exportAndRead([{items, background: 'dotGrid'}]);

    expect(page.imageCount).toBe(0);
    expect(getPixel(page.bitmap, 150, 50)).toEqual(BLACK);
  });

  it('matches the editor on a page with every element kind and a highlighter over ink', async () => {
    const {pdfBitmap, editorBitmap} = await renderBothWays({
      background: 'yellowGrid',
      items: createItemsOfEveryKind(),
    });

    expect(countDifferentPixels(pdfBitmap, editorBitmap, 96)).toBeLessThan(100);
  });

  it.each(BACKGROUND_NAMES)(
    'matches the editor on the %s background',
    async background => {
      const {pdfBitmap, editorBitmap} = await renderBothWays({background});

      expect(countDifferentPixels(pdfBitmap, editorBitmap, 12)).toBe(0);
    },
  );

  it('keeps ink black under a highlighter', async () => {
    const items = [createLine(100), createLine(100, HIGHLIGHTER)];

    const [{bitmap}] = await exportAndRead([{items}]);

    expect(getPixel(bitmap, 150, 100)).toEqual(BLACK);
    expect(getPixel(bitmap, 150, 106)).toEqual([255, 255, 115]);
  });

  it.each([
    ['Arabic', 'القيم الذاتية والمتجهات الذاتية للمصفوفة المربعة'],
    ['Polish', 'Zażółć gęślą jaźń: wartości własne macierzy'],
    ['Chinese', '线性代数中方阵的特征值与特征向量'],
  ])('draws and wraps %s text as the editor does', async (_, text) => {
    const textBox = createElement('text', {payload: {text}});
    const bounds = inflateBounds(getItemBounds(textBox), 20);

    const {pdfBitmap, editorBitmap} = await renderBothWays({items: [textBox]});

    expect(countDarkPixels(pdfBitmap, bounds)).toBeGreaterThan(700);
    expect(countDifferentPixels(pdfBitmap, editorBitmap, 128)).toBeLessThan(20);
  });

  it('covers the chip 1:01:09 with a link to second 3669 of its video', async () => {
    const chip = createSizedChip({
      x: 300,
      y: 700,
      payload: {seconds: 3669, videoId: 'Lec01_abc-9'},
    });

    const [{links}] = await exportAndRead([{items: [chip]}]);

    expect(links).toEqual([
      {
        url: 'https://www.youtube.com/watch?v=Lec01_abc-9&t=3669',
        bounds: {
          x: expect.closeTo(chip.x),
          y: expect.closeTo(chip.y),
          w: expect.closeTo(chip.w),
          h: expect.closeTo(chip.h),
        },
      },
    ]);
  });

  it('gives no link to a chip with a malformed video id', async () => {
    const chip = createSizedChip({payload: {videoId: 'a) /URI (b'}});

    const [{links}] = await exportAndRead([{items: [chip]}]);

    expect(links).toEqual([]);
  });

  it('embeds an image that is used twice once', async () => {
    const items = [createElement('image', {payload: {fileName: 'photo.jpg'}})];

    const {bytes} = await exportPages([{items}, {items}]);

    expect(
      Buffer.from(bytes)
        .toString('latin1')
        .match(/\/Subtype \/Image/g),
    ).toHaveLength(1);
    expect(readPdfPages(bytes).map(page => page.imageCount)).toEqual([1, 1]);
  });

  it('draws a placeholder for a missing image file, counts it and exports the rest', async () => {
    const items = [
      createElement('image', {payload: {fileName: 'missing.jpg'}}),
      createLine(300),
    ];

    const {bytes, missingImageCount} = await exportPages([{items}]);

    const [{bitmap}] = readPdfPages(bytes);
    expect(missingImageCount).toBe(1);
    expect(getPixel(bitmap, 110, 110)).toEqual(PLACEHOLDER_GREY);
    expect(getPixel(bitmap, 150, 300)).toEqual(BLACK);
  });

  it('fits twenty pages of 500 strokes within the attachment limit', async () => {
    const pages = Array.from({length: 20}, (_, seed) => ({
      items: generateHandwriting({seed, strokeCount: 500}).map(
        createStoredStroke,
      ),
    }));

    const {bytes} = await exportPages(pages);

    expect(bytes.length).toBeLessThan(MAX_ATTACHMENT_BYTES);
  });

  it('reports progress after each page', async () => {
    const onProgress = jest.fn();

    await exportPages([{}, {}, {}, {}], {onProgress});

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('stops before the next page when an event cancels it', async () => {
    const controller = new AbortController();
    const readItems = jest.fn(() => []);

    const result = exportPages([{}, {}, {}], {
      readItems,
      signal: controller.signal,
      onProgress: () => setTimeout(() => controller.abort()),
    });

    await expect(result).rejects.toMatchObject({code: 'export_cancelled'});
    expect(readItems).toHaveBeenCalledTimes(1);
  });
});

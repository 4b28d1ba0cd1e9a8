import {PdfTextLayer} from '../../src/export/pdf_text_layer';
import {PAGE_BOUNDS} from '../../src/ink/page_size';
import {LANGUAGES} from '../../src/locales/languages';
import {createElement} from '../../test/item_factories';
import {exportAndRead} from '../../test/pdf';
import {countDarkPixels, countDifferentPixels} from '../../test/pixels';
import {createSizedChip} from '../../test/rendering';

const UNUSED_BITMAP_SCALE = 0.1;

function createTextBox(text, overrides) {
  return createElement('text', {w: 600, ...overrides, payload: {text}});
}

async function exportPage(items) {
  const [page] = await exportAndRead([{items}]);
  return page;
}

async function extractLines(items) {
  const [page] = await exportAndRead([{items}], UNUSED_BITMAP_SCALE);
  return page.texts.map(({text}) => text);
}

function createColumn(texts) {
  return texts.map((text, index) => createTextBox(text, {y: 40 * index}));
}

// The area around a line of text, with marginX points added at its left and its right.
function getLineBounds({x, y, w, fontSize}, marginX) {
  return {
    x: Math.round(x - marginX),
    y: Math.round(y - fontSize),
    w: Math.round(w + 2 * marginX),
    h: Math.round(1.5 * fontSize),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('PDF text layer', () => {
  it('holds the text of text boxes, sticky notes, table cells and chips', async () => {
    const lines = await extractLines([
      createElement('text', {y: 100}),
      createElement('sticky', {y: 250}),
      createElement('table', {y: 400}),
      createSizedChip({y: 550, payload: {label: 'Proof'}}),
    ]);

    expect(lines).toEqual([
      'Eigenvalues',
      'Ask about this',
      'a',
      'b',
      'c',
      'd',
      '2:05 Proof',
    ]);
  });

  it("holds text in each of the app's languages", async () => {
    const texts = Object.values(LANGUAGES).map(
      ({name, loadMessages}) => `${name} ${loadMessages().export.pageRange}`,
    );

    expect(await extractLines(createColumn(texts))).toEqual(texts);
  });

  it.each([
    ['emoji sequences', '😀 👩‍🔬 🇵🇱 ❤️ 👍🏽 1️⃣ end'],
    ['Latin ligatures and combining accents', 'efficient e\u0301te\u0301'],
    ['Arabic ligatures and vowel marks', 'الاختلاف الأول مُرَبَّع'],
    ['numbers and a Latin word within Arabic', 'المصفوفة Matrix لها 123 قيمة'],
    ['reordered vowels and conjuncts', 'क्षत्रिय किताब কোনো'],
    ['characters of PDF syntax', ') Tj \\ <00> % /Name ET'],
  ])('holds %s as typed', async (_, text) => {
    expect(await extractLines([createTextBox(text)])).toEqual([text]);
  });

  it('holds 300 different characters', async () => {
    const text = Array.from({length: 300}, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    ).join('');

    expect((await extractLines([createTextBox(text)])).join('')).toBe(text);
  });

  it.each([
    ['Polish with emoji', 'Zażółć 😀 gęślą jaźń 👍🏽 wartości własne macierzy'],
    ['Arabic', 'القيم الذاتية والمتجهات الذاتية للمصفوفة المربعة'],
  ])('splits wrapped %s between words', async (_, text) => {
    const lines = await extractLines([createTextBox(text, {w: 160})]);

    expect(lines).toHaveLength(3);
    expect(lines.join(' ')).toBe(text);
  });

  it('starts a line at each line break', async () => {
    const lines = await extractLines([createTextBox('one\n\ntwo\r\nthree\n')]);

    expect(lines).toEqual(['one', 'two', 'three']);
  });

  it('omits the part of a label that its chip cuts off', async () => {
    const label = 'A very long label that does not fit into the chip at all';

    const lines = await extractLines([createSizedChip({payload: {label}})]);

    expect(lines).toEqual(['2:05 A very long label that does not fit']);
  });

  it('orders elements by position, whatever their z order', async () => {
    const lines = await extractLines([
      createTextBox('third', {y: 300}),
      createTextBox('second', {x: 400, w: 200}),
      createTextBox('first', {w: 200}),
    ]);

    expect(lines).toEqual(['first', 'second', 'third']);
  });

  it('keeps the text of each page on that page', async () => {
    const pages = await exportAndRead([
      {items: [createTextBox('first')]},
      {},
      {items: [createTextBox('третья')]},
    ]);

    expect(pages.map(page => page.texts.map(({text}) => text))).toEqual([
      ['first'],
      [],
      ['третья'],
    ]);
  });

  it.each([
    ['English', 'Wide WWW and narrow iii'],
    ['Arabic', 'القيم الذاتية والمتجهات الذاتية'],
    ['Chinese', '方阵的特征值与特征向量'],
  ])('spans exactly the drawn %s line', async (_, text) => {
    const {texts, bitmap} = await exportPage([createTextBox(text)]);

    const totalCount = countDarkPixels(bitmap, PAGE_BOUNDS);
    expect(countDarkPixels(bitmap, getLineBounds(texts[0], 1))).toBe(
      totalCount,
    );
    expect(countDarkPixels(bitmap, getLineBounds(texts[0], -3))).toBeLessThan(
      totalCount,
    );
  });

  it('rotates with its element about the centre', async () => {
    const box = {x: 200, y: 250, w: 200, h: 100};
    const [upright] = (await exportPage([createTextBox('Proof', box)])).texts;

    const {texts} = await exportPage([
      createTextBox('Proof', {...box, rotation: 30}),
    ]);

    const [dx, dy] = [upright.x - 300, upright.y - 300];
    const [cosine, sine] = [Math.sqrt(3) / 2, 0.5];
    expect(texts).toMatchObject([
      {
        text: 'Proof',
        rotation: expect.closeTo(30),
        x: expect.closeTo(300 + dx * cosine - dy * sine),
        y: expect.closeTo(300 + dx * sine + dy * cosine),
      },
    ]);
  });

  it('scales with a resized chip', async () => {
    const chip = createSizedChip();

    const {texts} = await exportPage([
      chip,
      {...chip, y: 300, w: 2 * chip.w, h: 2 * chip.h},
    ]);

    expect(texts[1].w).toBeCloseTo(2 * texts[0].w);
  });

  it('changes no pixel', async () => {
    const items = [
      createTextBox('Eigenvalues القيم 特征值', {rotation: 10}),
      createSizedChip({y: 300}),
    ];
    const page = await exportPage(items);
    jest.spyOn(PdfTextLayer.prototype, 'writeElement').mockReturnValue();

    const pageWithoutLayer = await exportPage(items);

    expect(pageWithoutLayer.texts).toEqual([]);
    expect(countDifferentPixels(page.bitmap, pageWithoutLayer.bitmap, 0)).toBe(
      0,
    );
  });
});

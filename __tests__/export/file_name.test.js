import {createPdfFileName} from '../../src/export/file_name';

describe('createPdfFileName', () => {
  it.each([
    ['../a/b: "c"?', 'a b c.pdf'],
    ['..\\..\\notes', 'notes.pdf'],
    ['Lecture 3.1', 'Lecture 3.1.pdf'],
    ['Wykład 线性代数 محاضرة', 'Wykład 线性代数 محاضرة.pdf'],
    ['#4: 100%\nproof.', '4 100 proof.pdf'],
    ['notes\u202Eexe', 'notes exe.pdf'],
    ['CON', '_CON.pdf'],
    ['???', 'Scrawlback.pdf'],
  ])('names the title %j %j', (title, expected) => {
    expect(createPdfFileName(title)).toBe(expected);
  });

  it('shortens a long title to fit 255 bytes without splitting a character', () => {
    expect(createPdfFileName('📘'.repeat(100))).toBe(`${'📘'.repeat(60)}.pdf`);
  });
});

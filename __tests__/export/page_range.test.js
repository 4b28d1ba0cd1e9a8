import {parsePageNumber, selectPages} from '../../src/export/page_range';

describe('parsePageNumber', () => {
  it.each(['12', ' 12 ', '012', '１２', '١٢', '१२'])('reads %j as 12', text => {
    expect(parsePageNumber(text, 12)).toBe(12);
  });

  it.each(['', '0', '13', '-1', '1.5', '1e1', 'two'])('rejects %j', text => {
    expect(() => parsePageNumber(text, 12)).toThrow(
      expect.objectContaining({
        code: 'page_number_invalid',
        params: {pageCount: 12},
      }),
    );
  });
});

describe('selectPages', () => {
  const pages = ['a', 'b', 'c', 'd'];

  it('includes both ends of the range', () => {
    expect(selectPages(pages, [2, 3])).toEqual(['b', 'c']);
  });

  it('accepts the ends in reverse order', () => {
    expect(selectPages(pages, [3, 2])).toEqual(['b', 'c']);
  });
});

import {parsePostText} from '../../src/utils/post_text';

const LECTURE_URL = 'https://youtu.be/Lec01_abc-9?t=125';

function listUrls(text) {
  return parsePostText(text).segments.flatMap(segment => segment.url ?? []);
}

it('replaces a lecture link on its own line with a card', () => {
  expect(parsePostText(`${LECTURE_URL}\nWhy?`)).toEqual({
    segments: [{text: 'Why?', url: null}],
    lectures: [{videoId: 'Lec01_abc-9', seconds: 125}],
  });
});

it('keeps lecture links beyond the third as text links', () => {
  const urls = [1, 2, 3, 4].map(digit => LECTURE_URL + digit);

  expect(listUrls(urls.join('\n'))).toEqual([urls[3]]);
});

it.each([
  [`See ${LECTURE_URL}.`, LECTURE_URL],
  [`見て${LECTURE_URL}です`, LECTURE_URL],
  ['(https://example.com/a)', 'https://example.com/a'],
  [
    'https://example.com/wiki/Matrix_(mathematics).',
    'https://example.com/wiki/Matrix_(mathematics)',
  ],
  ['at youtu.be/Lec01_abc-9!', 'https://youtu.be/Lec01_abc-9'],
  ["www.example.com's index", 'https://www.example.com'],
  ["https://example.com'da", 'https://example.com'],
  ['Is it https://example.com?', 'https://example.com'],
  ['https://example.com:8080?a=1', 'https://example.com:8080?a=1'],
])('finds the link in "%s"', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'Größe',
  'Матрица_(математика)',
  'مصفوفة',
  "Euler's_formula",
  'C++',
  'Matrix_(mathematics)#History',
])('keeps the whole path %s in a link', path => {
  const url = `https://example.com/wiki/${path}`;

  expect(listUrls(`See '${url}'.`)).toEqual([url]);
});

it('links no scheme other than HTTP(S)', () => {
  expect(listUrls('tel:123 file:///notes scrawlback://x')).toEqual([]);
});

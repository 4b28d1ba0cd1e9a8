import {removeInvisibleCharacters} from '@scrawlback/common/invisible_characters.js';
import {convertToAsciiDigits} from './digits';

const DASH_PATTERN = /[‐–—−-]/;
// Ignoring this dash would turn 1-2 into 12.
const NUMBER_DASH_PATTERN = new RegExp(
  `(\\d)${DASH_PATTERN.source}(?=\\d)`,
  'g',
);
// Thai and Indic marks are vowels and tones that distinguish words, so they are not ignored.
const IGNORED_PATTERN = new RegExp(
  [
    '[\\u0300-\\u036f]', // Latin, Greek and Cyrillic accents
    '[\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]', // Arabic diacritics and tatweel
    '[\\u0000\\ufe0f]', // Null and the emoji variation selector
    "['‘’ʼ]", // Apostrophes
    DASH_PATTERN.source,
  ].join('|'),
  'g',
);

// Characters that Unicode does not decompose, with what people type in their place.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '„': '"',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u0629': '\u0647', // Teh marbuta to heh
};
const REPLACED_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

// Arabic, Persian, Devanagari, Bengali and Thai.
const NON_ASCII_DIGITS_PATTERN =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]+/g;
// Quotes, brackets and sentence punctuation at either end of a folded word.
const WORD_PUNCTUATION_PATTERN =
  /^["«「《([¿¡#]+|["»」》)\].,;:!?。、،؟&|·]+$/g;
const SINGLE_LETTER_PATTERN = /^\p{P}*\p{L}\p{P}*$/u;

// A character with its combining marks, which must stay in one text span.
const CLUSTER_PATTERN = /.\p{M}*/gu;
// Fits on a result's two lines.
const MAX_UNCUT_LENGTH = 56;
const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 200;

// elements.search_text stores the result, so changing it needs a migration.
// Recomposing keeps a Hangul syllable or a kana from matching a part of another one.
export function normalizeSearchText(text) {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_ASCII_DIGITS_PATTERN, convertToAsciiDigits)
    .replace(NUMBER_DASH_PATTERN, '$1 ')
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character])
    .normalize('NFC');
}

function collapseSpaces(text) {
  return text.replace(/\s+/g, ' ').trim();
}

// A word such as x-ray or p-value stays whole, because its single letter would match almost any text.
function splitAtDashes(word) {
  const parts = word.split(DASH_PATTERN);
  return parts.some(part => SINGLE_LETTER_PATTERN.test(part)) ? [word] : parts;
}

// Returns the distinct normalized words of query.
export function parseSearchWords(query) {
  const parts = query.normalize('NFKC').split(/\s+/).flatMap(splitAtDashes);
  const words = normalizeSearchText(parts.join(' ')).split(' ');
  const trimmedWords = words.map(word =>
    word.replace(WORD_PUNCTUATION_PATTERN, ''),
  );
  // A query that would keep fewer than two characters, such as n! or ?, is searched for as typed.
  const isLiteral = trimmedWords.join('').length < 2;
  return [...new Set(isLiteral ? words : trimmedWords)].filter(Boolean);
}

// A record is {title, video_title?}.
export function createTitleIndex(records) {
  return records.map(record => ({
    record,
    searchText: normalizeSearchText(
      `${record.title} ${record.video_title ?? ''}`,
    ),
  }));
}

export function findInTitleIndex(titleIndex, words) {
  return titleIndex
    .filter(({searchText}) => words.every(word => searchText.includes(word)))
    .map(({record}) => record);
}

// Returns, for each cluster, whether it is part of an occurrence of one of words.
function findMatchingClusters(clusters, words) {
  const foldedByCluster = new Map(
    [...new Set(clusters)].map(cluster => [
      cluster,
      normalizeSearchText(cluster),
    ]),
  );
  const clusterIndexes = [];
  let foldedText = '';
  clusters.forEach((cluster, clusterIndex) => {
    foldedText += foldedByCluster.get(cluster);
    while (clusterIndexes.length < foldedText.length) {
      clusterIndexes.push(clusterIndex);
    }
  });

  const matchFlags = clusters.map(() => false);
  for (const word of words) {
    let start = foldedText.indexOf(word);
    while (start !== -1) {
      const end = start + word.length;
      matchFlags.fill(true, clusterIndexes[start], clusterIndexes[end - 1] + 1);
      start = foldedText.indexOf(word, end);
    }
  }
  return matchFlags;
}

// Starts shortly before the match, at a word boundary if there is one.
function getSnippetStart(clusters, matchIndex) {
  const start = matchIndex - SNIPPET_LEAD_LENGTH;
  return start <= 0 || clusters.length <= MAX_UNCUT_LENGTH
    ? 0
    : start + clusters.slice(start, matchIndex).indexOf(' ') + 1;
}

// Returns the part of text around the first of words, as [{text, isMatch}] in the original spelling.
export function createSnippet(text, words) {
  const clusters =
    collapseSpaces(text).normalize('NFC').match(CLUSTER_PATTERN) ?? [];
  const matchFlags = findMatchingClusters(clusters, words);
  const start = getSnippetStart(clusters, matchFlags.indexOf(true));

  const spans = start > 0 ? [{text: '…', isMatch: false}] : [];
  clusters.slice(start, start + SNIPPET_LENGTH).forEach((cluster, offset) => {
    const isMatch = matchFlags[start + offset];
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += cluster;
    } else {
      spans.push({text: cluster, isMatch});
    }
  });
  return spans;
}

// Returns the typed text of an element's payload.
export function getElementText({text, label, cells}) {
  return text ?? label ?? cells?.flat().filter(Boolean).join(' · ') ?? '';
}

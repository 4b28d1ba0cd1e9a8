import {parseLectureLink} from '@scrawlback/common/lecture_link.js';

const MAX_LECTURE_CARDS = 3;
// Accented Latin, Greek, Cyrillic, Arabic, Devanagari and Bengali. Chinese, Japanese, Korean and
// Thai end a link, because they can follow it without a space.
const LETTERS =
  '\u00C0-\u052F\u1E00-\u1EFF\u0621-\u0669\u0900-\u0963\u0980-\u09EF';
const ORIGIN = `(?:https?://|www\\.)[\\w${LETTERS}.:@-]*[\\w${LETTERS}]`;
const YOUTUBE_HOST = '(?:(?:m\\.)?youtube\\.com|youtu\\.be)(?=/)';
const INNER_CHARACTER = `[\\w${LETTERS}.~:/?#@!$&'*+,;=%-]`;
// A sentence's closing punctuation stays out of the link, and parentheses count only in pairs.
const LAST_CHARACTER = `[\\w${LETTERS}/+=-]`;
const PARENTHESES = `\\(${INNER_CHARACTER}*\\)`;
// Includes the query and the fragment.
const PATH = `(?=[/?#])(?:${INNER_CHARACTER}|${PARENTHESES})*(?:${LAST_CHARACTER}|${PARENTHESES})`;
const LINK_PATTERN = new RegExp(
  `\\b((?:${ORIGIN}|${YOUTUBE_HOST})(?:${PATH})?)`,
  'i',
);

// Returns [{text, url}], where url is null for ordinary text.
function splitAtLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => {
      const isLink = index % 2 === 1;
      const scheme = /^https?:/i.test(part) ? '' : 'https://';
      return {text: part, url: isLink ? scheme + part : null};
    })
    .filter(segment => segment.text !== '');
}

// Returns the post's text as segments, and the lectures that it links to as [{videoId, seconds}].
// A line that holds only the link of such a lecture is omitted, because a card replaces it.
export function parsePostText(text) {
  const lecturesByLinkText = new Map();
  for (const segment of splitAtLinks(text)) {
    const link = segment.url && parseLectureLink(segment.url);
    if (link?.videoId && lecturesByLinkText.size < MAX_LECTURE_CARDS) {
      lecturesByLinkText.set(segment.text, {
        videoId: link.videoId,
        seconds: link.startSeconds,
      });
    }
  }
  const remainingText = text
    .split('\n')
    .filter(line => !lecturesByLinkText.has(line.trim()))
    .join('\n')
    .trim();
  return {
    segments: splitAtLinks(remainingText),
    lectures: [...lecturesByLinkText.values()],
  };
}

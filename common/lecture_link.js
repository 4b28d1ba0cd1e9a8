import {removeInvisibleCharacters} from './invisible_characters.js';

// React Native's URL class differs from Node's, so this module parses with regular expressions.
const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
const PLAYLIST_ID_PATTERN = /^[\w-]{2,64}$/;
// Mixes, Watch Later and the liked lists belong to one viewer; the Data API cannot list them.
const PERSONAL_PLAYLIST_PATTERN = /^(RD|LL|WL$|LM$)/;
const URL_TOKEN_PATTERN = /[\w.~:/?#@&=%+-]+/g;
const YOUTUBE_URL_PATTERN =
  /^(?:https?:\/\/)?(?:(?:www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)(\/[^?#&]*)(.*)$/i;
// Search results, school mail, chat apps and YouTube's consent page put the link in a parameter.
const REDIRECT_URL_PATTERN =
  /^https?:\/\/(?:(?:www\.)?google\.[a-z.]{2,6}|\w+\.safelinks\.protection\.outlook\.com|lm?\.(?:facebook|instagram|messenger)\.com|consent\.youtube\.com)\//i;
const REDIRECT_TARGET_PATTERN = /[?&](?:url|q|u|continue)=(http[^&]+)/;
// Proofpoint, a mail filter, puts the link in its path.
const PROOFPOINT_URL_PATTERN = /^https:\/\/urldefense\.com\/v3\/__(.+)__$/;
const SHOW_PATH_PATTERN = /^\/show\/VL([^/]+)\/?$/;
const VIDEO_PATH_PATTERN = /^\/(?:embed|live|shorts|v|watch)\/([^/]+)\/?$/i;
// `videoseries` and `live_stream` have the form of a video id but are none.
const QUERY_PATH_PATTERN =
  /^\/(?:watch|playlist|embed(?:\/videoseries|\/live_stream)?)\/?$/i;
const START_TIME_PATTERN =
  /^(?:(\d{1,3})h)?(?:(\d{1,5})m)?(?:(\d{1,7})(?:\.\d+)?s?)?$/i;
const CLOCK_TIME_PATTERN = /^(?:(\d{1,3}):)?(\d{1,5}):([0-5]\d)$/;

export function isVideoId(text) {
  return typeof text === 'string' && VIDEO_ID_PATTERN.test(text);
}

function isPublicPlaylistId(text = '') {
  return (
    PLAYLIST_ID_PATTERN.test(text) && !PERSONAL_PLAYLIST_PATTERN.test(text)
  );
}

// Reads the query and the fragment alike, because `t` appears in both.
function parseParameters(queryAndFragment) {
  return new Map(queryAndFragment.split(/[?#&]/).map(pair => pair.split('=')));
}

function parseStartSeconds(text) {
  const match =
    text && (START_TIME_PATTERN.exec(text) ?? CLOCK_TIME_PATTERN.exec(text));
  if (!match) {
    return null;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

// Removes a label joined to the link ("Link:youtu.be/…"), closing punctuation and encoded white space.
function trimUrlToken(token) {
  const schemeIndex = token.search(/https?:\/\//i);
  const url =
    schemeIndex === -1 ? token.replace(/^\w*:/, '') : token.slice(schemeIndex);
  return url.replace(/(?:[.?:/]|%20|%0[AD]){1,10}$/i, '');
}

// Returns `url` itself unless it is a well-formed redirect.
function unwrapRedirect(url) {
  const match =
    REDIRECT_URL_PATTERN.test(url) && REDIRECT_TARGET_PATTERN.exec(url);
  try {
    return match
      ? decodeURIComponent(match[1])
      : url.replace(PROOFPOINT_URL_PATTERN, '$1');
  } catch {
    return url;
  }
}

function parseYouTubeUrl(url) {
  const match = YOUTUBE_URL_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, host, path, queryAndFragment] = match;
  const parameters = parseParameters(queryAndFragment);

  let candidateId;
  let listId = parameters.get('list');
  if (host.toLowerCase() === 'youtu.be') {
    candidateId = path.split('/')[1];
  } else if (QUERY_PATH_PATTERN.test(path)) {
    candidateId = parameters.get('v');
  } else if (VIDEO_PATH_PATTERN.test(path)) {
    candidateId = VIDEO_PATH_PATTERN.exec(path)[1];
  } else if (SHOW_PATH_PATTERN.test(path)) {
    listId = SHOW_PATH_PATTERN.exec(path)[1];
  } else {
    return null;
  }

  const videoId = isVideoId(candidateId) ? candidateId : null;
  const playlistId = isPublicPlaylistId(listId) ? listId : null;
  if (!videoId && !playlistId) {
    return null;
  }
  const startSeconds = videoId
    ? parseStartSeconds(
        parameters.get('t') ??
          parameters.get('start') ??
          parameters.get('time_continue'),
      )
    : null;
  return {videoId, playlistId, startSeconds};
}

function findFirstLink(text) {
  for (const token of text.match(URL_TOKEN_PATTERN) ?? []) {
    // A link that is pasted twice has nothing between its copies.
    const [url] = unwrapRedirect(trimUrlToken(token)).split(/(?=https?:\/\/)/i);
    const link = parseYouTubeUrl(url);
    if (link) {
      return link;
    }
  }
  return null;
}

// Returns {videoId, playlistId, startSeconds} (each nullable) for the first
// supported link in `text`, or null if there is none.
export function parseLectureLink(text) {
  const visibleText = removeInvisibleCharacters(text).replace(/&amp;/g, '&');
  // NFKC maps full-width characters to ASCII. It comes second, because it would also turn a
  // character that follows a link, such as "①", into part of the id.
  return (
    findFirstLink(visibleText) ?? findFirstLink(visibleText.normalize('NFKC'))
  );
}

export function buildVideoUrl(videoId, seconds = null) {
  const url = `https://www.youtube.com/watch?v=${videoId}`;
  return seconds === null ? url : `${url}&t=${Math.floor(seconds)}`;
}

export function buildPlaylistUrl(playlistId) {
  return `https://www.youtube.com/playlist?list=${playlistId}`;
}

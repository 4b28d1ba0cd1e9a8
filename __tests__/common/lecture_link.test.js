import {
  buildPlaylistUrl,
  buildVideoUrl,
  isVideoId,
  parseLectureLink,
} from '@scrawlback/common/lecture_link.js';

const ID = 'Lec01_abc-9';
const LIST = 'PLcourse0123456789abcdefGHIJKLMN_-';
const WATCH_URL = `https://www.youtube.com/watch?v=${ID}`;
const VIDEO_LINK = {videoId: ID, playlistId: null, startSeconds: null};

describe('parseLectureLink', () => {
  it.each([
    WATCH_URL,
    `youtube.com/watch?v=${ID}`,
    `HTTPS://WWW.YouTube.com/watch?v=${ID}`,
    `http://m.youtube.com/watch?feature=share&v=${ID}`,
    `https://music.youtube.com/watch/?app=desktop&amp;v=${ID}`,
    `https://youtu.be/${ID}?si=Ab12Cd34`,
    `https://youtu.be/${ID}/`,
    `https://www.youtube.com/live/${ID}`,
    `https://www.youtube.com/shorts/${ID}`,
    `https://www.youtube-nocookie.com/embed/${ID}`,
  ])('reads the video of %s', text => {
    expect(parseLectureLink(text)).toEqual(VIDEO_LINK);
  });

  it.each([
    `  ${WATCH_URL}\n`,
    `Lecture 1: Vectors https://youtu.be/${ID}.`,
    `Have you seen https://youtu.be/${ID}?`,
    `[Vectors](${WATCH_URL}), part 1`,
    `Link:${WATCH_URL}`,
    `Link:youtu.be/${ID}`,
    `youtu.be/${ID}.....`,
    `https://youtu.be/${ID}①`,
    `講義はyoutu.be/${ID}です。`,
    `\u200E${WATCH_URL}\u200F`,
    `${WATCH_URL}/`,
    `${WATCH_URL}%20%0A`,
    `https://youtu.be/${ID}https://youtu.be/${ID}`,
    `https://urldefense.com/v3/__${WATCH_URL}__;!!Ab12!Cd34$`,
    `https://example.org/slides and ${WATCH_URL}`,
  ])('finds the link in the text %j', text => {
    expect(parseLectureLink(text)).toEqual(VIDEO_LINK);
  });

  it('reads a link typed in full-width characters', () => {
    expect(
      parseLectureLink('ｙｏｕｔｕ．ｂｅ／Ｌｅｃ０１＿ａｂｃ－９'),
    ).toEqual(VIDEO_LINK);
  });

  it.each([
    ['zero-width space', '\u200B'],
    ['soft hyphen', '\u00AD'],
    ['Arabic letter mark', '\u061C'],
  ])('ignores the %s inside an id', (_title, character) => {
    const url = buildPlaylistUrl(
      LIST.slice(0, 20) + character + LIST.slice(20),
    );

    expect(parseLectureLink(url).playlistId).toBe(LIST);
  });

  it.each([
    'https://www.google.com/url?sa=t&url=',
    'https://www.google.co.in/url?q=',
    'https://eur01.safelinks.protection.outlook.com/?url=',
    'https://l.facebook.com/l.php?u=',
    'https://l.instagram.com/?u=',
    'https://consent.youtube.com/m?continue=',
  ])('reads the target of the redirect %s', prefix => {
    const target = encodeURIComponent(`${WATCH_URL}&t=90`);

    expect(parseLectureLink(`${prefix}${target}&data=05%7C02`)).toEqual({
      ...VIDEO_LINK,
      startSeconds: 90,
    });
  });

  it.each([
    ['&t=702', 702],
    ['&t=0', 0],
    ['&t=90s', 90],
    ['&t=2m', 120],
    ['&t=1h2m3s', 3723],
    ['&t=12.7', 12],
    ['#t=30s', 30],
    ['&start=45', 45],
    ['&time_continue=45', 45],
    ['&t=1:30', 90],
    ['&t=1:01:09', 3669],
    ['&t=', null],
    ['&t=-5', null],
    ['&t=later', null],
  ])('reads the start time of %s as %s', (suffix, startSeconds) => {
    expect(parseLectureLink(WATCH_URL + suffix)).toEqual({
      ...VIDEO_LINK,
      startSeconds,
    });
  });

  it.each([
    `https://youtube.com/playlist?list=${LIST}&si=Ab12Cd34`,
    `https://www.youtube.com/embed/videoseries?list=${LIST}`,
    `https://www.youtube.com/show/VL${LIST}?sbp=Ab12Cd34`,
    buildPlaylistUrl(LIST),
    buildPlaylistUrl(LIST).repeat(2),
  ])('reads the playlist of %s', text => {
    expect(parseLectureLink(text)).toEqual({
      videoId: null,
      playlistId: LIST,
      startSeconds: null,
    });
  });

  it('reads both ids of a video inside a playlist', () => {
    expect(parseLectureLink(`${WATCH_URL}&list=${LIST}&index=8`)).toEqual({
      ...VIDEO_LINK,
      playlistId: LIST,
    });
  });

  it.each([`RD${ID}`, 'WL', 'LL'])(
    'reads a video in the personal list %s as the video alone',
    list => {
      expect(parseLectureLink(`${WATCH_URL}&list=${list}`)).toEqual(VIDEO_LINK);
    },
  );

  it.each([
    '',
    'linear algebra',
    'https://www.youtube.com/',
    'https://www.youtube.com/playlist?list=WL',
    'https://www.youtube.com/@example/playlists',
    'https://www.youtube.com/results?search_query=algebra',
    'https://www.youtube.com/watch?v=tooShort',
    'https://www.youtube.com/embed/live_stream?channel=UCexample',
    `${WATCH_URL}tooLong`,
    `https://youtube.com.example.org/watch?v=${ID}`,
    `https://notyoutube.com/watch?v=${ID}`,
    `https://youtube.com@example.org/watch?v=${ID}`,
    `https://example.org/youtu.be/${ID}`,
    `https://example.org/?url=${encodeURIComponent(WATCH_URL)}`,
    'https://www.google.com/url?q=https%3A%2F%2Fexample.org',
    'https://www.google.com/url?q=https%3A%2',
  ])('returns null for %j', text => {
    expect(parseLectureLink(text)).toBeNull();
  });
});

describe('buildVideoUrl', () => {
  it('has no start time by default', () => {
    expect(buildVideoUrl(ID)).toBe(WATCH_URL);
  });

  it('writes the start time in whole seconds', () => {
    expect(buildVideoUrl(ID, 3669.8)).toBe(`${WATCH_URL}&t=3669`);
  });
});

describe('isVideoId', () => {
  it.each([null, 12345678901, 'tooShort', `${ID}\n`, 'abc"def<ghi'])(
    'rejects %j',
    value => {
      expect(isVideoId(value)).toBe(false);
    },
  );
});

import {SAMPLE_PLAYLIST} from '../api/sample_course.js';
import {SLIDE_DECKS} from './slide_decks.js';
import {SLIDE_FIGURES} from './slide_figures.js';

const BOARD_COLORS = ['#16324F', '#17443C', '#3B2352', '#4A2330', '#1F2A5C'];
const TITLE_LINE_PATTERN = /\S.{0,15}(?=\s|$)/g;
const SANS_FONTS = 'Inter, Helvetica, Arial, sans-serif';
const SERIF_FONTS = 'Times New Roman, serif';

// The second of the lecture at which each point's slide appears, after the title slide.
const POINT_START_SECONDS = [60, 480, 1200];

function drawTitle(topic) {
  const lines = topic.match(TITLE_LINE_PATTERN);
  const firstY = 212 - lines.length * 20;
  return lines
    .map(
      (line, index) =>
        `<text x="40" y="${firstY + index * 40}" font-size="33" font-weight="700">${line}</text>`,
    )
    .join('');
}

function drawPoint([heading, formula]) {
  return `<text x="40" y="160" font-size="27" font-weight="700">${heading}</text>
    <text x="40" y="216" font-size="36" font-style="italic" font-family="${SERIF_FONTS}" fill="#FFD166">${formula}</text>`;
}

export function findSampleVideo(videoId) {
  return SAMPLE_PLAYLIST.videos.find(
    video => video.providerVideoId === videoId,
  );
}

// Returns the 640 × 360 slide at that time. A video outside the sample course gets the first deck.
export function drawSlideSvg(videoId, seconds) {
  const video = findSampleVideo(videoId);
  const index = video ? SAMPLE_PLAYLIST.videos.indexOf(video) : 0;
  const [label, topic] = video?.title.split(': ') ?? [
    'Preview',
    'Sample slides for this video',
  ];
  const {figure, points} = SLIDE_DECKS[index];
  const point =
    points[POINT_START_SECONDS.findLastIndex(start => start <= seconds)];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360"
    font-family="${SANS_FONTS}" fill="#FFFFFF">
    <rect width="640" height="360" fill="${BOARD_COLORS[index % BOARD_COLORS.length]}"/>
    <text x="40" y="62" font-size="16" font-weight="600" letter-spacing="2" opacity=".7">${label.toUpperCase()}</text>
    <rect x="40" y="74" width="36" height="4" rx="2" fill="#FFD166"/>
    ${point ? drawPoint(point) : drawTitle(topic)}
    <g transform="translate(485 180)" stroke-width="4" stroke-linecap="round">${SLIDE_FIGURES[figure]}</g>
  </svg>`;
}

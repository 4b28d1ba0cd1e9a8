import {SAMPLE_PLAYLIST} from '../../server/api/sample_course';

// [topic, lecture index, seconds]
const REVISION_TOPICS = [
  ['Angles from dot products', 0, 1352],
  ['Counting pivots', 1, 840],
  ['Factor $A$ into $LU$', 3, 612],
  ['The four subspaces', 6, 1275],
];

// Its chips lead to several lectures, although the note has no video of its own.
export function writeRevisionPage(page) {
  page.writeTitle('Midterm checklist', 'pink');
  page.addSticker([650, 30], 'cap');
  REVISION_TOPICS.forEach(([topic, lectureIndex, seconds], index) => {
    const top = 168 + index * 96;
    page.drawBox([92, top, 22, 22], 'black');
    if (index < 2) {
      page.drawLine([96, top + 8, 104, top + 18, 124, top - 10], 'green');
    }
    page.writeText(3 + index * 3, topic, {x: 136, size: 1.15});
    page.addChip({
      seconds,
      videoId: SAMPLE_PLAYLIST.videos[lectureIndex].providerVideoId,
      tag: 'exam',
    });
  });
  page.addSticky(
    [110, 560],
    'Thursday 9:00, room B12. No calculators!',
    '#FFD6E4',
  );
  page.addSticker([320, 600], 'coffee');
}

export function writeForcesPage(page) {
  page.writeTitle('Forces on a slope', 'yellow');
  page.drawLine([120, 420, 560, 420, 560, 200, 120, 420]);
  page.drawLine([330, 315, 305, 265, 375, 230, 400, 280], 'blue');
  page.drawArrow([352, 272, 352, 392], 'red');
  page.writeText(9, '$mg$', {x: 366, color: 'red'});
  page.drawArrow([352, 272, 304, 176], 'green');
  page.writeText(2.6, '$N$', {x: 272, color: 'green'});
  page.writeText(10, '$θ$', {x: 186});
  page.writeHeading(13, 'Split the weight');
  page.writeLines(14, [
    'Along the slope: $mg sin θ$',
    'Into the slope: $mg cos θ$',
  ]);
  page.writeText(17, 'It slides when *$tan θ > μ$*', {size: 1.2});
  page.addSticker([600, 520], 'flask');
}

export function writeVerbsPage(page) {
  page.writeTitle('Ser o estar', 'orange');
  page.writeLines(2, [
    '*Ser* says what something is.',
    '*Estar* says how or where it is.',
  ]);
  page.addTable(
    [88, 240, 540, 176],
    [
      ['', 'ser', 'estar'],
      ['yo', 'soy', 'estoy'],
      ['tú', 'eres', 'estás'],
      ['ella', 'es', 'está'],
    ],
  );
  page.writeLines(12, ['Soy estudiante.', 'Estoy en la biblioteca.'], {
    color: 'purple',
  });
  page.addSticker([560, 450], 'book');
}

export function writeJournalPage(page) {
  page.writeTitle('This week', 'green');
  page.writeLines(2, [
    'Projections finally make sense.',
    'Drawing the picture first *really helps*.',
  ]);
  page.addSticker([600, 130], 'heart');
}

import {SAMPLE_PLAYLIST} from '../server/api/sample_course';
import {writeEliminationPage, writeInversesPage} from './pages/matrices';
import {
  writeForcesPage,
  writeJournalPage,
  writeRevisionPage,
  writeVerbsPage,
} from './pages/other_subjects';
import {writeGramSchmidtPage, writeProjectionsPage} from './pages/projections';
import {writeLengthsPage, writeVectorsPage} from './pages/vectors';

function describeNote(title, background, pageWriters) {
  return {title, videoId: null, background, pageWriters};
}

function describeLectureNote(lectureIndex, background, pageWriters) {
  const {title, providerVideoId} = SAMPLE_PLAYLIST.videos[lectureIndex];
  return {title, videoId: providerVideoId, background, pageWriters};
}

export const COURSE_NOTEBOOK = {
  title: 'Linear Algebra',
  coverColor: 'indigo',
  notes: [
    describeLectureNote(0, 'lined', [writeVectorsPage, writeLengthsPage]),
    describeLectureNote(1, 'whiteGrid', [writeEliminationPage]),
    describeLectureNote(2, 'yellowGrid', [writeInversesPage]),
    describeLectureNote(7, 'lined', [
      writeProjectionsPage,
      writeGramSchmidtPage,
    ]),
  ],
};

export const OTHER_NOTEBOOKS = [
  {
    title: 'Spanish',
    coverColor: 'ochre',
    folderPath: ['Languages'],
    notes: [describeNote('Ser and estar', 'lined', [writeVerbsPage])],
  },
  {
    title: 'Mechanics',
    coverColor: 'forest',
    folderPath: ['Semester 1', 'Physics'],
    notes: [describeNote('Forces on a slope', 'whiteGrid', [writeForcesPage])],
  },
  {
    title: 'Journal',
    coverColor: 'teal',
    isLocked: true,
    notes: [describeNote('This week', 'plain', [writeJournalPage])],
  },
  {
    title: 'Exam revision',
    coverColor: 'crimson',
    notes: [describeNote('Midterm checklist', 'dotGrid', [writeRevisionPage])],
  },
];

import {MAX_ELEMENT_RESULTS} from '../../src/stores/models/LibrarySearch';
import {createElement} from '../../test/item_factories';
import {seedCourse} from '../../test/playback';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {launchTestStore} from '../../test/store';

const NO_NOTE_RESULTS = {notes: [], elements: []};

let store;
let repositories;

beforeEach(async () => {
  ({store, repositories} = await launchTestStore());
});

function findResults(query) {
  return store.library.search.findResults(query);
}

// The text is both the note's title and the content of a text box.
function seedText(text) {
  return seedNote(repositories, {
    title: text,
    items: [createElement('text', {payload: {text}})],
  });
}

describe('matching', () => {
  it.each([
    ['Eigenvalues', '  EIGEN '],
    ['Théorème', 'theoreme'],
    ['theoreme', 'Théorème'],
    ['Łódź', 'lodz'],
    ['Ørsted', 'orsted'],
    ['Gauß', 'GAUSS'],
    ['Işık', 'isik'],
    ['İntegral', 'integral'],
    ['Đạo hàm', 'dao ham'],
    ['ΚΟΣΜΟΣ', 'ΚΟΣ'],
    ['الرِّيَاضِيَّات', 'رياضيات'],
    ['إحصاء', 'احصاء'],
    ['线性代数入门', '代数'],
    ['พีชคณิตเชิงเส้น', 'คณิต'],
    ['ＤＮＡ', 'dna'],
    ['Euler’s formula', "euler's"],
    ['row reduced echelon form', 'form row'],
    ['Eigenvalues', 'eigenvalues. '],
    ['row echelon form', '“row echelon”'],
    ['rank and nullity', 'rank, nullity?'],
    ['线性代数入门', '代数。'],
    ['محاضرة 12', '١٢'],
    ['অধ্যায় ৩', '3'],
    ['Gram Schmidt', 'gram-schmidt'],
    ['Gram–Schmidt', 'gram schmidt'],
    ['Non-linear', 'nonlinear'],
    ['nonlinear', 'non-linear'],
    ['Gram Schmidt', 'gram\u2011schmidt'],
    ['X-ray', 'x-ray'],
    ['X-ray', 'x ray'],
    ['Weeks 1–2', 'weeks 1-2'],
    ['Lecture 3', 'lecture-3'],
    ['C++ templates', 'c++'],
    ['C# generics', 'c#'],
    ['π ≈ 3.14', '3.14'],
    ['Euler’s formula', 'eulers'],
    ['Lecture 3 - Matrices', 'Lecture 3: matrices'],
    ['Lecture 3: Matrices', 'lecture #3 | matrices'],
    ['rank and nullity', 'rank & nullity'],
    ['SVD', '(SVD)'],
    ['matrix', '\u202Amatrix\u202C'],
    ['95% interval', '95%'],
    ['say "yes"', '"yes"'],
    ['a\\b_c', '\\b_'],
  ])('finds %s by %s', (text, query) => {
    const {noteId} = seedText(text);

    expect(findResults(query)).toMatchObject({
      notes: [{id: noteId}],
      elements: [{note_id: noteId}],
    });
  });

  it.each([
    ['matrix', '%'],
    ['matrix', 'x!'],
    ['matrix', 'm_trix'],
    ['matrix', "' OR 1=1 --"],
    ['matrix', 'matrix vector'],
    ['matrix', 'fontSize'],
    ['matrix', '\u0301'],
    ['matrix array', 'x-ray'],
    ['eigenvalue problem', '"p-value"'],
    ['Lectures 1-2', 'lecture 12'],
    ['C# generics', 'c++'],
    ['C++ templates', 'c#'],
    ['Room 314', '3.14'],
    ['한국', '하'],
    ['ไม้', 'ไม่'],
  ])('does not find %s by %s', (text, query) => {
    seedText(text);

    expect(findResults(query)).toMatchObject(NO_NOTE_RESULTS);
  });

  it('accepts a query of 2,000 words', () => {
    const text = Array.from({length: 2000}, (_, index) => `w${index}`).join(
      ' ',
    );
    seedText(text);

    expect(findResults(text).elements).toHaveLength(1);
  });
});

describe('sources', () => {
  it.each([
    ['sticky', {text: 'kernel'}],
    ['table', {cells: [['rank', 'kernel']]}],
    ['timestamp', {label: 'kernel'}],
  ])('finds the page of a %s element', (kind, payload) => {
    const {pageId} = seedNote(repositories, {
      items: [createElement(kind, {payload})],
    });

    expect(findResults('kernel').elements).toMatchObject([{page_id: pageId}]);
  });

  it('finds a notebook by its title', () => {
    const {notebookId} = seedNote(repositories);

    expect(findResults('algebra').notebooks).toMatchObject([{id: notebookId}]);
  });

  it('finds a lecture that has no note', () => {
    seedCourse(repositories);

    expect(findResults('vectors').lectures).toMatchObject([
      {id: TEST_VIDEO.provider_video_id},
    ]);
  });

  it('finds the note of a lecture in place of the lecture', () => {
    seedCourse(repositories);
    const {noteId} = seedNote(repositories, {video: TEST_VIDEO});

    expect(findResults('vectors')).toMatchObject({
      notes: [{id: noteId}],
      lectures: [],
    });
  });

  it('reports that more elements match than it returns', () => {
    const items = Array.from({length: MAX_ELEMENT_RESULTS + 1}, () =>
      createElement('text'),
    );
    seedNote(repositories, {items});

    const results = findResults('eigenvalues');

    expect(results.elements).toHaveLength(MAX_ELEMENT_RESULTS);
    expect(results.hasMoreElements).toBe(true);
  });
});

describe('exclusions', () => {
  it('skips a deleted note', () => {
    store.library.deleteNote(seedText('secret').noteId);

    expect(findResults('secret')).toMatchObject(NO_NOTE_RESULTS);
  });

  it('skips the notes of a deleted notebook', async () => {
    await store.library.deleteNotebook(seedText('secret').notebookId);

    expect(findResults('secret')).toMatchObject(NO_NOTE_RESULTS);
  });

  it('skips the notes of a locked notebook', async () => {
    await store.lock.addLock(seedText('secret').notebookId);

    expect(findResults('secret')).toMatchObject(NO_NOTE_RESULTS);
  });

  it('includes a locked notebook while it is open', async () => {
    const {notebookId} = seedText('secret');
    await store.lock.addLock(notebookId);

    await store.lock.requestAccess(notebookId);

    expect(findResults('secret').elements).toHaveLength(1);
  });
});

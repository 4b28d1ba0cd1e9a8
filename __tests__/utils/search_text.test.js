import {createSnippet, parseSearchWords} from '../../src/utils/search_text';

// Returns the snippet as text, with brackets around the emphasised spans.
function formatSnippet(text, query) {
  return createSnippet(text, parseSearchWords(query))
    .map(span => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

describe('createSnippet', () => {
  it.each([
    ['Le Théorème de Bayes', 'theoreme', 'Le [Théorème] de Bayes'],
    ['Große Straße', 'strasse', 'Große [Straße]'],
    ['rank and\n  nullity', 'null rank', '[rank] and [null]ity'],
    ['线性代数入门', '代数', '线性[代数]入门'],
    ['📐 ﬁeld', 'field', '📐 [ﬁeld]'],
    ['كَتَبَ', 'كتب', '[كَتَبَ]'],
    ['f(x) = x.*', '.*', 'f(x) = x[.*]'],
    ['Non-linear maps', 'nonlinear', '[Non-linear] maps'],
    ['Week 1', 'vectors', 'Week 1'],
  ])(
    'emphasises the original spelling in %j for %j',
    (text, query, expected) => {
      expect(formatSnippet(text, query)).toBe(expected);
    },
  );

  it('keeps a Thai tone mark in the span of its consonant', () => {
    expect(formatSnippet('เส้น', 'เส')).toBe('[เส้]น');
  });

  it('keeps the start of a title that fits', () => {
    expect(
      formatSnippet('Lecture 8: Orthogonality and Projections', 'pro'),
    ).toBe('Lecture 8: Orthogonality and [Pro]jections');
  });

  it('starts at a word shortly before a distant match', () => {
    const text = `${'introduction '.repeat(50)}the kernel`;

    expect(formatSnippet(text, 'kernel')).toBe('…introduction the [kernel]');
  });
});

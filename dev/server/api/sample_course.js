const LECTURES = [
  ['Vectors and Linear Combinations', 2389],
  ['Systems of Equations and Elimination', 2861],
  ['Matrix Multiplication and Inverses', 2808],
  ['The LU Factorization', 2134],
  ['Vector Spaces and Subspaces', 2975],
  ['Independence, Basis and Dimension', 3014],
  ['The Four Fundamental Subspaces', 2692],
  ['Orthogonality and Projections', 2547],
  ['Least Squares', 1926],
  ['Determinants', 3197],
  ['Eigenvalues and Eigenvectors', 4112],
  ['The Singular Value Decomposition', 3365],
];

// The ids are well-formed but belong to no YouTube video; the preview's player shows slides for them.
export const SAMPLE_PLAYLIST = {
  playlistId: 'PLsampleLinearAlgebra0123456789abc',
  title: 'Introduction to Linear Algebra',
  videos: LECTURES.map(([topic, durationSec], index) => ({
    providerVideoId: `SampleLec${String(index + 1).padStart(2, '0')}`,
    title: `Lecture ${index + 1}: ${topic}`,
    durationSec,
  })),
};

export const SAMPLE_PLAYLIST_URL = `https://www.youtube.com/playlist?list=${SAMPLE_PLAYLIST.playlistId}`;

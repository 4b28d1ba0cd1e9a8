// One deck for each lecture of the sample course, in order. A point is [heading, formula].
export const SLIDE_DECKS = [
  {
    figure: 'vectors',
    points: [
      ['Adding vectors', 'v + w = w + v'],
      ['Linear combinations', 'cv + dw'],
      ['The dot product', 'v · w = v₁w₁ + v₂w₂'],
    ],
  },
  {
    figure: 'lines',
    points: [
      ['The row picture', 'x − 2y = 1'],
      ['Elimination', '8y = 8'],
      ['Back substitution', 'x = 3,  y = 1'],
    ],
  },
  {
    figure: 'product',
    points: [
      ['Rows times columns', 'AB ≠ BA'],
      ['The inverse', 'A⁻¹A = I'],
      ['Inverse of a product', '(AB)⁻¹ = B⁻¹A⁻¹'],
    ],
  },
  {
    figure: 'triangular',
    points: [
      ['Elimination matrices', 'EA = U'],
      ['Two triangles', 'A = LU'],
      ['Row exchanges', 'PA = LU'],
    ],
  },
  {
    figure: 'plane',
    points: [
      ['Closure', 'cv + dw ∈ S'],
      ['The column space', 'Ax = b'],
      ['The null space', 'Ax = 0'],
    ],
  },
  {
    figure: 'vectors',
    points: [
      ['Independence', 'Ax = 0 ⇒ x = 0'],
      ['A basis', 'v₁, v₂, …, vₙ'],
      ['Dimension', 'dim C(A) = r'],
    ],
  },
  {
    figure: 'plane',
    points: [
      ['The row space', 'C(Aᵀ)'],
      ['The left null space', 'Aᵀy = 0'],
      ['Rank and nullity', 'r + (n − r) = n'],
    ],
  },
  {
    figure: 'projection',
    points: [
      ['Orthogonal vectors', 'xᵀy = 0'],
      ['Projecting onto a line', 'p = (aᵀb / aᵀa) a'],
      ['Gram-Schmidt', 'A = QR'],
    ],
  },
  {
    figure: 'scatter',
    points: [
      ['Fitting a line', 'y = C + Dt'],
      ['The error', 'min ‖Ax − b‖²'],
      ['Normal equations', 'AᵀAx = Aᵀb'],
    ],
  },
  {
    figure: 'area',
    points: [
      ['Area and volume', 'det A = ad − bc'],
      ['The product rule', '|AB| = |A| |B|'],
      ['Singular matrices', 'det A = 0'],
    ],
  },
  {
    figure: 'ellipse',
    points: [
      ['Special directions', 'Ax = λx'],
      ['Finding eigenvalues', 'det(A − λI) = 0'],
      ['Diagonalization', 'A = XΛX⁻¹'],
    ],
  },
  {
    figure: 'ellipse',
    points: [
      ['Singular vectors', 'Av = σu'],
      ['Rotate and stretch', 'A = UΣVᵀ'],
      ['Low rank', 'A ≈ σ₁u₁v₁ᵀ'],
    ],
  },
];

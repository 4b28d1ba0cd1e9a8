export function writeProjectionsPage(page) {
  page.setTime(0, 35);
  page.writeTitle('Orthogonality', 'purple');
  page.addSticker([660, 30], 'target');

  page.setTime(2, 5);
  page.writeHeading(2, 'Orthogonal vectors');
  page.addChip();
  page.writeText(3, '$x ⊥ y$ exactly when *$x^Ty = 0$*');
  page.setTime(4, 0);
  page.writeText(4, 'The row space is $⊥$ to the null space.');

  page.setTime(8, 41);
  page.writeHeading(6, 'Projecting onto a line');
  page.addChip({tag: 'important'});
  page.writeLines(
    7,
    ['$p$ is the point on the line', 'that is *closest* to $b$.'],
    {highlight: 'green'},
  );
  page.setTime(10, 20);
  page.drawArrow([440, 490, 720, 420]);
  page.writeText(11.2, '$a$', {x: 706});
  page.drawArrow([440, 490, 590, 325], 'blue');
  page.writeText(9, '$b$', {x: 505, color: 'blue'});
  page.drawDashes([590, 325, 620, 445]);
  page.writeText(9, '$e$', {x: 618});
  page.drawArrow([440, 491, 620, 446], 'red');
  page.writeText(12.5, '$p$', {x: 540, color: 'red'});
  page.setTime(11, 50);
  page.writeText(10.9, '$p =$', {x: 132, size: 1.25});
  page.writeText(10.3, '$a^Tb$', {x: 198, size: 1.15});
  page.drawLine([192, 432, 252, 431]);
  page.writeText(11.6, '$a^Ta$', {x: 198, size: 1.15});
  page.writeText(10.9, '$a$', {x: 262, size: 1.25});
  page.drawBox([112, 386, 196, 94]);

  page.setTime(13, 27);
  page.writeHeading(15, 'Why is $P^2 = P$ ?');
  page.addChip({tag: 'question'});
  page.writeLines(16, [
    'Twice is the same as once:',
    '$p$ is already on the line.',
  ]);
  page.addSticky(
    [556, 560],
    'Check on the quiz: P is symmetric and has rank 1',
  );

  page.setTime(16, 5);
  page.writeHeading(20, 'Onto a subspace');
  page.addChip({tag: 'exam', label: 'Derive this'});
  page.writeText(22, '*$P = A (A^TA)^-^1 A^T$*', {
    x: 130,
    size: 1.35,
    highlight: 'pink',
  });
  page.setTime(18, 10);
  page.addTable(
    [88, 850, 480, 132],
    [
      ['If b is…', 'then Pb is…'],
      ['in the column space', 'b itself'],
      ['perpendicular to it', 'zero'],
    ],
  );
}

export function writeGramSchmidtPage(page) {
  page.setTime(21, 14);
  page.writeHeading(1, 'Gram-Schmidt');
  page.addChip({tag: 'exam'});
  page.writeLines(2, [
    'Turns any basis into an *orthonormal* one.',
    '1. Keep the first vector',
    '2. Subtract its projection from the next',
    '3. Divide each by its length',
  ]);
  page.setTime(25, 40);
  page.writeText(7.4, '$A = QR$', {x: 130, size: 1.5});
  page.drawBox([110, 290, 156, 56]);
  page.writeText(7.3, '$R$ is upper triangular', {x: 300, color: 'green'});
  page.addSticker([620, 286], 'key');
}

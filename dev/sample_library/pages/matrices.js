export function writeEliminationPage(page) {
  page.setTime(0, 55);
  page.writeTitle('Elimination', 'green');

  page.setTime(3, 20);
  page.writeHeading(2, 'The row picture');
  page.addChip();
  page.writeText(4, '$x - 2y = 1$', {x: 120, size: 1.2, color: 'orange'});
  page.writeText(5.2, '$3x + 2y = 11$', {x: 120, size: 1.2, color: 'purple'});
  page.writeLines(7, ['Each one is a line.', 'Find where they *meet*.']);
  page.drawArrow([450, 370, 720, 370]);
  page.drawArrow([480, 400, 480, 180]);
  page.drawLine([470, 395, 710, 275], 'orange');
  page.drawLine([520, 210, 645, 398], 'purple');
  page.writeText(6.4, '$(3, 1)$', {x: 590, color: 'red'});

  page.setTime(11, 45);
  page.writeHeading(12, 'Pivots and multipliers');
  page.addChip({tag: 'important'});
  page.writeMatrix(14, 100, ['1 -2 1', '3 2 11']);
  page.drawArrow([260, 552, 390, 552], 'red');
  page.writeText(13.8, '$R_2 - 3R_1$', {x: 272, color: 'red'});
  page.writeMatrix(14, 412, ['1 -2 1', '0 8 8']);
  page.writeText(17, 'A pivot can *never be zero*: swap rows.', {
    highlight: 'pink',
  });
  page.addSticker([650, 590], 'warning');

  page.setTime(22, 8);
  page.writeHeading(20, 'Back substitution');
  page.addChip({tag: 'exam'});
  page.writeLines(21, [
    'Solve from the bottom up:',
    '$8y = 8 → y = 1 → x = 3$',
  ]);

  page.setTime(36, 30);
  page.writeHeading(25, 'When does it fail?');
  page.addChip({tag: 'question', label: 'Ask in the tutorial'});
  page.writeLines(26, [
    '$0y = 8$ has no solution',
    '$0y = 0$ has infinitely many',
  ]);
}

export function writeInversesPage(page) {
  page.setTime(1, 10);
  page.writeTitle('Products and inverses', 'orange');

  page.setTime(4, 2);
  page.writeHeading(2, 'Rows times columns');
  page.addChip();
  page.writeMatrix(4, 100, ['1 2', '3 4'], 'blue');
  page.writeMatrix(4, 206, ['0 1', '1 0'], 'green');
  page.writeText(4.5, '$=$', {x: 312});
  page.writeMatrix(4, 348, ['2 1', '4 3']);
  page.writeText(7, '*Order matters*: $AB ≠ BA$', {highlight: 'pink'});
  page.addSticky(
    [540, 200],
    'Inner sizes must match: (m × n) times (n × p)',
    '#CDEBFF',
  );

  page.setTime(15, 26);
  page.writeHeading(10, 'Inverse of a product');
  page.addChip({tag: 'exam', label: 'Socks and shoes'});
  page.writeText(12.2, '$(AB)^-^1 = B^-^1A^-^1$', {x: 130, size: 1.4});
  page.drawBox([110, 440, 290, 62]);
  page.writeText(14, 'Undo the last step first.');

  page.setTime(29, 50);
  page.writeHeading(17, 'Gauss-Jordan');
  page.addChip({tag: 'important'});
  page.writeLines(18, [
    '1. Write $A$ and $I$ side by side',
    '2. Eliminate down, then up',
    '3. Divide each row by its pivot',
  ]);
  page.writeText(22, '*$[ A | I ] → [ I | A^-^1 ]$*', {
    x: 130,
    size: 1.3,
    highlight: 'green',
  });
  page.addSticker([560, 690], 'bulb');
}

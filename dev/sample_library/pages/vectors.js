export function writeVectorsPage(page) {
  page.setTime(0, 40);
  page.writeTitle('Vectors', 'blue');
  page.addSticker([660, 30], 'star');

  page.setTime(2, 5);
  page.writeHeading(2, 'Adding vectors');
  page.addChip();
  page.writeLines(3, [
    'Put them *tip to tail*, or add',
    'one component at a time.',
  ]);
  page.setTime(4, 10);
  page.writeMatrix(7, 92, ['4', '1'], 'blue');
  page.writeText(7.5, '$+$', {x: 150});
  page.writeMatrix(7, 182, ['1', '3'], 'green');
  page.writeText(7.5, '$=$', {x: 240});
  page.writeMatrix(7, 274, ['5', '4'], 'red');
  page.setTime(5, 30);
  page.drawArrow([440, 410, 640, 360], 'blue');
  page.writeText(10.2, '$v$', {x: 560, color: 'blue'});
  page.drawArrow([440, 410, 490, 260], 'green');
  page.writeText(7.2, '$w$', {x: 436, color: 'green'});
  page.drawDashes([490, 260, 690, 210]);
  page.drawDashes([640, 360, 690, 210]);
  page.drawArrow([440, 410, 690, 210], 'red');
  page.writeText(3.2, '$v + w$', {x: 650, color: 'red'});

  page.setTime(9, 12);
  page.writeHeading(12, 'Linear combinations');
  page.addChip({tag: 'important'});
  page.writeText(14, '$cv + dw$', {x: 130, size: 1.4});
  page.drawBox([110, 502, 170, 54]);
  page.writeText(14, 'for any numbers $c, d$', {x: 310});
  page.setTime(12, 0);
  page.writeLines(
    16,
    [
      '$→$ one vector fills a line',
      '$→$ two vectors fill a *plane*',
      '$→$ three fill all of space',
    ],
    {highlight: 'green'},
  );
  page.addSticky(
    [550, 580],
    'Unless one of them already lies in the plane of the others!',
  );

  page.setTime(16, 48);
  page.writeHeading(21, 'Is zero always in the span?');
  page.addChip({tag: 'question'});
  page.writeText(22, 'Yes: choose $c = d = 0$.');

  page.setTime(21, 30);
  page.writeHeading(24, 'The dot product');
  page.addChip({tag: 'exam', label: 'Learn both forms'});
  page.writeText(26, '$v · w = v_1w_1 + v_2w_2 = |v| |w| cos θ$', {
    x: 130,
    size: 1.2,
  });
  page.writeText(28, 'It is zero when they are *perpendicular*.', {
    highlight: 'pink',
  });
}

export function writeLengthsPage(page) {
  page.setTime(27, 15);
  page.writeHeading(1, 'Length and unit vectors');
  page.addChip();
  page.writeLines(2, [
    'Length squared is $v · v$.',
    'Divide by the length to get a *unit vector*.',
  ]);
  page.setTime(31, 0);
  page.addTable(
    [88, 240, 560, 176],
    [
      ['Angle', 'Dot product', 'Meaning'],
      ['Less than 90°', 'Positive', 'Same side'],
      ['Exactly 90°', 'Zero', 'Perpendicular'],
      ['More than 90°', 'Negative', 'Opposite sides'],
    ],
  );
  page.setTime(34, 40);
  page.writeHeading(13, 'Schwarz inequality');
  page.addChip({tag: 'exam'});
  page.writeText(14, '$|v · w|$ is never more than $|v| |w|$.');
  page.writeText(17, 'Homework: 1.1, problems 4 to 12', {color: 'red'});
  page.addSticker([540, 596], 'pencil');
}

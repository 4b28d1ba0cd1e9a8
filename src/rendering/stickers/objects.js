import {
  AMBER,
  BLUE,
  CREAM,
  createBoxPath,
  createCirclePath,
  createSticker,
  fillPath,
  GRAY,
  GREEN,
  INK,
  ORANGE,
  outlinePath,
  PINK,
  PURPLE,
  RED,
  SKY,
  strokePath,
  WHITE,
  YELLOW,
} from './layers';

const FLASK_PATH = 'M40 17V39L18 77Q12 89 26 89H74Q88 89 82 77L60 39V17Z';

export const OBJECT_STICKERS = {
  bulb: createSticker(
    strokePath('M11 38H17M83 38H89M18 14L23 18M82 14L77 18', AMBER, 4),
    outlinePath('M43 82C43 93 57 93 57 82Z', INK),
    outlinePath(
      'M38 69C38 57 24 54 24 37C24 3 76 3 76 37C76 54 62 57 62 69Z',
      YELLOW,
    ),
    strokePath('M45 68L41 43L50 49L59 43L55 68', ORANGE),
    strokePath('M32 35Q33 24 43 20', WHITE, 4),
    outlinePath(createBoxPath(36, 69, 28, 14, 4), GRAY),
    strokePath('M37 76H55'),
  ),
  key: createSticker(
    outlinePath('M47 43L11 79V89H25V81H33V73H41L58 54Z', AMBER),
    outlinePath(createCirclePath(65, 35, 24), YELLOW),
    outlinePath(createCirclePath(71, 29, 6.5), WHITE),
    strokePath('M48 35Q48 26 55 21', WHITE, 3.5),
  ),
  magnifier: createSticker(
    outlinePath('M57 67L67 57L87 77C93 84 84 93 77 87Z', ORANGE),
    outlinePath(createCirclePath(41, 41, 31), BLUE),
    outlinePath(createCirclePath(41, 41, 22), SKY),
    strokePath('M27 40A14 14 0 0 1 40 27', WHITE, 4.5),
  ),
  book: createSticker(
    outlinePath('M9 29H91V79H59Q50 87 41 79H9Z', GREEN),
    outlinePath('M50 27Q36 15 16 20V70Q36 66 50 77Z', CREAM),
    outlinePath('M50 27Q64 15 84 20V70Q64 66 50 77Z', WHITE),
    strokePath(
      'M24 32Q34 31 42 36M24 44Q34 43 42 48M24 56Q34 55 42 60M58 60Q66 55 76 56',
      GRAY,
    ),
    outlinePath('M64 20Q70 18.5 76 18.7V46L70 41L64 47Z', RED),
  ),
  pencil: createSticker(
    outlinePath('M18 61L57 22L78 43L39 82Z', YELLOW),
    strokePath('M27 66L62 31M34 73L69 38', AMBER),
    outlinePath('M18 61L10 90L39 82L32 75L25 68Z', CREAM),
    outlinePath('M13 79L10 90L21 87Z', INK),
    outlinePath('M62 17L67 12Q72 8 77 12L88 23Q92 28 88 33L83 38Z', PINK),
    outlinePath('M55 24L62 17L83 38L76 45Z', GRAY),
  ),
  flask: createSticker(
    fillPath(FLASK_PATH, SKY),
    fillPath(
      'M29 58C44 50 54 66 71 58L82 77Q88 89 74 89H26Q12 89 18 77Z',
      PURPLE,
    ),
    fillPath(
      createCirclePath(40, 74, 4.5) +
        createCirclePath(60, 77, 3) +
        createCirclePath(53, 68, 2),
      WHITE,
    ),
    fillPath(
      createCirclePath(52, 47, 3.2) + createCirclePath(48, 34, 2.2),
      PURPLE,
    ),
    strokePath(FLASK_PATH),
    outlinePath(createBoxPath(34, 10, 32, 9, 4.5), WHITE),
  ),
  clock: createSticker(
    strokePath('M30 79L23 89M70 79L77 89M50 22V14M44 13H56', INK, 4),
    outlinePath('M14 36C3 21 22 4 36 17Z', YELLOW),
    outlinePath('M86 36C97 21 78 4 64 17Z', YELLOW),
    outlinePath(createCirclePath(50, 54, 33), RED),
    outlinePath(createCirclePath(50, 54, 24), WHITE),
    strokePath('M50 39V54L61 61', INK, 4),
  ),
  coffee: createSticker(
    strokePath(
      'M33 26C27 19 39 17 33 10M45 26C39 19 51 17 45 10M57 26C51 19 63 17 57 10',
      GRAY,
      3.5,
    ),
    outlinePath('M72 43C96 39 96 77 70 75V67C86 68 86 48 72 51Z', PINK),
    outlinePath('M16 35H74V70Q74 89 55 89H35Q16 89 16 70Z', PINK),
    fillPath(
      createCirclePath(28, 66, 4) + createCirclePath(62, 66, 4),
      '#F97B98',
    ),
    strokePath('M34 57v3M56 57v3', INK, 4),
    strokePath('M40 65q5 6 10 0'),
  ),
  cap: createSticker(
    outlinePath('M26 47V68C34 81 66 81 74 68V47Z', '#3B4A7A'),
    outlinePath('M50 19L91 39L50 59L9 39Z', '#55689F'),
    strokePath('M50 39L81 46V64', YELLOW),
    fillPath(createCirclePath(50, 39, 3.8), YELLOW),
    outlinePath('M78 63H84L87 79H75Z', YELLOW),
  ),
  trophy: createSticker(
    outlinePath('M28 19H10Q9 48 35 51L32 44Q18 41 17.5 26H28Z', AMBER),
    outlinePath('M72 19H90Q91 48 65 51L68 44Q82 41 82.5 26H72Z', AMBER),
    outlinePath('M45 58H55Q55 71 62 76H38Q45 71 45 58Z', AMBER),
    outlinePath('M26 12H74V33C74 71 26 71 26 33Z', YELLOW),
    fillPath(
      'M50 22L53.7 30L62.4 31L56 37L57.7 45.5L50 41.3L42.3 45.5L44 37L37.6 31L46.3 30Z',
      WHITE,
    ),
    outlinePath(createBoxPath(29, 76, 42, 13, 4), BLUE),
  ),
};

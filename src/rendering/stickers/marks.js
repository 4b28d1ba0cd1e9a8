import {
  AMBER,
  BLUE,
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
  strokePath,
  WHITE,
  YELLOW,
} from './layers';

const STAR_PATH =
  'M46.5 13Q50 7 53.5 13L63 33L85 36.5Q92 38 87 43L71 59L74.5 81Q75 88 69 85L50 74.5L31 85Q25 88 25.5 81L29 59L13 43Q8 38 15 36.5L37 33Z';

export const MARK_STICKERS = {
  star: createSticker(
    outlinePath(STAR_PATH, YELLOW),
    fillPath(
      createCirclePath(35.5, 55, 3.5) + createCirclePath(64.5, 55, 3.5),
      AMBER,
    ),
    strokePath('M41 46v3M59 46v3', INK, 4),
    strokePath('M45 55q5 6 10 0'),
  ),
  check: createSticker(
    outlinePath(createCirclePath(50, 50, 38), GREEN),
    strokePath('M32 52L45 64L69 37', WHITE, 9),
    strokePath('M20 43A31 31 0 0 1 34 23.5', '#A5EDC8', 3.5),
  ),
  cross: createSticker(
    outlinePath(createCirclePath(50, 50, 38), RED),
    strokePath('M37 37L63 63M63 37L37 63', WHITE, 9),
    strokePath('M20 43A31 31 0 0 1 34 23.5', PINK, 3.5),
  ),
  question: createSticker(
    outlinePath(
      'M32 13H68Q87 13 87 32V55Q87 74 68 74H47L29 88L31 74Q13 73 13 55V32Q13 13 32 13Z',
      PURPLE,
    ),
    strokePath('M39 35C39 22 61 22 61 35C61 43 50 42 50 50', WHITE, 7.5),
    fillPath(createCirclePath(50, 62.5, 4.5), WHITE),
  ),
  warning: createSticker(
    outlinePath('M43 17Q50 6 57 17L88 72Q93 84 80 84H20Q7 84 12 72Z', AMBER),
    strokePath('M50 36V56', INK, 8),
    fillPath(createCirclePath(50, 70, 4.8), INK),
    strokePath('M22 70L31 54', '#FFDF9E', 3.5),
  ),
  heart: createSticker(
    outlinePath(
      'M50 86C28 71 10 57 10 38C10 15 40 9 50 30C60 9 90 15 90 38C90 57 72 71 50 86Z',
      RED,
    ),
    strokePath('M19 38Q19 27 30 25', PINK, 4.5),
    fillPath(createCirclePath(22, 47, 2.3), PINK),
  ),
  flame: createSticker(
    outlinePath(
      'M47 9C64 18 68 30 67 41Q73 38 74 32C90 54 82 90 50 90C20 90 10 60 28 36Q29 44 34 47C36 32 49 26 47 9Z',
      ORANGE,
    ),
    fillPath(
      'M51 46C52 58 66 62 66 73C66 89 35 89 35 73Q35 66 40 61Q41 66 45 67C43 58 46 51 51 46Z',
      YELLOW,
    ),
  ),
  flag: createSticker(
    outlinePath('M26 20C46 8 58 30 86 18L76 38L86 55C58 67 46 45 26 57Z', RED),
    strokePath('M34 25Q41 23 48 25', PINK, 3.5),
    outlinePath('M19 18H26V87Q22.5 92 19 87Z', GRAY),
    outlinePath(createCirclePath(22.5, 15, 6), YELLOW),
  ),
  pin: createSticker(
    outlinePath('M35 59L13 87L41 65Z', GRAY),
    outlinePath('M57 23L77 43L61 59L41 39Z', '#3570D6'),
    outlinePath('M20 44C28 34 42 34 54 46C66 58 66 72 56 80Z', BLUE),
    outlinePath('M55 23C49 16 59 7 66 13L87 34C93 41 84 51 77 45Z', BLUE),
    strokePath('M31 44Q37 42 43 46M62 19L67 24', '#B9D4FF', 3.5),
  ),
  target: createSticker(
    outlinePath(createCirclePath(46, 54, 36), RED),
    fillPath(createCirclePath(46, 54, 26), WHITE),
    fillPath(createCirclePath(46, 54, 17), RED),
    fillPath(createCirclePath(46, 54, 8), WHITE),
    outlinePath('M68 32L69 19L79 9L80 20L91 21L81 31Z', BLUE),
    strokePath('M46 54L79 21', INK, 4),
  ),
};

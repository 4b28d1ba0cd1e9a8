// Each sticker is a list of layers {path, fill?, stroke?, strokeWidth?} in a 100 × 100 box.
export const STICKERS = {
  star: [
    {
      path: 'M50 8L62 37L94 39L69 60L77 91L50 74L23 91L31 60L6 39L38 37Z',
      fill: '#FFC933',
      stroke: '#B7791F',
      strokeWidth: 4,
    },
  ],
};

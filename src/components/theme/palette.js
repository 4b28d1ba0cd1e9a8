const SHARED_COLORS = {
  timestamp: '#C2410C',
  onTimestamp: '#FFFFFF',
  onCover: '#FFFFFF',
  paper: '#FFFFFF',
  // Behind video and full-screen images.
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.72)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F3F4F7',
  // Sheets, dialogs and floating bars.
  raised: '#FFFFFF',
  text: '#14181F',
  secondaryText: '#596273',
  divider: '#D9DCE4',
  outline: '#7E8797',
  accent: '#2747C7',
  onAccent: '#FFFFFF',
  accentSurface: '#E4E9FC',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerSurface: '#FDEEEE',
  shadow: 'rgba(20, 24, 31, 0.16)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#161B24',
  surface: '#212835',
  raised: '#1A202B',
  text: '#E9ECF2',
  secondaryText: '#A3ACBD',
  divider: '#353E4F',
  outline: '#788296',
  accent: '#9DB0FF',
  onAccent: '#111A3D',
  accentSurface: '#2A3560',
  danger: '#FF8A80',
  onDanger: '#3B0906',
  dangerSurface: '#3D2326',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

// Notebook covers and avatars, the same in both themes. Text on them is onCover.
export const COVER_COLORS = {
  indigo: '#2747C7',
  teal: '#0F6E72',
  forest: '#2F6B3A',
  ochre: '#8A6100',
  crimson: '#A82443',
  plum: '#7A3585',
  ocean: '#14618F',
  slate: '#465063',
};

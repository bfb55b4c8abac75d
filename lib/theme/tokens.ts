const light = {
  page: '#F6F7F3',
  card: '#FFFFFF',
  inset: '#EDF0EA',
  ink: '#141815',
  softInk: '#505852',
  line: '#DCE1DA',
  accentFill: '#A8522B',
  onAccent: '#FFFFFF',
  accent: '#93461F',
  accentWash: '#F6E8DF',
  caution: '#765200',
  cautionWash: '#FFF3D3',
  danger: '#A5281D',
  dangerWash: '#FCE8E5',
  scrim: 'rgba(13, 16, 14, 0.45)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0D100E',
  card: '#161A17',
  inset: '#212622',
  ink: '#F4F6F2',
  softInk: '#BFC6C0',
  line: '#353C36',
  accentFill: '#A8522B',
  onAccent: '#FFFFFF',
  accent: '#E6A380',
  accentWash: '#3A2318',
  caution: '#E9C069',
  cautionWash: '#30270E',
  danger: '#EBA09A',
  dangerWash: '#381917',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };

/** What is drawn on or over the map. It is the same in light and dark. */
export const MAP_COLORS = {
  control: '#171C24',
  onControl: '#FFFFFF',
  softOnControl: '#C5CBD4',
  position: '#1F66E5',
  stale: '#7A828C',
  accent: '#A8522B',
  north: '#F0824F',
  recording: '#E5322D',
  /** No type has this color, so the line being recorded stands out on any trail. */
  liveLine: '#FFE14D',
  caution: '#F5B800',
  halo: '#FFFFFF',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER = { control: 14, card: 18, sheet: 28, round: 999 };
export const TARGET = { least: 44, button: 48 };
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.28)';

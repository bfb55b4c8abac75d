/** The one face whose glyphs ship with the app. */
export const LABEL_FONT = 'Noto Sans Regular';

/** Missing glyphs can hide a whole source on a phone, so text gets a source of its own. */
export const LABEL_LAYOUT = { 'text-font': [LABEL_FONT], 'text-size': 13 };

/** Readable over both topo and imagery. */
export const LABEL_PAINT = {
  'text-color': '#141815',
  'text-halo-color': '#FFFFFF',
  'text-halo-width': 1.8,
};

/** Map images have three pixels to the point, so this `icon-size` shows them at their own size. */
export const IMAGE_SCALE = 1 / 3;

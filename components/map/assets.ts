/** scripts/art.mjs draws these. */
export const MAP_IMAGES: Record<string, number> = {
  bonfire: require('@/assets/map/bonfire.png'),
  chevron: require('@/assets/map/chevron.png'),
  cone: require('@/assets/map/cone.png'),
  cube: require('@/assets/map/cube.png'),
  fish: require('@/assets/map/fish.png'),
  flag: require('@/assets/map/flag.png'),
  home: require('@/assets/map/home.png'),
  search: require('@/assets/map/search.png'),
  star: require('@/assets/map/star.png'),
  'trail-sign': require('@/assets/map/trail-sign.png'),
  triangle: require('@/assets/map/triangle.png'),
  warning: require('@/assets/map/warning.png'),
  water: require('@/assets/map/water.png'),
};

/** Latin with its accents and the Hawaiian ʻokina, Greek, Cyrillic, and punctuation. */
export const MAP_GLYPHS: Record<string, number> = {
  '0-255': require('tileserver-gl-styles/fonts/Noto Sans Regular/0-255.pbf'),
  '256-511': require('tileserver-gl-styles/fonts/Noto Sans Regular/256-511.pbf'),
  '512-767': require('tileserver-gl-styles/fonts/Noto Sans Regular/512-767.pbf'),
  '768-1023': require('tileserver-gl-styles/fonts/Noto Sans Regular/768-1023.pbf'),
  '1024-1279': require('tileserver-gl-styles/fonts/Noto Sans Regular/1024-1279.pbf'),
  '8192-8447': require('tileserver-gl-styles/fonts/Noto Sans Regular/8192-8447.pbf'),
};

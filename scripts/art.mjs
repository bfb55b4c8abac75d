// Draws the app's icons and the map's images into assets/.
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../test/chromium.mjs';

const [PAPER, RUST, POSITION] = ['#F6F7F3', '#A8522B', '#1F66E5'];
const GLYPHS = [
  'bonfire',
  'cube',
  'fish',
  'flag',
  'home',
  'search',
  'star',
  'trail-sign',
  'triangle',
  'warning',
  'water',
];

const require = createRequire(import.meta.url);
const ionicons = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const codePoints = require(`${ionicons}/glyphmaps/Ionicons.json`);
const font = readFileSync(require.resolve(`${ionicons}/Fonts/Ionicons.ttf`), 'base64');

/** A summit in hachures: rings of strokes that run downhill, heaviest where it is steepest. */
function summit(color, scale) {
  const rings = [
    { from: 11, to: 20, count: 13, weight: 3.1 },
    { from: 23, to: 31.5, count: 23, weight: 2.6 },
    { from: 34.5, to: 41, count: 34, weight: 1.8 },
  ];
  const strokes = rings.flatMap(({ from, to, count, weight }, ring) =>
    Array.from({ length: count }, (_, at) => {
      const turn = (2 * Math.PI * (at + ring / 2)) / count;
      const spur = 1 + 0.055 * Math.cos(3 * turn) + 0.03 * Math.sin(2 * turn + 1);
      const [inner, outer, half] = [from * spur, to * spur, weight / 2];
      const shape = `M${-half} ${-inner}L${-half / 3} ${-outer}H${half / 3}L${half} ${-inner}Z`;
      return `<path d="${shape}" transform="rotate(${(turn * 180) / Math.PI})"/>`;
    }),
  );
  return `<g fill="${color}" stroke="${color}" stroke-width="0.7" stroke-linejoin="round" transform="scale(${scale}) translate(0 2)"><path d="M0-6.5 5.6 3.4H-5.6Z"/>${strokes.join('')}</g>`;
}

const pictures = {
  icon: [
    1024,
    `<rect x="-50" y="-50" width="100" height="100" fill="${PAPER}"/>${summit(RUST, 0.92)}`,
  ],
  'adaptive-icon': [1024, summit(RUST, 0.62)],
  splash: [1024, summit(RUST, 0.74)],
  'splash-dark': [1024, summit('#E6A380', 0.74)],
  'notification-icon': [96, summit('white', 1.05)],
  'map/chevron': [
    24,
    '<path d="M-18-26 14 0-18 26" fill="none" stroke="white" stroke-width="22" stroke-linecap="round" stroke-linejoin="round"/>',
  ],
  'map/cone': [
    336,
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="50"><stop offset="0.1" stop-color="${POSITION}" stop-opacity="0.8"/><stop offset="1" stop-color="${POSITION}" stop-opacity="0"/></radialGradient><path d="M-5 0-25-43.3A50 50 0 0 1 25-43.3L5 0Z" fill="url(#fade)"/>`,
  ],
};
for (const name of GLYPHS) {
  pictures[`map/${name}`] = [
    39,
    `<text font-family="Ionicons" font-size="100" fill="white" text-anchor="middle" dominant-baseline="central">&#${codePoints[name]};</text>`,
  ];
}

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const [name, [size, drawing]] of Object.entries(pictures)) {
  const path = join(import.meta.dirname, '..', 'assets', `${name}.png`);
  mkdirSync(dirname(path), { recursive: true });
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>@font-face{font-family:Ionicons;src:url(data:font/ttf;base64,${font})}body{margin:0}svg{display:block}</style><svg viewBox="-50 -50 100 100">${drawing}</svg>`,
  );
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, omitBackground: name !== 'icon' });
}
await browser.close();

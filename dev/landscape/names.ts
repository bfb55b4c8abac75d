import { chance } from './terrain';

const WORDS = (
  'Alder Antler Aspen Badger Beacon Bighorn Bristle Cairn Cinder Columbine Copper Crescent Dipper ' +
  'Ember Ermine Falcon Fern Flint Garnet Gentian Granite Harrow Heron Juniper Kestrel Larkspur ' +
  'Lichen Lupine Marmot Meridian Mica Nutcracker Osprey Pika Ptarmigan Quartz Raven Sable Sedge ' +
  'Sextant Sorrel Tamarack Thistle Timber Vesper Wapiti Willow Yarrow'
).split(' ');

/** Neighbors never share a word. */
export const wordFor = (column: number, row: number, salt: number) =>
  WORDS[
    (((column + row * 7 + Math.floor(chance(salt) * 48)) % WORDS.length) + WORDS.length) %
      WORDS.length
  ];

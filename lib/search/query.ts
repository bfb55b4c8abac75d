import { cutName } from '@/lib/storage/fields';
import { STATE_CODES } from './states';

/** The geocoder refuses anything longer. */
const QUERY_LIMIT = 100;

const SPELLED_OUT = new Map(
  Object.entries({
    mt: 'Mount',
    mtn: 'Mountain',
    ft: 'Fort',
    st: 'Saint',
    pt: 'Point',
    pk: 'Peak',
    lk: 'Lake',
  }),
);

/** One way to take what the user typed. */
export interface Reading {
  name: string;
  state: string | null;
}

export const tidied = (text: string) =>
  cutName(
    text
      .replace(/[\s\x00-\x1F]+/g, ' ')
      .replace(/[‘’]/g, "'")
      .trim(),
    QUERY_LIMIT,
  );

/** As the national gazetteer spells names: no abbreviations, and no possessive apostrophes. */
const official = (words: string[]) =>
  words
    .map((word) => SPELLED_OUT.get(word.toLowerCase().replace(/\.$/, '')) ?? word)
    .join(' ')
    .replace(/'(?=s( |$))|'(?= |$)/gi, '');

/**
 * The names that the text may mean, likeliest first. A state after a comma is a state; without
 * one, as in "Mount Washington", it may also be the end of the name.
 */
export function readQuery(text: string): Reading[] {
  const tidy = tidied(text.replace(/[%_\\]/g, ''));
  const words = tidy.split(/[ ,]+/).filter(Boolean);
  const whole: Reading = { name: official(words), state: null };
  for (let count = Math.min(3, words.length - 1); count > 0; count--) {
    const tail = words.slice(-count).join(' ');
    const state = STATE_CODES.get(tail.toLowerCase());
    if (!state) continue;
    const inState = { name: official(words.slice(0, -count)), state };
    return /, ?$/.test(tidy.slice(0, tidy.lastIndexOf(tail))) ? [inState] : [whole, inState];
  }
  return whole.name.length > 1 ? [whole] : [];
}

/** Text for comparing: lower case, without accents or apostrophes. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  return /[^ -&(-~]/.test(lower)
    ? lower.normalize('NFD').replace(/[\u0300-\u036F'‘’ʻ]/g, '')
    : lower;
}

import type { Axis } from './print';

const AXES = {
  lat: { name: 'Latitude', limit: 90, letters: 'NS', example: '39.7499' },
  lon: { name: 'Longitude', limit: 180, letters: 'EW', example: '-105.0000' },
};

export const NUMBER = String.raw`(?:\d+\.?\d*|\.\d+)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([-+])? ?(${NUMBER}(?: ${NUMBER}){0,2}) ?([NSEW])?$`,
);

/** In capitals, with every kind of dash as a minus and every kind of unit mark as a space. */
export const plain = (text: string) =>
  text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[°º˚'‘’′´`"“”″():[\]\s]+/g, ' ')
    .toUpperCase()
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .trim();

/** Degrees, or what is wrong with the text in words for the user. */
export function readAngle(text: string, axis: Axis): number | string {
  const { name, limit, letters, example } = AXES[axis];
  const [, before, sign, digits, after] = ANGLE.exec(plain(text)) ?? [];
  const letter = before ?? after;
  if (!digits || (before && after) || /\..* /.test(digits)) {
    return `Enter a ${name.toLowerCase()} such as ${example}`;
  }
  if (letter && !letters.includes(letter)) return `${name} is ${letters[0]} or ${letters[1]}`;
  if (sign === '-' && letter === letters[0])
    return `Use either a minus sign or ${letter}, not both`;

  const [whole, minutes = 0, seconds = 0] = digits.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) return 'Minutes and seconds must be under 60';
  const degrees = whole + minutes / 60 + seconds / 3600;
  if (degrees > limit) return `${name} must be between -${limit} and ${limit}`;
  return sign === '-' || letter === letters[1] ? -degrees : degrees;
}

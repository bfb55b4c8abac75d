import { samplesAlong, pointBetween, type Sample } from '@/lib/geo/samples';
import { bearingDeg, destination } from '@/lib/geo/sphere';
import { cellAt } from './cells';
import { heightAt, toPlace } from './terrain';

const STEP_M = 2;

let loop: Sample[] | undefined;

/** Round the four trails that enclose the home cell, clockwise from the trailhead. */
function makeLoop() {
  const [north, west] = cellAt(0, 0).trails;
  const east = cellAt(1, 0).trails[1];
  const south = cellAt(0, 1).trails[0];
  const back = [...west.line, ...south.line].reverse();
  return samplesAlong([[...north.line, ...east.line, ...back].map(toPlace)], STEP_M);
}

/** Where the sample walker is after so many meters, and so far to the right of the trail. */
export function walkerAt(walkedM: number, strayM: number) {
  loop ??= makeLoop();
  const steps = (walkedM / STEP_M) % (loop.length - 1);
  const [from, to] = loop.slice(Math.floor(steps), Math.floor(steps) + 2);
  const courseDeg = bearingDeg(from, to);
  const place = destination(pointBetween(from, to, steps % 1), courseDeg + 90, strayM);
  return { ...place, courseDeg, altitudeM: heightAt(place) };
}

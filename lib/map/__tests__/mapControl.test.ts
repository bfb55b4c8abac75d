import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { HOME } from '@/test/builders';
import { createMapControl } from '../mapControl';
import { scaleBar } from '../scaleBar';
import { toScreen, visibleBoxes } from '../viewport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function aMap() {
  const saved = createStore(() => null);
  const map = createMapControl(saved, 'topo');
  map.resized({ width: 400, height: 800 });
  return {
    map,
    saved,
    goal: () => ({ ...map.state.getState().view, ...map.state.getState().move.to }),
  };
}

test('a view that leaves the US eases back, and one inside it is remembered', () => {
  const { map, saved, goal } = aMap();
  map.cameraChanged({ lat: 52, lon: -100, zoom: 9, bearing: 0 }, true);
  vi.runAllTimers();
  expect([goal().lat, goal().lon, saved.getState()]).toEqual([49.5, -100, null]);

  const samoa = { lat: -14.3, lon: -170.7, zoom: 12, bearing: 0 };
  map.cameraChanged(samoa, true);
  vi.runAllTimers();
  expect(saved.getState()).toEqual(samoa);
});

test('the subject stays in the middle of what a sheet leaves uncovered', () => {
  const { map, goal } = aMap();
  map.show({ at: HOME, zoom: 13 });
  map.cover({ top: 60, bottom: 440 });
  expect(toScreen(goal(), HOME).y).toBeCloseTo(210);
});

test('a gesture ends following, and the map’s own movement does not', () => {
  const { map, goal } = aMap();
  map.follow(HOME, 14);
  map.cameraChanged(goal(), false);
  expect(map.state.getState().following).toBe(true);
  map.cameraChanged(goal(), true);
  expect(map.state.getState().following).toBe(false);
});

test('a view across 180° is two boxes', () => {
  const boxes = visibleBoxes({ lat: 52, lon: 179.9, zoom: 8, bearing: 0, width: 400, height: 800 });
  expect([boxes.length, boxes[0][2], boxes[1][0]]).toEqual([2, 180, -180]);
});

test('the scale bar is a round distance in either system', () => {
  expect(scaleBar(7.3, 96, 'imperial')).toEqual({ label: '2,000 ft', points: 84 });
  expect(scaleBar(30, 96, 'metric')).toEqual({ label: '2 km', points: 67 });
});

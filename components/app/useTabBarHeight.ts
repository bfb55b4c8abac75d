import { create } from 'zustand';

/** The tab bar lies over the map, so that the map keeps its size as the bar comes and goes. */
export const useTabBarHeight = create(() => 60);

export type Stop = () => void;

/** A value that changes. A zustand store is one. */
export interface Signal<T> {
  getState(): T;
  getInitialState(): T;
  subscribe(listener: (value: T, previous: T) => void): Stop;
}

export interface SystemService {
  /** A light haptic. */
  tick(): void;
  /** One vibration, strong enough to feel through a pocket. */
  vibrate(): void;
  /** The screen stays on until every hold is released. */
  holdAwake(): Stop;
  openSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

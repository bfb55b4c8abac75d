import { createStore } from 'zustand/vanilla';

export interface Notice {
  text: string;
  /** A failure stays until it is dismissed; any other notice leaves by itself. */
  failure?: boolean;
  /** A notice with an action, such as Undo, is not pushed out by a later one. */
  action?: { label: string; run(): void };
}

export const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The short messages that appear over whichever screen is open. */
export function createNotices() {
  const state = createStore<readonly (Notice & { id: number })[]>(() => []);
  let count = 0;

  function show(notice: Notice) {
    const kept = state
      .getState()
      .filter((old) => old.action ?? (old.failure && old.text !== notice.text));
    state.setState([...kept, { ...notice, id: count++ }], true);
  }

  /** Shows "`what`. `cause`", as in "Couldn't save the flag. Not enough storage". */
  const fail = (what: string, error: unknown) =>
    show({ text: `${what}. ${causeOf(error)}`, failure: true });

  return {
    state,
    show,
    fail,
    dismiss: (notice: Notice) =>
      state.setState((shown) => shown.filter((other) => other !== notice), true),
    /** Resolves to whether `work` succeeded, having shown its failure if it did not. */
    async attempt(what: string, work: Promise<unknown>): Promise<boolean> {
      try {
        await work;
        return true;
      } catch (error) {
        fail(what, error);
        return false;
      }
    },
  };
}

export type Notices = ReturnType<typeof createNotices>;

// React Native's AbortSignal has neither `throwIfAborted` nor `reason`, which p-retry needs.

class CanceledError extends Error {
  constructor() {
    super('Canceled');
  }
}

export function stopIfCanceled(signal: AbortSignal) {
  if (signal.aborted) throw new CanceledError();
}

/** Resolves after `ms`, or as soon as `signal` aborts. */
export function wait(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(done, signal.aborted ? 0 : ms);
    signal.addEventListener('abort', done);
    function done() {
      clearTimeout(timer);
      signal.removeEventListener('abort', done);
      resolve();
    }
  });
}

/** Aborts `work` and rejects after `ms` or when `signal` aborts, whether or not `work` heeds it. */
export function withDeadline<T>(
  ms: number,
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  if (signal?.aborted) return Promise.reject(new CanceledError());
  const own = new AbortController();
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => giveUp(new Error('No answer came in time')), ms);
    const cancel = () => giveUp(new CanceledError());
    signal?.addEventListener('abort', cancel);
    work(own.signal).then(resolve, reject).finally(release);

    function release() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
    function giveUp(error: Error) {
      release();
      reject(error);
      own.abort();
    }
  });
}

export const RETRIES = 3;
const FIRST_RETRY_MS = 400;

/** Tries again up to three times, waiting twice as long each time. */
export async function withRetries<T>(
  signal: AbortSignal,
  attempt: (failures: number) => Promise<T>,
  firstWaitMs = FIRST_RETRY_MS,
): Promise<T> {
  for (let failures = 0; ; failures++) {
    stopIfCanceled(signal);
    try {
      return await attempt(failures);
    } catch (error) {
      if (failures === RETRIES) throw error;
      await wait(firstWaitMs * 2 ** failures, signal);
    }
  }
}

import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children just after the first frame, so that the tap which led here is answered first. */
export const Deferred = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;

import { useToast } from '@shopbell/design';
import { useRef, useState } from 'react';

import { hasCode, messageOf } from '../api/ApiError';

export interface Action<Input extends unknown[] = []> {
  run(...input: Input): Promise<void>;
  isBusy: boolean;
}

export const DOUBLE_TAP_MS = 400;

/**
 * For a step after which another stands under the same finger. On a quick network the answer would
 * arrive between the two halves of a double tap, so the action stays busy until both are over.
 */
export function useStep<Input extends unknown[]>(
  perform: (...input: Input) => Promise<unknown>,
): Action<Input> {
  return useAction((...input: Input) =>
    Promise.all([perform(...input), new Promise<void>((rest) => setTimeout(rest, DOUBLE_TAP_MS))]),
  );
}

/** Something that the user sets off. It cannot run twice at once, and a failure is shown. */
export function useAction<Input extends unknown[]>(
  perform: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const toast = useToast();
  const [isBusy, setBusy] = useState(false);
  // State would let through a second tap that comes before the next render.
  const isRunning = useRef(false);

  async function run(...input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await perform(...input);
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) toast.problem(messageOf(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, isBusy };
}

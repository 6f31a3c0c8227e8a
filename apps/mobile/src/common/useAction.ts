import { useToast } from '@shopbell/design';
import { useRef, useState } from 'react';

import { hasCode, messageOf } from '../api/ApiError';

export interface Action<Input extends unknown[] = []> {
  run(...input: Input): Promise<void>;
  isBusy: boolean;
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

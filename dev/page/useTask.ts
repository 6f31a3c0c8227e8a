import { useToast } from '@shopbell/design';
import { useMutation } from '@tanstack/react-query';

import { queryClient } from './serverData';

export interface Task<Input = void> {
  run(input: Input): void;
  isBusy: boolean;
}

/** Something that the user sets off. The sentence that it returns, or its failure, is shown. */
export function useTask<Input = void>(perform: (input: Input) => Promise<unknown>): Task<Input> {
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: perform,
    networkMode: 'always',
    // One after another, so that messages keep their order and no channel is made twice.
    scope: { id: 'playground' },
    onSuccess: (outcome) => typeof outcome === 'string' && toast.done(outcome),
    onError: ({ message }) => toast.problem(message),
    onSettled: () => queryClient.invalidateQueries(),
  });
  return { run: mutate, isBusy: isPending };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { ApiError } from '../api/ApiError';
import { useAction, type Action } from '../common/useAction';

/** Where to go once a form is done with. */
export type Exit = () => void;

interface FormSetup<Typed, Parsed> {
  /** The same rules that the server applies. */
  schema: z.ZodType<Parsed, Typed>;
  values: NoInfer<Typed>;
  /** `edits` holds only the fields that the user changed. */
  save(parsed: Parsed, edits: Partial<Parsed>): Promise<Exit | undefined> | Promise<void>;
}

export interface ServerForm<Typed extends FieldValues, Parsed = unknown> {
  fields: UseFormReturn<Typed, unknown, Parsed>;
  submit: Action;
  hasUnsavedChanges: boolean;
  /** Goes elsewhere without the question about throwing changes away. */
  leave(exit: Exit): void;
}

export function useServerForm<Typed extends FieldValues, Parsed extends object>(
  setup: FormSetup<Typed, Parsed>,
): ServerForm<Typed, Parsed> {
  const { schema, values, save } = setup;
  const fields = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const { isDirty, dirtyFields } = fields.formState;

  // Leaving waits for a render, in which the guard against losing changes is lifted.
  const [exit, setExit] = useState<Exit>();
  const leave = (to: Exit): void => setExit(() => to);
  useEffect(() => void exit?.(), [exit]);

  async function send(parsed: Parsed): Promise<void> {
    const edited = Object.entries(parsed).filter(([name]) => name in dirtyFields);
    try {
      const next = await save(parsed, Object.fromEntries(edited) as Partial<Parsed>);
      if (next) leave(next);
    } catch (error) {
      const refused = error instanceof ApiError ? Object.entries(error.fields) : [];
      const ours = refused.filter(([name]) => name in values);
      if (ours.length === 0) throw error;
      for (const [name, message] of ours) fields.setError(name as Path<Typed>, { message });
    }
  }

  return {
    fields,
    submit: useAction(() => fields.handleSubmit(send)()),
    hasUnsavedChanges: isDirty && !exit,
    leave,
  };
}

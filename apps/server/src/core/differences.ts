import { isDeepStrictEqual } from 'node:util';

/** The edits that would change the record, or undefined when none would. */
export function differences<Edits extends object>(
  record: { [Name in keyof Edits]: unknown },
  edits: Edits,
): Partial<Edits> | undefined {
  const changed = Object.entries(edits).filter(
    ([name, value]) =>
      value !== undefined && !isDeepStrictEqual(value, record[name as keyof Edits]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Edits>) : undefined;
}

import * as z from 'zod';

import { limits } from './limits';
import { cleanText, fitsLength, isBlank, toOneLine } from './text';

export const id = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.guid('This is not a valid id.'))
  .meta({ format: 'uuid' });

export const instant = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time with its zone, such as 2027-01-08T14:03:00Z.',
});

/** A time given by a caller, in any zone, as UTC. */
export const instantField = z
  .string()
  .trim()
  // Python and SQL write a space for the T, and Meta writes its offsets as +0000.
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(instant)
  .transform((value) => new Date(value).toISOString())
  .refine((value) => value >= '1970', 'Use a time between the years 1970 and 9999.')
  .meta({ format: 'date-time' });

export function optionalTextField(max: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .trim()
    .refine((text) => fitsLength(text, max), `Use at most ${max} characters.`)
    .meta({ maxLength: max });
}

export function textField(max: number, whenBlank: string): z.ZodString {
  return optionalTextField(max).refine((text) => !isBlank(text), whenBlank);
}

export function nameField(whenBlank = 'Enter a name.'): z.ZodString {
  return textField(limits.name, whenBlank).overwrite(toOneLine);
}

/** One of a fixed set of lower-case words, however it is capitalised or padded. */
export function choiceField<const Options extends readonly [string, ...string[]]>(
  options: Options,
): z.ZodType<Options[number], string> {
  const choice = z.enum(options, `Choose one of: ${options.join(', ')}.`);
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(choice as z.ZodType<Options[number], string>)
    .meta({ enum: [...options] });
}

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .pipe(z.email('Enter an email address, such as sam@example.com.'))
  .meta({ format: 'email' });

export const externalIdField = textField(limits.externalId, 'Give an id.');

export const searchField = optionalTextField(limits.search).optional();

/** The version of the conversation that the user's screen showed. */
export const seenVersionField = z.int32().nonnegative().optional();

export const flagField = z.union([z.boolean(), z.stringbool()], 'Use true or false.').optional();

const PAGE_SIZE_ERROR = `Use a whole number from 1 to ${limits.page.max}.`;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number>(PAGE_SIZE_ERROR)
    .int(PAGE_SIZE_ERROR)
    .min(1, PAGE_SIZE_ERROR)
    .max(limits.page.max, PAGE_SIZE_ERROR)
    .default(limits.page.standard),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

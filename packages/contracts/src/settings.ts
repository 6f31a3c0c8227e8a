import * as z from 'zod';

import { businessHoursField } from './businessHours';
import type { Endpoint } from './endpoint';
import { id, textField } from './fields';
import { limits } from './limits';
import { projectInput } from './projects';
import { cleanText, fitsLength, isBlank, toOneLine } from './text';

const KEYWORD_SEPARATORS = /[,;\n\r\t，；、،؛]/;

/** Splits typed or pasted keywords and drops blanks and repeats. */
export function splitKeywords(entries: readonly string[]): string[] {
  const keywords = new Map<string, string>();
  for (const piece of entries.flatMap((entry) => entry.split(KEYWORD_SEPARATORS))) {
    const keyword = toOneLine(cleanText(piece));
    const key = keyword.toLowerCase();
    if (!isBlank(keyword) && !keywords.has(key)) keywords.set(key, keyword);
  }
  return [...keywords.values()];
}

const keywordsField = z
  .array(z.string())
  .overwrite(splitKeywords)
  .max(limits.keywords, `Use at most ${limits.keywords} keywords.`)
  .refine(
    (keywords) => keywords.every((keyword) => fitsLength(keyword, limits.name)),
    `Keep each keyword to ${limits.name} characters.`,
  );

const { min, max } = limits.remindAfterSeconds;
const INTERVAL_ERROR = `Use a whole number of seconds from ${min} to ${max}.`;

export const settingsInput = projectInput.extend({
  businessHours: businessHoursField,
  handoffKeywords: keywordsField,
  remindAfterSeconds: z.int(INTERVAL_ERROR).min(min, INTERVAL_ERROR).max(max, INTERVAL_ERROR),
});

const projectSettings = settingsInput.extend({ projectId: id });
export type ProjectSettings = z.output<typeof projectSettings>;

export const settingsEndpoints = {
  get: {
    method: 'GET',
    path: '/projects/:id/settings',
    summary: "A project's settings",
    access: 'member',
    response: projectSettings,
  },
  update: {
    method: 'PATCH',
    path: '/projects/:id/settings',
    summary: 'Change the settings that are given',
    access: 'projectAdmin',
    body: settingsInput.partial(),
    response: projectSettings,
  },
  trySentence: {
    method: 'POST',
    path: '/projects/:id/settings/try',
    summary: 'Whether a sentence would be handed to a person',
    access: 'member',
    body: z.object({ text: textField(limits.incomingText, 'Type a sentence to try.') }),
    response: z.object({ handoff: z.boolean(), reason: z.string().nullable() }),
    worksWhenArchived: true,
  },
} as const satisfies Record<string, Endpoint>;

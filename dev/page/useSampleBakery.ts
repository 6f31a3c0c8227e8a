import { parseResponse } from 'hono/client';

import { server } from './serverData';
import type { Phone } from './usePhone';
import { useTask, type Task } from './useTask';

/** Fills the sample bakery, unless it is already there, and opens it in a phone. */
export function useSampleBakery(phone: Phone): Task {
  return useTask(async () => {
    const { id } = await parseResponse(server.bakery.$post());
    if (!phone.control()?.status().email) await phone.signInAs('Ada');
    phone.control()?.openProject(id);
  });
}

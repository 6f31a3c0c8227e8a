import { useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';

import type { PhoneStatus, RemoteControl } from '../phone/remoteControl';
import type { TestName } from '../testPeople';
import { server } from './serverData';

const POLL_MS = 150;

export interface Phone {
  /** Also the name of its frame. */
  name: string;
  address: string;
  /** Null while the app in it is starting. */
  status: PhoneStatus | null;
  control(): RemoteControl | undefined;
  signInAs(name: TestName): Promise<void>;
}

export function usePhone(slot: number): Phone {
  const name = `Phone ${slot}`;
  const control = (): RemoteControl | undefined =>
    document.querySelector<HTMLIFrameElement>(`iframe[title="${name}"]`)?.contentWindow
      ?.remoteControl;

  // Asked rather than subscribed to, since a frame can reload at any moment.
  const { data: status = null } = useQuery({
    queryKey: [name],
    queryFn: () => control()?.status() ?? null,
    refetchInterval: POLL_MS,
    // Objects from another frame would count as changed every time.
    structuralSharing: (held, fresh) =>
      JSON.stringify(held) === JSON.stringify(fresh) ? held : fresh,
  });

  async function signInAs(person: TestName): Promise<void> {
    if (!control()?.status().isOnline) throw new Error(`${name} must be online to sign in.`);
    const login = await parseResponse(server.codes.$post({ json: { name: person } }));
    await control()?.signIn(login);
  }

  return { name, address: `/playground/phones/${slot}/`, status, control, signInAs };
}

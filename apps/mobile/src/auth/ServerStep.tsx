import type { ReactElement } from 'react';
import * as z from 'zod';

import { useServerForm } from '../forms/useServerForm';
import { Doorway } from './Doorway';
import { findServer } from './serverAddress';
import { useSession } from './session';

const schema = z.object({ address: z.string() });

export function ServerStep({
  current = '',
  onChosen,
}: {
  current?: string;
  onChosen(): void;
}): ReactElement {
  const session = useSession();
  const form = useServerForm({
    schema,
    values: { address: current },
    async save({ address }) {
      await session.chooseServer(await findServer(address));
      onChosen();
    },
  });
  return (
    <Doorway
      title="Shopbell"
      message="Where is your team's server? Your invitation mail gives its address."
      field={{
        form,
        name: 'address',
        label: 'Server address',
        placeholder: 'shopbell.example.com',
        inputMode: 'url',
      }}
      submitLabel="Continue"
    />
  );
}

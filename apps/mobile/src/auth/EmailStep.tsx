import { endpoints } from '@shopbell/contracts';
import type { ReactElement, ReactNode } from 'react';

import { useServerForm } from '../forms/useServerForm';
import { Doorway } from './Doorway';
import { useSession } from './session';

interface EmailStepProps {
  email: string;
  hasExpired: boolean;
  onCodeSent(email: string): void;
  children?: ReactNode;
}

export function EmailStep({
  email,
  hasExpired,
  onCodeSent,
  children,
}: EmailStepProps): ReactElement {
  const session = useSession();
  const form = useServerForm({
    schema: endpoints.auth.requestCode.body,
    values: { email },
    async save(body) {
      await session.api.auth.requestCode({ body });
      onCodeSent(body.email);
    },
  });
  return (
    <Doorway
      title="Shopbell"
      message={
        hasExpired
          ? 'Your session has ended. Sign in to carry on where you were.'
          : 'It rings when a customer needs a human.'
      }
      field={{
        form,
        name: 'email',
        label: 'Email',
        placeholder: 'you@example.com',
        inputMode: 'email',
        autoComplete: 'email',
      }}
      submitLabel="Sign in with email"
    >
      {children}
    </Doorway>
  );
}

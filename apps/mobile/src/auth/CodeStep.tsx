import { endpoints, limits } from '@shopbell/contracts';
import { Button, Line, useToast } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAction } from '../common/useAction';
import { useServerForm } from '../forms/useServerForm';
import { Doorway } from './Doorway';
import { useSession } from './session';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactElement {
  const session = useSession();
  const toast = useToast();
  const form = useServerForm({
    schema: endpoints.auth.signIn.body,
    values: { email, code: '' },
    save: (body) => session.signIn(body),
  });
  const resend = useAction(async () => {
    await session.api.auth.requestCode({ body: { email } });
    toast.done('A new code is on its way.');
  });
  return (
    <Doorway
      title="Check your mail"
      message={`If ${email} has been invited, a code is on its way. It lasts ${limits.signInCode.minutes} minutes.`}
      field={{
        form,
        name: 'code',
        label: 'Six-digit code',
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        autoFocus: true,
      }}
      submitLabel="Sign in"
    >
      <Line wraps>
        <Button
          kind="outlined"
          compact
          fills
          label="Send a new code"
          busy={resend.isBusy}
          onPress={resend.run}
        />
        <Button kind="outlined" compact fills label="Change email" onPress={onBack} />
      </Line>
    </Doorway>
  );
}
